/** The stored complaints. Every change to one goes through the state machine. */
import { applyComplaintEvent, complaintSchema } from '@lajur/core/complaints';
import type { Complaint, ComplaintEvent } from '@lajur/core/complaints';
import { USER_RECORD_PREFIXES } from '@/constants/storage';
import type { RecordDefinition, RecordStore } from '@/lib/storage/recordStore';

export type ComplaintStore = RecordStore<Complaint>;

export const COMPLAINT_RECORDS: RecordDefinition<Complaint> = {
  keyPrefix: USER_RECORD_PREFIXES.complaints,
  schema: complaintSchema,
  getId: (complaint) => complaint.localId,
};

/** Resolves to the complaint after `event`, or to undefined for an unknown `localId`. Rejects if the write fails. */
export function recordEvent(
  store: ComplaintStore,
  localId: string,
  event: ComplaintEvent,
): Promise<Complaint | undefined> {
  return store.update(localId, (complaint) => applyComplaintEvent(complaint, event, Date.now()));
}
