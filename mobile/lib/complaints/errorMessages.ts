/** Messages for the error codes of the validator, the photo import and the service. */
import { COMPLAINT_LIMITS } from '@lajur/core/complaints';
import type { ComplaintFailure } from '@lajur/core/complaints';
import type { TFunction } from 'i18next';
import { complaintForm, complaints } from '@/lib/i18n/messages';

function isKeyOf<Messages extends object>(messages: Messages, key: string): key is string & keyof Messages {
  return Object.hasOwn(messages, key);
}

/** Prefers the text for `code`, then that for `field`. A newer service may send a code that has neither. */
export function describeFieldError(t: TFunction, field: string, code: string): string {
  const key = [code, field].find((candidate) => isKeyOf(complaintForm.id.errors, candidate)) ?? 'unknown';
  return t(`complaintForm.errors.${key}`, COMPLAINT_LIMITS);
}

/** Returns the reason, followed by one line for each rejected field. */
export function describeFailure(t: TFunction, { code, fields }: ComplaintFailure): string {
  if (isKeyOf(complaints.id.failures, code)) return t(`complaints.failures.${code}`);
  const fieldLines = Object.entries(fields).flatMap(([field, fieldCode]) =>
    isKeyOf(complaintForm.id.labels, field)
      ? [`${t(`complaintForm.labels.${field}`)}: ${describeFieldError(t, field, fieldCode)}`]
      : [],
  );
  return [t('complaints.failures.refused'), ...fieldLines].join('\n');
}
