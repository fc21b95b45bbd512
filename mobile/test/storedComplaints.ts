/** Writes and reads a test device's complaint rows. */
import type { Complaint, ComplaintEvent, ComplaintInput } from '@lajur/core/complaints';
import { COMPLAINT_RECORDS } from '@/lib/complaints/complaintStore';
import { buildComplaint } from '../../dev/testing/localComplaints';
import type { TestDevice } from './testDevice';

/** Writes a complaint about Jagorawi to storage, before the app is launched. */
export function storeComplaint(
  device: TestDevice,
  events: ComplaintEvent[] = [],
  input: Partial<ComplaintInput> = {},
): Complaint {
  const complaint = buildComplaint({ roadId: 'jagorawi', ...input }, events);
  device.storage.rows.set(`${COMPLAINT_RECORDS.keyPrefix}.${complaint.localId}`, JSON.stringify(complaint));
  return complaint;
}

export function readStoredComplaints(device: TestDevice): Complaint[] {
  return [...device.storage.rows]
    .filter(([key]) => key.startsWith(COMPLAINT_RECORDS.keyPrefix))
    .map(([, value]) => JSON.parse(value));
}
