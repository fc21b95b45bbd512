/** Finds the references that a publish would break, so that a refusal can name records, not constraints. */
import { groupBy } from '@lajur/core/network';
import { CONTENT_KINDS } from '@lajur/core/schemas';
import type { Content, ContentKind, ContentRecord } from '@lajur/core/schemas';
import type { PoolClient } from 'pg';
import { forEachInBatches } from '../batches';
import type { Dependants, PublishError, RecordChange } from './publishTypes';
import { getRecordKey, getRecordLabel } from './records';
import { getFieldValue, TABLES } from './tables';
import type { ReferencedKind } from './tables';

const MAX_LABEL_COUNT = 10;

interface Reference {
  field: string;
  target: ReferencedKind;
  id: string;
}

/** A record that still refers to the removed record `id` of kind `target`. */
interface Dependant {
  target: ReferencedKind;
  id: string;
  kind: Dependants['kind'];
  label: string;
}

type IdSets = Record<ReferencedKind, ReadonlySet<string>>;

function buildIdSets(listIds: (kind: ReferencedKind) => string[]): IdSets {
  return {
    operators: new Set(listIds('operators')),
    roads: new Set(listIds('roads')),
    gates: new Set(listIds('gates')),
  };
}

function listReferences(kind: ContentKind, record: ContentRecord): Reference[] {
  return (TABLES[kind].references ?? []).flatMap(({ field, target }) => {
    const value = (getFieldValue(record, field) ?? []) as string | string[];
    return typeof value === 'string'
      ? { field, target, id: value }
      : value.map((id) => ({ field, target, id }));
  });
}

function listRecordsAfterPublish(
  kind: ContentKind,
  current: Content,
  changes: readonly RecordChange[],
): ContentRecord[] {
  const kindChanges = changes.filter((change) => change.kind === kind);
  const changedKeys = new Set(kindChanges.map(({ key }) => key));
  const records: ContentRecord[] = current[kind];
  return [
    ...records.filter((record) => !changedKeys.has(getRecordKey(kind, record))),
    ...kindChanges.flatMap(({ after }) => after ?? []),
  ];
}

function findContentDependants(
  current: Content,
  changes: readonly RecordChange[],
  removedIds: IdSets,
): Dependant[] {
  return CONTENT_KINDS.flatMap((kind) =>
    listRecordsAfterPublish(kind, current, changes).flatMap((record) => {
      const broken = listReferences(kind, record).filter(({ target, id }) => removedIds[target].has(id));
      // A flat tariff names its gate twice but is one dependant.
      const distinct = new Map(broken.map((reference) => [`${reference.target} ${reference.id}`, reference]));
      return [...distinct.values()].map(({ target, id }) => ({
        target,
        id,
        kind,
        label: getRecordLabel(kind, record),
      }));
    }),
  );
}

async function findOtherDependants(client: PoolClient, removedIds: IdSets): Promise<Dependant[]> {
  const roadIds = [...removedIds.roads];
  // The row lock keeps a new complaint from arriving between this check and the removal.
  await client.query('SELECT FROM roads WHERE id = ANY($1::text[]) FOR UPDATE', [roadIds]);
  const { rows } = await client.query<Dependant>(
    `SELECT 'roads' AS target, road_id::text AS id, 'complaints' AS kind, reference AS label
     FROM complaints WHERE road_id = ANY($1::text[])
     UNION ALL SELECT 'operators', operator_id, 'staff', name FROM staff WHERE operator_id = ANY($2::text[])`,
    [roadIds, [...removedIds.operators]],
  );
  return rows;
}

/** Returns a `has_dependants` error for each removed record that something would still refer to. */
export async function findBlockedRemovals(
  client: PoolClient,
  current: Content,
  changes: readonly RecordChange[],
): Promise<PublishError[]> {
  const removals = changes.filter(({ action }) => action === 'removed');
  const removedIds = buildIdSets((target) =>
    removals.filter(({ kind }) => kind === target).map(({ key }) => key),
  );
  if (Object.values(removedIds).every((ids) => ids.size === 0)) return [];

  const dependantsByTarget = groupBy(
    [
      ...findContentDependants(current, changes, removedIds),
      ...(await findOtherDependants(client, removedIds)),
    ],
    ({ target, id }) => `${target} ${id}`,
  );
  return removals.flatMap(({ kind, key }): PublishError[] => {
    const found = dependantsByTarget.get(`${kind} ${key}`);
    if (!found) return [];
    const dependants = [...groupBy(found, (dependant) => dependant.kind)].map(([dependantKind, group]) => ({
      kind: dependantKind,
      count: group.length,
      labels: group.slice(0, MAX_LABEL_COUNT).map(({ label }) => label),
    }));
    return [{ kind, key, code: 'has_dependants', dependants }];
  });
}

/** Returns a `missing_reference` error for each id that is neither stored nor added by `changes`. */
export async function findMissingReferences(
  current: Content,
  changes: readonly RecordChange[],
): Promise<PublishError[]> {
  const knownIds = buildIdSets((target) => [
    ...current[target].map(({ id }) => id),
    ...changes.filter(({ kind }) => kind === target).map(({ key }) => key),
  ]);
  const errors: PublishError[] = [];
  await forEachInBatches(changes, ({ kind, key, after }) => {
    for (const { field, target, id } of after ? listReferences(kind, after) : []) {
      if (!knownIds[target].has(id)) errors.push({ kind, key, code: 'missing_reference', field, value: id });
    }
  });
  return errors;
}
