/** Database access for the commands. */
import type { Pool } from 'pg';
import { readDatabaseUrl } from '../config';
import { assertDatabaseReady } from '../lib/db/migrate';
import { createPool } from '../lib/db/pool';

/** Runs `runCommand` with a pool on DATABASE_URL and closes the pool afterwards. */
export async function runWithPool<Result>(runCommand: (pool: Pool) => Promise<Result>): Promise<Result> {
  const pool = createPool(readDatabaseUrl(process.env));
  try {
    return await runCommand(pool);
  } finally {
    await pool.end();
  }
}

/** Like `runWithPool`, but first refuses a database that is unreachable or has pending migrations. */
export function runWithDatabase<Result>(runCommand: (pool: Pool) => Promise<Result>): Promise<Result> {
  return runWithPool(async (pool) => {
    await assertDatabaseReady(pool);
    return runCommand(pool);
  });
}
