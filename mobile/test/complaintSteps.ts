/** Steps that the complaint screen tests share. */
import type { Complaint, ComplaintEvent, ComplaintInput } from '@lajur/core/complaints';
import { fireEvent, screen } from '@testing-library/react-native';
import { COMPLAINT_RECORDS } from '@/lib/complaints/complaintStore';
import { buildComplaint } from '../../dev/testing/localComplaints';
import { advanceTime } from './launchApp';
import type { TestDevice } from './testDevice';

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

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
