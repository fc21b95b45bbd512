/** The PostgreSQL connection pool and transactions on it. */
import pg from 'pg';
import type { Pool, PoolClient } from 'pg';

export type Queryable = Pool | PoolClient;

export const CONNECTION_TIMEOUT_MS = 5000;

function ignoreConnectionError(): void {
  // pg rejects the affected query and discards the connection. Without a listener it would also crash Node.
}

export function createPool(databaseUrl: string): Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}

/** Commits if `run` resolves and rolls back if it rejects. */
export async function withTransaction<Result>(
  pool: Pool,
  run: (client: PoolClient) => Promise<Result>,
  isolationLevel: 'READ COMMITTED' | 'REPEATABLE READ' = 'READ COMMITTED',
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(`BEGIN ISOLATION LEVEL ${isolationLevel}`);
    const result = await run(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(ignoreConnectionError);
    throw error;
  } finally {
    client.release();
  }
}

/** Waits for the advisory lock `name` and holds it until the transaction ends. */
export async function acquireTransactionLock(client: PoolClient, name: string): Promise<void> {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
}
