/** Erases data that is past its retention period. Safe to run on every instance at once. */
import { COMPLAINT_LIMITS } from '@lajur/core/complaints';
import type { Pool } from 'pg';
import { ATTEMPT_WINDOW_MINUTES } from '../auth/staff';

const TOMBSTONE_RETENTION_DAYS = 365;

export async function deleteExpiredPasswordAttempts(pool: Pool): Promise<void> {
  await pool.query('DELETE FROM password_attempts WHERE attempted_at < now() - make_interval(mins => $1)', [
    ATTEMPT_WINDOW_MINUTES,
  ]);
}

export async function purgeExpiredData(pool: Pool): Promise<void> {
  await pool.query(
    `WITH purged AS (
       DELETE FROM complaints WHERE local_id IN (
         SELECT local_id FROM complaint_history WHERE status = 'closed' AND at < now() - make_interval(days => $1))
       RETURNING local_id)
     INSERT INTO complaint_tombstones (id) SELECT local_id FROM purged ON CONFLICT DO NOTHING`,
    [COMPLAINT_LIMITS.retentionDays],
  );
  await pool.query('DELETE FROM complaint_tombstones WHERE created_at < now() - make_interval(days => $1)', [
    TOMBSTONE_RETENTION_DAYS,
  ]);
  await pool.query('DELETE FROM request_counters WHERE expires_at < now()');
  await pool.query('DELETE FROM staff_sessions WHERE "expiresAt" < now()');
  await deleteExpiredPasswordAttempts(pool);
}
