/** Decides what a submitted record form publishes, given the content at that moment. */
import { randomUUID } from 'node:crypto';
import type { Content } from '@lajur/core/schemas';
import type { ContentChanges } from '../db/publishTypes';
import { getRecordKey, getRecordVersion, isSameRecord } from '../db/records';
import { toSlug } from '../import/names';
import type { FieldErrors } from './fieldErrors';
import type { FieldValues } from './fields';
import { getRoadTimeZone } from './formValues';
import type { FormValues } from './formValues';
import { parseRecordForm } from './parseRecordForm';
import { checkRecordRules } from './recordRules';
import type { EditorKind, EditorRecord } from './sections';

interface RecordSubmission {
  kind: EditorKind;
  formValues: FormValues;
  /** The record that the form was opened on, and its version then. Absent for a new record. */
  original?: { key: string; version: string };
}

export type SavePlan =
  | { status: 'ready'; changes: ContentChanges }
  | { status: 'invalid'; errors: FieldErrors }
  | { status: 'changed'; storedRecord: EditorRecord; submittedRecord: EditorRecord }
  | { status: 'removed' };

export function findRecord(content: Content, kind: EditorKind, key: string): EditorRecord | undefined {
  return content[kind].find((record) => getRecordKey(kind, record) === key);
}

/** Named records get a readable id, because ids appear in exported tables. */
function generateId({ kind, formValues }: RecordSubmission, content: Content): string {
  const { name, roadId = [] } = formValues;
  const slug = name ? toSlug([...roadId, ...name].join(' ')) : '';
  return slug && !findRecord(content, kind, slug) ? slug : randomUUID();
}

/** Each kind's schema drops the fields that it does not have. */
function createBaseRecord(id: string, nowMs: number): FieldValues {
  const now = new Date(nowMs).toISOString();
  return { id, postedAt: now, updatedAt: now, geometry: { type: 'LineString', coordinates: [] } };
}

export function planSave(submission: RecordSubmission, content: Content, nowMs: number): SavePlan {
  const { kind, formValues, original } = submission;
  const storedRecord = original && findRecord(content, kind, original.key);
  if (original && !storedRecord) return { status: 'removed' };

  const baseRecord = storedRecord ?? createBaseRecord(generateId(submission, content), nowMs);
  const timeZone = getRoadTimeZone(content, formValues.roadId?.[0]);
  const parsed = parseRecordForm(kind, formValues, baseRecord, { timeZone, nowMs });
  if ('errors' in parsed) return { status: 'invalid', errors: parsed.errors };

  const { record } = parsed;
  const errors = checkRecordRules(kind, record, { content, storedRecord, nowMs });
  if (Object.keys(errors).length > 0) return { status: 'invalid', errors };

  const isOutdated = storedRecord && getRecordVersion(kind, storedRecord) !== original.version;
  if (isOutdated && !isSameRecord(kind, storedRecord, record))
    return { status: 'changed', storedRecord, submittedRecord: record };

  // The store checks the versions again under its lock, in case `content` is no longer current.
  const expectedVersions = {
    [getRecordKey(kind, record)]: null,
    ...(storedRecord && { [original.key]: getRecordVersion(kind, storedRecord) }),
  };
  // A forecast's key is made of editable fields. The store ignores the removal if the key stays the same.
  const deletes = original ? [original.key] : [];
  return { status: 'ready', changes: { [kind]: { upserts: [record], deletes, expectedVersions } } };
}
