/** The one complaint validator, used by the form and the service. Issue messages are error codes. */
import { z } from 'zod';
import { idSchema, kmMarkerSchema } from '../schemas';
import { complaintCategorySchema } from './schemas';

export const COMPLAINT_LIMITS = {
  minDescriptionLength: 20,
  maxDescriptionLength: 1000,
  maxPhotoCount: 3,
  maxPhotoBytes: 2 * 1024 * 1024,
  maxPhotoSidePx: 1600,
  photoQuality: 0.7,
  /** Days that the service keeps a complaint after it is closed. */
  retentionDays: 180,
} as const;

/** Counts the code points of the trimmed `text`. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Any character but spaces, brackets, dashes and the direction marks that address books put around a number. */
export const PHONE_CHARACTER_PATTERN = /[^\s()\u2010-\u2015\u200e\u200f\u202a-\u202e-]/;

export function normalizeContactPhone(text: string): string {
  return [...text].filter((character) => PHONE_CHARACTER_PATTERN.test(character)).join('');
}

export const complaintSubmissionSchema = z.object({
  localId: z.uuid(),
  roadId: idSchema,
  kmMarker: kmMarkerSchema.nullable().default(null),
  category: complaintCategorySchema,
  description: z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= COMPLAINT_LIMITS.minDescriptionLength, 'too_short')
    .refine((text) => countCharacters(text) <= COMPLAINT_LIMITS.maxDescriptionLength, 'too_long'),
  contactPhone: z
    .string()
    .overwrite(normalizeContactPhone)
    .regex(/^(\+62|08)\d{8,12}$/, 'invalid_phone')
    .nullable()
    .default(null),
  revision: z.int().min(0).max(1_000_000).default(0),
});
export type ComplaintSubmission = z.infer<typeof complaintSubmissionSchema>;

/** Maps each field that fails `complaintSubmissionSchema` to its error code. Empty when `submission` is valid. */
export function findSubmissionErrors(submission: object): Record<string, string> {
  const { error } = complaintSubmissionSchema.safeParse(submission, { error: () => 'invalid' });
  return Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []);
}
