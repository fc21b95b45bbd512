/** Turns a submitted form into a record, or into an error for each invalid field. */
import { isDeepStrictEqual } from 'node:util';
import { RECORD_SCHEMAS } from '@lajur/core/schemas';
import type { z } from 'zod';
import type { FieldError, FieldErrors } from './fieldErrors';
import { EDITOR_FIELDS } from './fields';
import type { EditorField, FieldValues } from './fields';
import { formatField } from './formValues';
import type { FormValues } from './formValues';
import { parseField } from './parseField';
import type { ParseContext, ParsedField } from './parseField';
import type { EditorKind, EditorRecord } from './sections';

function toFieldError(field: EditorField, issue: z.core.$ZodIssue): FieldError {
  if (field.type === 'phone' || field.type === 'url') return { code: field.type };
  if (issue.code === 'invalid_type' && issue.expected === 'int') return { code: 'integer' };
  if (issue.code === 'too_small') return { code: 'tooSmall', limit: Number(issue.minimum) };
  if (issue.code !== 'too_big') return { code: 'invalid' };
  const limit = Number(issue.maximum);
  if (issue.origin === 'string') return { code: 'tooLong', limit };
  return { code: issue.origin === 'array' ? 'tooMany' : 'tooLarge', limit };
}

/** `values` holds the new values of the fields before `field`, and the stored values of the rest. */
function readField(
  field: EditorField,
  texts: string[],
  values: FieldValues,
  context: ParseContext,
): ParsedField {
  if (field.type !== 'boolean' && texts.every((text) => !text.trim())) {
    return field.getBlankValue ? { value: field.getBlankValue(values) } : { code: 'required' };
  }
  // An untouched field keeps its stored value, including the seconds that a time control does not show.
  const storedValue = values[field.name];
  if (isDeepStrictEqual(texts, formatField(field, storedValue, context.timeZone)))
    return { value: storedValue };
  return parseField(field.type, texts, context);
}

/** `baseRecord` supplies the fields that the form does not have, such as the id and a road's line. */
export function parseRecordForm(
  kind: EditorKind,
  formValues: FormValues,
  baseRecord: FieldValues,
  context: ParseContext,
): { record: EditorRecord } | { errors: FieldErrors } {
  const values = { ...baseRecord };
  const errors: FieldErrors = {};
  for (const field of EDITOR_FIELDS[kind]) {
    const parsed = readField(field, formValues[field.name] ?? [], values, context);
    if ('value' in parsed) values[field.name] = parsed.value;
    else errors[field.name] = parsed;
  }

  const result = RECORD_SCHEMAS[kind].safeParse(values);
  for (const field of EDITOR_FIELDS[kind]) {
    const issue = result.error?.issues.find(({ path }) => path[0] === field.name);
    // A blank field that derives from an invalid one has no value, and no error of its own.
    if (issue && values[field.name] !== undefined) errors[field.name] ??= toFieldError(field, issue);
  }
  return result.success && Object.keys(errors).length === 0 ? { record: result.data } : { errors };
}
