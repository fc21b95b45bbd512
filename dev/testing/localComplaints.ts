/** Builds complaints as the phone stores them. */
import { randomUUID } from 'node:crypto';
import { applyComplaintEvent, createDraft } from '@lajur/core/complaints';
import type { Complaint, ComplaintEvent, ComplaintInput } from '@lajur/core/complaints';

/** The road is one of `MINIMAL_CONTENT`. */
export const VALID_INPUT: ComplaintInput = {
  roadId: 'north',
  kmText: '12,5',
  category: 'rest_area',
  description: 'Air di toilet rest area tidak mengalir.',
  contactPhone: '0812 0000 1234',
};

/** Returns a draft of `input` after `events`. */
export function buildComplaint(
  input: Partial<ComplaintInput> = {},
  events: readonly ComplaintEvent[] = [],
  nowMs = Date.now(),
): Complaint {
  const draft = createDraft(randomUUID(), { ...VALID_INPUT, ...input }, nowMs);
  return events.reduce((complaint, event) => applyComplaintEvent(complaint, event, nowMs), draft);
}
