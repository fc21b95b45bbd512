/** Withdraws a deleted complaint from the service, and erases it from the phone. */
import type { Complaint } from '@lajur/core/complaints';
import type { ContentApi } from '@/lib/api/contentApi';
import type { ComplaintStore } from './complaintStore';
import type { PhotoDirectory } from './photoAdapters';

/** `withdrawal_unconfirmed` is a failed withdrawal of a complaint that may never have arrived. */
export type DeletionOutcome = 'deleted' | 'withdrawn' | 'withdrawal_failed' | 'withdrawal_unconfirmed';

/** Never rejects. A withdrawal by `localId` also makes the service reject a POST that is still in flight. */
export async function withdrawComplaint(
  contentApi: ContentApi,
  complaint: Complaint,
): Promise<DeletionOutcome> {
  const { localId, remoteId, postedRevision } = complaint;
  if (postedRevision === null) return 'deleted';
  try {
    await contentApi.deleteComplaint(remoteId ?? localId);
    return remoteId === null ? 'deleted' : 'withdrawn';
  } catch {
    return remoteId === null ? 'withdrawal_unconfirmed' : 'withdrawal_failed';
  }
}

/** Never rejects. A row or file that cannot be removed now is removed at the next launch. */
export async function eraseComplaint(
  store: ComplaintStore,
  photoDirectory: PhotoDirectory,
  complaint: Complaint,
): Promise<void> {
  await Promise.allSettled([
    store.remove(complaint.localId),
    ...complaint.photos.map((photoName) => photoDirectory.deletePhoto(photoName)),
  ]);
}
