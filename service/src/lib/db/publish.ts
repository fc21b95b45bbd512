/** The one write path for content: the back office, imports and samples all publish through it. */
import { groupBy } from '@lajur/core/network';
import { CONTENT_KINDS } from '@lajur/core/schemas';
import type { Content, ContentRecord } from '@lajur/core/schemas';
import type { Pool, PoolClient } from 'pg';
import { appendChangeLog } from './changeLog';
import type { NewChangeLogEntry } from './changeLog';
import { PUBLISH_CHANNEL, readSnapshot } from './content';
import { deleteRecords, upsertRecords } from './contentQueries';
import { diffContent } from './diff';
import { findBlockedRemovals, findMissingReferences } from './integrity';
import { acquireTransactionLock, runInTransaction } from './pool';
import type { ContentChanges, PublishError, PublishResult, RecordChange } from './publishTypes';

export interface PublishOptions {
  /** Who is publishing, as the change log shows it. */
  actor: string;
  /** Runs every check and returns the changes without writing them. */
  dryRun?: boolean;
}

async function writeChanges(client: PoolClient, changes: readonly RecordChange[]): Promise<void> {
  const changesByKind = groupBy(changes, ({ kind }) => kind);
  // Foreign keys need referenced records inserted first and deleted last.
  for (const kind of CONTENT_KINDS) {
    const records = changesByKind.get(kind)?.flatMap(({ after }) => after ?? []);
    await upsertRecords(client, kind, records ?? []);
  }
  for (const kind of CONTENT_KINDS.toReversed()) {
    const records = changesByKind.get(kind)?.flatMap(({ before, after }) => (before && !after ? before : []));
    await deleteRecords(client, kind, records ?? []);
  }
  await client.query('UPDATE content_revisions SET revision = DEFAULT WHERE kind = ANY($1)', [
    [...changesByKind.keys()],
  ]);
  await client.query(`NOTIFY ${PUBLISH_CHANNEL}`);
}

/** Returns one entry for each kind, action and owning operator in `changes`. */
function toChangeLogEntries(
  actor: string,
  current: Content,
  changes: readonly RecordChange[],
): NewChangeLogEntry[] {
  const operatorIdsByRoadId = new Map(current.roads.map((road) => [road.id, road.operatorId]));
  for (const { after } of changes) {
    if (after && 'geometry' in after) operatorIdsByRoadId.set(after.id, after.operatorId);
  }

  function getOperatorId({ kind, key, before, after }: RecordChange): string | null {
    const record: ContentRecord | null = after ?? before;
    if (kind === 'operators') return key;
    if (record && 'operatorId' in record) return record.operatorId;
    if (record && 'roadId' in record) return operatorIdsByRoadId.get(record.roadId) ?? null;
    return null;
  }

  const groups = groupBy(
    changes,
    (change) => `${change.kind} ${change.action} ${getOperatorId(change) ?? ''}`,
  );
  return [...groups.values()].flatMap((group) => {
    const [first] = group;
    if (!first) return [];
    return {
      actor,
      subject: first.kind,
      action: first.action,
      operatorId: getOperatorId(first),
      changes: group,
    };
  });
}

/**
 * Applies the changes that `planChanges` derives from the current content, all or nothing. Publishes run one
 * at a time across all instances, so `current` cannot change before the changes are written.
 */
export function publishContent(
  pool: Pool,
  options: PublishOptions,
  planChanges: (current: Content) => ContentChanges | Promise<ContentChanges>,
): Promise<PublishResult> {
  return runInTransaction(pool, async (client): Promise<PublishResult> => {
    await acquireTransactionLock(client, 'publish');
    const { content: current } = await readSnapshot(pool, client, CONTENT_KINDS);

    const { changes, errors } = await diffContent(current, await planChanges(current));
    if (errors.length > 0) return { ok: false, errors };

    const referenceErrors = [
      ...(await findMissingReferences(current, changes)),
      ...(await findBlockedRemovals(client, current, changes)),
    ];
    if (referenceErrors.length > 0) return { ok: false, errors: referenceErrors };

    if (changes.length > 0 && !options.dryRun) {
      await writeChanges(client, changes);
      await appendChangeLog(client, toChangeLogEntries(options.actor, current, changes));
    }
    return { ok: true, changes };
  });
}

export function toUpserts(content: Partial<Content>): ContentChanges {
  return Object.fromEntries(
    CONTENT_KINDS.filter((kind) => content[kind]).map((kind) => [kind, { upserts: content[kind] }]),
  );
}

/** Describes `error` in English, for the command line. */
export function describePublishError(error: PublishError): string {
  const subject = `${error.kind} "${error.key}"`;
  switch (error.code) {
    case 'invalid_record':
      return `${subject} has an invalid ${error.field}: ${error.message}`;
    case 'duplicate_key':
      return `${subject} is given more than once`;
    case 'version_conflict':
      return `${subject} was changed or removed by someone else`;
    case 'already_exists':
      return `${subject} already exists`;
    case 'missing_reference':
      return `${subject} has ${error.field} "${error.value}", which does not exist`;
    case 'has_dependants': {
      const lists = error.dependants.map(
        ({ kind, count, labels }) => `${count} ${kind} (${labels.join(', ')})`,
      );
      return `${subject} is still used by ${lists.join('; ')}`;
    }
  }
}
