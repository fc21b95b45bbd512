/** Turns the result of one POST into a state machine event. */
import { toSubmission } from '@lajur/core/complaints';
import type { Complaint, ComplaintEvent } from '@lajur/core/complaints';
import { HttpStatusError } from '@/lib/api/contentApi';
import type { ContentApi } from '@/lib/api/contentApi';

export type PostOutcome = Extract<
  ComplaintEvent,
  { type: 'post_accepted' | 'post_failed' | 'post_rejected' }
>;

/** A complaint is never sent with fewer photos than the user attached. */
export const MISSING_PHOTO_OUTCOME: PostOutcome = {
  type: 'post_rejected',
  failure: { code: 'invalid_fields', fields: { photos: 'missing' } },
};

/** Never rejects. */
export async function attemptPost(
  contentApi: ContentApi,
  complaint: Complaint,
  photos: Blob[],
): Promise<PostOutcome> {
  try {
    return {
      type: 'post_accepted',
      receipt: await contentApi.postComplaint(toSubmission(complaint), photos),
    };
  } catch (error) {
    const isClientError = error instanceof HttpStatusError && error.status >= 400 && error.status < 500;
    if (!isClientError) return { type: 'post_failed' };
    return {
      type: 'post_rejected',
      failure: { code: error.body?.code ?? 'refused', fields: error.body?.fields ?? {} },
    };
  }
}
