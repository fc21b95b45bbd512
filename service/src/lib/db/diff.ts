/** Validates requested changes and reduces them to the records that differ from the stored ones. */
import { CONTENT_KINDS, RECORD_SCHEMAS } from '@lajur/core/schemas';
import type { Content, ContentKind, ContentRecord } from '@lajur/core/schemas';
import { forEachInBatches } from '../batches';
import type { ContentChanges, KindChanges, PublishError, RecordChange } from './publishTypes';
import { getRecordKey, getRecordVersion, isSameRecord, normalizeRecord } from './records';
import { toStorableText } from './storableText';

interface ContentDiff {
  changes: RecordChange[];
  errors: PublishError[];
}

type RecordsByKey = ReadonlyMap<string, ContentRecord>;

function findVersionErrors(kind: ContentKind, stored: RecordsByKey, requested: KindChanges): PublishError[] {
  return Object.entries(requested.expectedVersions ?? {}).flatMap(
    ([key, expectedVersion]): PublishError[] => {
      const record = stored.get(key);
      if (expectedVersion === (record ? getRecordVersion(kind, record) : null)) return [];
      return [{ kind, key, code: expectedVersion === null ? 'already_exists' : 'version_conflict' }];
    },
  );
}

function isStorable(value: unknown): boolean {
  if (Array.isArray(value)) return value.every(isStorable);
  return typeof value !== 'string' || value === toStorableText(value);
}

function parseRecord(
  kind: ContentKind,
  input: ContentRecord,
): { record: ContentRecord } | { field: string; message: string } {
  const result = RECORD_SCHEMAS[kind].safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    return { field: String(issue?.path[0]), message: String(issue?.message) };
  }
  const [field] = Object.entries(result.data).find(([, value]) => !isStorable(value)) ?? [];
  if (field) return { field, message: 'Contains a NUL character or an unpaired surrogate' };
  return { record: normalizeRecord(kind, result.data) };
}

/** Sets a changed road's `updatedAt` to the present unless the writer supplied a newer value. */
function stampUpdateTime(before: ContentRecord, after: ContentRecord): ContentRecord {
  const isOutdated = 'updatedAt' in before && 'updatedAt' in after && after.updatedAt <= before.updatedAt;
  return isOutdated ? { ...after, updatedAt: new Date().toISOString() } : after;
}

async function diffKind(
  kind: ContentKind,
  records: readonly ContentRecord[],
  requested: KindChanges,
): Promise<ContentDiff> {
  const stored = new Map<string, ContentRecord>();
  await forEachInBatches(records, (record) => stored.set(getRecordKey(kind, record), record));

  const errors = findVersionErrors(kind, stored, requested);
  const changes: RecordChange[] = [];
  const upsertedKeys = new Set<string>();

  await forEachInBatches(requested.upserts ?? [], (input) => {
    const parsed = parseRecord(kind, input);
    if (!('record' in parsed)) {
      errors.push({ kind, key: getRecordKey(kind, input), code: 'invalid_record', ...parsed });
      return;
    }
    const key = getRecordKey(kind, parsed.record);
    const before = stored.get(key);
    if (upsertedKeys.has(key)) {
      errors.push({ kind, key, code: 'duplicate_key' });
    } else if (!before) {
      changes.push({ kind, key, action: 'added', before: null, after: parsed.record });
    } else if (!isSameRecord(kind, before, parsed.record)) {
      changes.push({ kind, key, action: 'changed', before, after: stampUpdateTime(before, parsed.record) });
    }
    upsertedKeys.add(key);
  });

  for (const key of new Set(requested.deletes)) {
    const before = stored.get(key);
    if (before && !upsertedKeys.has(key)) changes.push({ kind, key, action: 'removed', before, after: null });
  }
  return { changes, errors };
}

export async function diffContent(current: Content, requested: ContentChanges): Promise<ContentDiff> {
  const diffs: ContentDiff[] = [];
  for (const kind of CONTENT_KINDS) {
    const kindChanges = requested[kind];
    if (kindChanges) diffs.push(await diffKind(kind, current[kind], kindChanges));
  }
  return { changes: diffs.flatMap((diff) => diff.changes), errors: diffs.flatMap((diff) => diff.errors) };
}
