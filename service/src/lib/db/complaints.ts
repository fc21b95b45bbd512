/** Complaints as a driver's phone uses them: store, read and withdraw. */
import { randomInt } from 'node:crypto';
import type { ComplaintProgress, ComplaintReceipt, ComplaintSubmission } from '@lajur/core/complaints';
import type { Pool, PoolClient } from 'pg';
import { acquireTransactionLock, runInTransaction } from './pool';
import { toStorableText } from './storableText';

/** Without 0, 1, I, L, O and U, which are easy to confuse when read out or typed. */
const REFERENCE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const RECEIPT_COLUMNS = 'remote_id AS "remoteId", reference, status';

/** Returns SQL that formats the timestamp `column` like `Date.toISOString`. */
export function formatTimestampSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The status history of the `complaints` row in scope, oldest first. */
export const HISTORY_SQL = `(
  SELECT json_agg(json_build_object('status', status, 'at', ${formatTimestampSql('at')}) ORDER BY at)
  FROM complaint_history WHERE local_id = complaints.local_id)`;

type StoreResult =
  | { outcome: 'created' | 'amended' | 'repeated'; receipt: ComplaintReceipt }
  | { outcome: 'withdrawn' | 'unknown_road' | 'complaints_disabled' };

function createReference(): string {
  const characters = Array.from(
    { length: 8 },
    () => REFERENCE_ALPHABET[randomInt(REFERENCE_ALPHABET.length)],
  ).join('');
  return `${characters.slice(0, 4)}-${characters.slice(4)}`;
}

/** Orders a withdrawal and a POST of one complaint, also before the complaint has a row to lock. */
function lockComplaint(client: PoolClient, localId: string): Promise<void> {
  return acquireTransactionLock(client, `complaint ${localId.toLowerCase()}`);
}

async function upsertComplaint(
  client: PoolClient,
  submission: ComplaintSubmission,
): Promise<ComplaintReceipt> {
  const { localId, revision, roadId, kmMarker, category, description, contactPhone } = submission;
  const {
    rows: [receipt],
  } = await client.query<ComplaintReceipt>(
    `INSERT INTO complaints (local_id, reference, revision, road_id, km_marker, category, description, contact_phone)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (local_id) DO UPDATE SET
       revision = $3, road_id = $4, km_marker = $5, category = $6, description = $7, contact_phone = $8,
       amended_at = now(), updated_at = now(), version = complaints.version + 1
     RETURNING ${RECEIPT_COLUMNS}`,
    [
      localId,
      createReference(),
      revision,
      roadId,
      kmMarker,
      category,
      toStorableText(description),
      contactPhone,
    ],
  );
  if (!receipt) throw new Error('The complaint upsert returned no row');
  await client.query(
    "INSERT INTO complaint_history (local_id, status) VALUES ($1, 'sent') ON CONFLICT DO NOTHING",
    [localId],
  );
  return receipt;
}

async function replacePhotos(client: PoolClient, localId: string, photos: readonly Buffer[]): Promise<void> {
  await client.query('DELETE FROM complaint_photos WHERE local_id = $1', [localId]);
  for (const [index, jpeg] of photos.entries()) {
    await client.query('INSERT INTO complaint_photos (local_id, photo_index, jpeg) VALUES ($1, $2, $3)', [
      localId,
      index,
      jpeg,
    ]);
  }
}

/** Stores a complaint and its JPEG `photos` in one transaction. For one `localId`, the highest revision is kept. */
export function storeComplaint(
  pool: Pool,
  submission: ComplaintSubmission,
  photos: readonly Buffer[],
): Promise<StoreResult> {
  const { localId, revision, roadId } = submission;
  return runInTransaction(pool, async (client): Promise<StoreResult> => {
    await lockComplaint(client, localId);
    const tombstone = await client.query('SELECT FROM complaint_tombstones WHERE id = $1', [localId]);
    if (tombstone.rowCount) return { outcome: 'withdrawn' };

    // A repeat is acknowledged even if the operator has turned complaints off since it was stored.
    const {
      rows: [stored],
    } = await client.query<ComplaintReceipt & { revision: number }>(
      `SELECT ${RECEIPT_COLUMNS}, revision FROM complaints WHERE local_id = $1`,
      [localId],
    );
    if (stored && stored.revision >= revision) return { outcome: 'repeated', receipt: stored };

    const {
      rows: [operator],
    } = await client.query<{ isEnabled: boolean }>(
      `SELECT complaints_enabled AS "isEnabled" FROM roads JOIN operators ON operators.id = operator_id
       WHERE roads.id = $1 FOR KEY SHARE OF roads`,
      [roadId],
    );
    if (!operator) return { outcome: 'unknown_road' };
    if (!operator.isEnabled) return { outcome: 'complaints_disabled' };

    const receipt = await upsertComplaint(client, submission);
    await replacePhotos(client, localId, photos);
    return { outcome: stored ? 'amended' : 'created', receipt };
  });
}

export async function findComplaintProgress(
  pool: Pool,
  remoteId: string,
): Promise<ComplaintProgress | undefined> {
  const { rows } = await pool.query<ComplaintProgress>(
    `SELECT ${RECEIPT_COLUMNS}, reply, ${HISTORY_SQL} AS history FROM complaints WHERE remote_id = $1`,
    [remoteId],
  );
  return rows[0];
}

/** Erases the complaint whose remoteId or localId is `id`. An unknown `id` may be a POST that is still in flight. */
export function withdrawComplaint(pool: Pool, id: string): Promise<void> {
  return runInTransaction(pool, async (client) => {
    const { rows } = await client.query<{ localId: string }>(
      'SELECT local_id AS "localId" FROM complaints WHERE remote_id = $1',
      [id],
    );
    const localId = rows[0]?.localId ?? id;
    await lockComplaint(client, localId);
    await client.query('DELETE FROM complaints WHERE local_id = $1', [localId]);
    await client.query('INSERT INTO complaint_tombstones (id) VALUES ($1) ON CONFLICT DO NOTHING', [localId]);
  });
}
