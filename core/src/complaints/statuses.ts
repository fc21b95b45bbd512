/** A complaint's statuses, and the order of those that the service sets. */
import { z } from 'zod';
import { remoteStatusSchema } from './schemas';
import type { RemoteStatus } from './schemas';

const REMOTE_STATUSES = remoteStatusSchema.options;

export const complaintStatusSchema = z.enum(['draft', 'queued', 'failed', ...REMOTE_STATUSES]);
export type ComplaintStatus = z.infer<typeof complaintStatusSchema>;

export function isRemoteStatus(status: string): status is RemoteStatus {
  return REMOTE_STATUSES.some((remoteStatus) => remoteStatus === status);
}

export function isEditableStatus(status: ComplaintStatus): boolean {
  return status === 'draft' || status === 'failed';
}

/** Lists the statuses after `from`, up to and including `to`. Empty unless `to` comes later. */
export function listRemoteSteps(from: RemoteStatus, to: RemoteStatus): RemoteStatus[] {
  return REMOTE_STATUSES.slice(REMOTE_STATUSES.indexOf(from) + 1, REMOTE_STATUSES.indexOf(to) + 1);
}
