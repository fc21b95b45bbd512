/** Complaints as staff read them. Every query takes the reader's scope. */
import type { ComplaintCategory, ComplaintProgress, RemoteStatus } from '@lajur/core/complaints';
import type { TimeZone } from '@lajur/core/schemas';
import type { Pool } from 'pg';
import { formatTimestampSql, HISTORY_SQL } from './complaints';
import { toStorableText } from './storableText';

export const WAITING_STATUSES: readonly RemoteStatus[] = ['sent', 'in_review'];

/** The complaints of operator `$1`, or of all operators if it is NULL. */
export const SCOPED_COMPLAINTS_SQL =
  'complaints JOIN roads ON roads.id = road_id AND ($1::text IS NULL OR operator_id = $1)';

// A reference or phone number matches however it is spaced or capitalised.
const FILTER_SQL = `($2::text IS NULL OR road_id = $2) AND ($3::text IS NULL OR category = $3)
  AND ($4::text IS NULL OR strpos(lower(description), lower($4)) > 0
    OR strpos(concat_ws(' ', replace(reference, '-', ''), contact_phone), nullif(upper(translate($4, ' -–()', '')), '')) > 0)`;

// The remoteId and localId are omitted: holding one is the right to withdraw the complaint.
const SELECT_SQL = `
  SELECT reference, version, complaints.status, category, km_marker AS "kmMarker", description, reply,
    contact_phone AS "contactPhone", roads.name AS "roadName", coalesce(time_zone, 'WIB') AS "timeZone",
    (SELECT name FROM operators WHERE id = operator_id) AS "operatorName",
    (SELECT count(*)::integer FROM complaint_photos WHERE local_id = complaints.local_id) AS "photoCount",
    ${formatTimestampSql('created_at')} AS "createdAt", ${formatTimestampSql('amended_at')} AS "amendedAt",
    extract(day FROM now() - created_at)::integer AS "ageDays", ${HISTORY_SQL} AS history
  FROM ${SCOPED_COMPLAINTS_SQL}`;

interface InboxScope {
  /** Null for staff who may see every operator's complaints. */
  operatorId: string | null;
}

export interface InboxFilter {
  roadId?: string;
  category?: string;
  searchText?: string;
}

export interface InboxComplaint extends Omit<ComplaintProgress, 'remoteId'> {
  version: number;
  category: ComplaintCategory;
  kmMarker: number | null;
  description: string;
  contactPhone: string | null;
  roadName: string;
  timeZone: TimeZone;
  operatorName: string;
  photoCount: number;
  createdAt: string;
  ageDays: number;
  amendedAt: string | null;
}

export type StatusCounts = Record<RemoteStatus, number>;

function toFilterValues(scope: InboxScope, filter: InboxFilter): (string | null)[] {
  return [
    scope.operatorId,
    filter.roadId || null,
    filter.category || null,
    filter.searchText?.trim() || null,
  ];
}

export async function countComplaints(
  pool: Pool,
  scope: InboxScope,
  filter: InboxFilter = {},
): Promise<StatusCounts> {
  const { rows } = await pool.query<[RemoteStatus, number]>({
    text: `SELECT complaints.status, count(*)::integer FROM ${SCOPED_COMPLAINTS_SQL} WHERE ${FILTER_SQL} GROUP BY 1`,
    values: toFilterValues(scope, filter),
    rowMode: 'array',
  });
  return { sent: 0, in_review: 0, answered: 0, closed: 0, ...Object.fromEntries(rows) };
}

/** Returns waiting complaints oldest first, then the others with the most recently changed first. */
export async function listComplaints(
  pool: Pool,
  scope: InboxScope,
  filter: InboxFilter & { statuses: readonly RemoteStatus[]; limit: number; offset?: number },
): Promise<InboxComplaint[]> {
  const { rows } = await pool.query<InboxComplaint>(
    `${SELECT_SQL} WHERE ${FILTER_SQL} AND complaints.status = ANY($5::text[])
     ORDER BY CASE WHEN complaints.status = ANY($6::text[]) THEN created_at END NULLS LAST,
       complaints.updated_at DESC, reference
     LIMIT $7 OFFSET $8`,
    [...toFilterValues(scope, filter), filter.statuses, WAITING_STATUSES, filter.limit, filter.offset],
  );
  return rows;
}

export async function findComplaint(
  pool: Pool,
  scope: InboxScope,
  reference: string,
): Promise<InboxComplaint | undefined> {
  const { rows } = await pool.query<InboxComplaint>(`${SELECT_SQL} WHERE reference = $2`, [
    scope.operatorId,
    toStorableText(reference),
  ]);
  return rows[0];
}

export async function findComplaintPhoto(
  pool: Pool,
  scope: InboxScope,
  address: { reference: string; photoIndex: string },
): Promise<Buffer<ArrayBuffer> | undefined> {
  const { rows } = await pool.query<{ jpeg: Buffer<ArrayBuffer> }>(
    `SELECT jpeg FROM ${SCOPED_COMPLAINTS_SQL} JOIN complaint_photos USING (local_id)
     WHERE reference = $2 AND photo_index::text = $3`,
    [scope.operatorId, toStorableText(address.reference), toStorableText(address.photoIndex)],
  );
  return rows[0]?.jpeg;
}
