/** Limits password guesses. The counts are in PostgreSQL, so they hold across instances and restarts. */
import { createHash } from 'node:crypto';
import { isAPIError } from 'better-auth/api';
import type { Pool } from 'pg';
import type { Queryable } from '../db/pool';
import { deleteExpiredPasswordAttempts } from '../db/retention';

/** The limit per account is the highest, so that one address cannot lock a user out everywhere. */
export const MAX_ATTEMPTS = { perAccountAndAddress: 5, perAddress: 50, perAccount: 100 };

export type AttemptOutcome = 'accepted' | 'rejected' | 'rate_limited';

/** A hash has a fixed length, whatever was typed into the email field. */
function hashEmail(email: string): string {
  return createHash('sha256').update(email.toLowerCase()).digest('hex');
}

export async function clearPasswordAttempts(database: Queryable, email: string): Promise<void> {
  await database.query('DELETE FROM password_attempts WHERE email_hash = $1', [hashEmail(email)]);
}

async function isOverLimit(pool: Pool, emailHash: string, ipAddress: string): Promise<boolean> {
  const { rows } = await pool.query<{ isOverLimit: boolean }>(
    `SELECT count(*) FILTER (WHERE email_hash = $1 AND ip_address = $2) > $3
         OR count(*) FILTER (WHERE ip_address = $2) > $4
         OR count(*) FILTER (WHERE email_hash = $1) > $5 AS "isOverLimit"
     FROM password_attempts WHERE email_hash = $1 OR ip_address = $2`,
    [
      emailHash,
      ipAddress,
      MAX_ATTEMPTS.perAccountAndAddress,
      MAX_ATTEMPTS.perAddress,
      MAX_ATTEMPTS.perAccount,
    ],
  );
  return rows.some((row) => row.isOverLimit);
}

/** `verifyPassword` is a better-auth call that throws a 4xx `APIError` for wrong credentials. */
export async function runPasswordAttempt(
  pool: Pool,
  { email, ipAddress }: { email: string; ipAddress: string },
  verifyPassword: () => Promise<unknown>,
): Promise<AttemptOutcome> {
  const emailHash = hashEmail(email);
  await deleteExpiredPasswordAttempts(pool);
  // The attempt is stored before it is counted, so parallel attempts cannot pass the limit together.
  const { rows } = await pool.query<{ id: string }>(
    'INSERT INTO password_attempts (email_hash, ip_address) VALUES ($1, $2) RETURNING id',
    [emailHash, ipAddress],
  );
  if (await isOverLimit(pool, emailHash, ipAddress)) {
    await pool.query('DELETE FROM password_attempts WHERE id = $1', [rows[0]?.id]);
    return 'rate_limited';
  }

  try {
    await verifyPassword();
  } catch (error) {
    if (isAPIError(error) && error.statusCode < 500) return 'rejected';
    throw error;
  }
  await pool.query('DELETE FROM password_attempts WHERE email_hash = $1 AND ip_address = $2', [
    emailHash,
    ipAddress,
  ]);
  return 'accepted';
}
