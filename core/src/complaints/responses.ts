/** Parses complaint responses on the phone, tolerating statuses that only a newer service defines. */
import { z } from 'zod';
import { dateTimeSchema } from '../schemas';
import { complaintProgressSchema, complaintReceiptSchema, remoteStatusSchema } from './schemas';
import type { ComplaintProgress, ComplaintReceipt } from './schemas';
import { isRemoteStatus } from './statuses';

const tolerantReceiptSchema = complaintReceiptSchema.extend({ status: remoteStatusSchema.catch('sent') });

const tolerantProgressSchema = complaintProgressSchema.extend({
  status: z.string(),
  history: z.array(z.object({ status: z.string(), at: dateTimeSchema })),
});

/** An unknown status becomes `sent`. Throws a `ZodError` if `body` is not a receipt. */
export function parseComplaintReceipt(body: unknown): ComplaintReceipt {
  return tolerantReceiptSchema.parse(body);
}

/** An unknown status becomes the last known one in the history. Throws a `ZodError` if `body` is malformed. */
export function parseComplaintProgress(body: unknown): ComplaintProgress {
  const progress = tolerantProgressSchema.parse(body);
  const history = progress.history.flatMap(({ status, at }) =>
    isRemoteStatus(status) ? [{ status, at }] : [],
  );
  const status = isRemoteStatus(progress.status) ? progress.status : (history.at(-1)?.status ?? 'sent');
  return { ...progress, status, history };
}
