/** The log of who changed what. */
import type { ContentKind } from '@lajur/core/schemas';
import type { Queryable } from './pool';
import type { ChangeAction } from './publishTypes';

/** An entry keeps the keys of all its records, and the old and new values of this many. */
const MAX_DETAILED_CHANGE_COUNT = 100;

export interface NewChangeLogEntry {
  actor: string;
  subject: ContentKind | 'complaints' | 'staff';
  action: ChangeAction;
  /** The operator whose staff may read the entry; null if it belongs to no operator. */
  operatorId: string | null;
  changes: readonly { key: string; before: object | null; after: object | null }[];
}

export interface ChangeLogEntry extends NewChangeLogEntry {
  id: number;
  at: string;
  recordCount: number;
}

export async function appendChangeLog(
  database: Queryable,
  entries: readonly NewChangeLogEntry[],
): Promise<void> {
  for (const { actor, subject, action, operatorId, changes } of entries) {
    const details = changes
      .slice(0, MAX_DETAILED_CHANGE_COUNT)
      .map(({ key, before, after }) => ({ key, before, after }));
    await database.query(
      `INSERT INTO change_log (actor, subject, action, operator_id, record_keys, changes)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [actor, subject, action, operatorId, changes.map(({ key }) => key), JSON.stringify(details)],
    );
  }
}

/** Returns entries newest first. `beforeId` continues from the last entry of the previous page. */
export async function listChangeLog(
  database: Queryable,
  filter: { operatorId?: string; omitsStaff?: boolean; beforeId?: number; limit: number },
): Promise<ChangeLogEntry[]> {
  const { rows } = await database.query<Omit<ChangeLogEntry, 'at'> & { at: Date }>(
    `SELECT id, at, actor, subject, action, operator_id AS "operatorId", record_count AS "recordCount", changes
     FROM change_log
     WHERE ($1::text IS NULL OR operator_id = $1) AND ($2::bigint IS NULL OR id < $2)
       AND NOT ($4 AND subject = 'staff')
     ORDER BY id DESC LIMIT $3`,
    [filter.operatorId, filter.beforeId, filter.limit, filter.omitsStaff ?? false],
  );
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}
