/** Loads published content. Records are shared between callers and must not be mutated. */
import { memoizeByObject } from '@lajur/core/network';
import { CONTENT_KINDS } from '@lajur/core/schemas';
import type { Content, ContentKind, ContentRecord } from '@lajur/core/schemas';
import type { Pool, PoolClient } from 'pg';
import { selectRecords } from './contentQueries';
import { runInTransaction } from './pool';
import type { Queryable } from './pool';

/** Every publish that changes something sends a notification on this channel. */
export const PUBLISH_CHANNEL = 'content_published';

export type ContentRevisions = Record<ContentKind, string>;

interface ContentSnapshot<Kind extends ContentKind = ContentKind> {
  content: Pick<Content, Kind>;
  revisions: ContentRevisions;
}

type RecordCache = Map<ContentKind, { revision: string; records: readonly ContentRecord[] }>;

const getRecordCache = memoizeByObject<Pool, RecordCache>(() => new Map());

export async function loadRevisions(database: Queryable): Promise<ContentRevisions> {
  const { rows } = await database.query<[ContentKind, string]>({
    text: 'SELECT kind, revision FROM content_revisions',
    rowMode: 'array',
  });
  return Object.fromEntries(rows) as ContentRevisions;
}

/**
 * Reads `kinds` through `client`, whose transaction must not see concurrent publishes. A kind is
 * queried only if its revision differs from the one last loaded through `pool`.
 */
export async function readSnapshot<Kind extends ContentKind>(
  pool: Pool,
  client: PoolClient,
  kinds: readonly Kind[],
): Promise<ContentSnapshot<Kind>> {
  const cache = getRecordCache(pool);
  const revisions = await loadRevisions(client);
  const content: Partial<Record<ContentKind, ContentRecord[]>> = {};
  for (const kind of kinds) {
    let entry = cache.get(kind);
    if (!entry || entry.revision !== revisions[kind]) {
      entry = { revision: revisions[kind], records: await selectRecords(client, kind) };
      cache.set(kind, entry);
    }
    content[kind] = [...entry.records];
  }
  return { content: content as Pick<Content, Kind>, revisions };
}

export function loadSnapshot<Kind extends ContentKind>(
  pool: Pool,
  kinds: readonly Kind[],
): Promise<ContentSnapshot<Kind>> {
  return runInTransaction(pool, (client) => readSnapshot(pool, client, kinds), 'REPEATABLE READ');
}

/** Returns all content as of one moment, each kind sorted by key. */
export async function loadContent(pool: Pool): Promise<Content> {
  return (await loadSnapshot(pool, CONTENT_KINDS)).content;
}

export async function loadRecords<Kind extends ContentKind>(pool: Pool, kind: Kind): Promise<Content[Kind]> {
  return (await loadSnapshot(pool, [kind])).content[kind];
}
