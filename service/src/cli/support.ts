/** Database access for the commands. */
import type { Pool } from 'pg';
import { readDatabaseUrl } from '../config';
import { assertDatabaseReady } from '../lib/db/migrate';
import { createPool } from '../lib/db/pool';

/** Runs `run` with a pool on DATABASE_URL and closes the pool afterwards. */
export async function withPool<Result>(run: (pool: Pool) => Promise<Result>): Promise<Result> {
  const pool = createPool(readDatabaseUrl(process.env));
  try {
    return await run(pool);
  } finally {
    await pool.end();
  }
}

/** Like `withPool`, but first refuses a database that is unreachable or has pending migrations. */
export function withDatabase<Result>(run: (pool: Pool) => Promise<Result>): Promise<Result> {
  return withPool(async (pool) => {
    await assertDatabaseReady(pool);
    return run(pool);
  });
}
