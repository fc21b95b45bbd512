/** A complaint as the phone stores it. */
import { z } from 'zod';
import { parseKmMarker } from '../formats';
import { dateTimeSchema } from '../schemas';
import { complaintCategorySchema, errorBodySchema } from './schemas';
import { complaintStatusSchema } from './statuses';
import { complaintSubmissionSchema, findSubmissionErrors, normalizeContactPhone } from './validation';
import type { ComplaintSubmission } from './validation';

/** The form's values exactly as typed, so they may be incomplete or invalid. */
const complaintInputSchema = z.object({
  roadId: z.string().nullable(),
  kmText: z.string(),
  category: complaintCategorySchema.nullable(),
  description: z.string(),
  contactPhone: z.string().nullable(),
});
export type ComplaintInput = z.infer<typeof complaintInputSchema>;

export const EMPTY_COMPLAINT_INPUT: ComplaintInput = {
  roadId: null,
  kmText: '',
  category: null,
  description: '',
  contactPhone: null,
};

const complaintFailureSchema = errorBodySchema.omit({ message: true });
export type ComplaintFailure = z.infer<typeof complaintFailureSchema>;

export const complaintSchema = complaintInputSchema.extend({
  localId: z.uuid(),
  remoteId: z.string().nullable(),
  reference: z.string().nullable(),
  /** Null while `kmText` is blank or not a marker. */
  kmMarker: z.number().nullable(),
  /** File names and not URIs, because iOS moves the document directory when the app is updated. */
  photos: z.array(z.string()),
  status: complaintStatusSchema,
  /** Oldest first. */
  history: z.array(z.object({ status: complaintStatusSchema, at: dateTimeSchema })),
  reply: z.string().nullable(),
  hasUnreadReply: z.boolean(),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,

  revision: z.int(),
  /** Stored before a POST starts. Null means that the service cannot have this complaint. */
  postedRevision: z.int().nullable(),
  /** When each POST since the last Send or Retry failed. */
  failedPostTimes: z.array(dateTimeSchema),
  /** Why the status is `failed`. */
  failure: complaintFailureSchema.nullable(),
  /** When the service last confirmed `status`. */
  confirmedAt: dateTimeSchema.nullable(),
  /** Identifies the complaint that gets the picker's result if Android kills the app while the picker is open. */
  pickerOpenedAt: dateTimeSchema.nullable(),
  /** A deleted complaint is hidden, and stays stored only until its withdrawal has been tried. */
  isDeleted: z.boolean(),
});
export type Complaint = z.infer<typeof complaintSchema>;

export function createDraft(localId: string, input: ComplaintInput, nowMs: number): Complaint {
  const at = new Date(nowMs).toISOString();
  return {
    ...input,
    localId,
    remoteId: null,
    reference: null,
    kmMarker: parseKmMarker(input.kmText),
    photos: [],
    status: 'draft',
    history: [{ status: 'draft', at }],
    reply: null,
    hasUnreadReply: false,
    createdAt: at,
    updatedAt: at,
    revision: 0,
    postedRevision: null,
    failedPostTimes: [],
    failure: null,
    confirmedAt: null,
    pickerOpenedAt: null,
    isDeleted: false,
  };
}

export function getComplaintInput(source: ComplaintInput): ComplaintInput {
  const { roadId, kmText, category, description, contactPhone } = source;
  return { roadId, kmText, category, description, contactPhone };
}

export function isSameInput(left: ComplaintInput, right: ComplaintInput): boolean {
  return JSON.stringify(getComplaintInput(left)) === JSON.stringify(getComplaintInput(right));
}

export function isEmptyDraft(complaint: Complaint): boolean {
  return (
    complaint.status === 'draft' &&
    complaint.photos.length === 0 &&
    isSameInput(complaint, EMPTY_COMPLAINT_INPUT)
  );
}

/** Blank optional fields become null. A `kmText` that is not a marker stays a string, which the schema rejects. */
function toSubmissionFields(input: ComplaintInput): object {
  const { roadId, kmText, category, description, contactPhone } = input;
  return {
    roadId,
    kmMarker: kmText.trim() === '' ? null : (parseKmMarker(kmText) ?? kmText),
    category,
    description,
    contactPhone: normalizeContactPhone(contactPhone ?? '') || null,
  };
}

/** Maps each submission field that `input` leaves invalid to its error code. */
export function findInputErrors(input: ComplaintInput): Record<string, string> {
  // `localId` is not a form field, so its error is dropped.
  const { localId, ...errors } = findSubmissionErrors(toSubmissionFields(input));
  return errors;
}

export function isValidInput(input: ComplaintInput): boolean {
  return Object.keys(findInputErrors(input)).length === 0;
}

/** Throws a `ZodError` unless `isValidInput(complaint)`. */
export function toSubmission(complaint: Complaint): ComplaintSubmission {
  const { localId, revision } = complaint;
  return complaintSubmissionSchema.parse({ ...toSubmissionFields(complaint), localId, revision });
}
