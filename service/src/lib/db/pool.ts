/** The PostgreSQL connection pool and transactions on it. */
import pg from 'pg';
import type { ClientBase, Pool, PoolClient } from 'pg';

export type Queryable = Pool | ClientBase;

export const CONNECTION_TIMEOUT_MS = 5000;

function ignoreConnectionError(): void {
  // pg rejects the affected query and discards the connection. Without a listener it would also crash Node.
}

/** Without `queryTimeoutMs` a query may run for any time, as migrations and imports need. */
export function createPool(databaseUrl: string, queryTimeoutMs?: number): Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return pool;
}

/** Commits if `runQueries` resolves and rolls back if it rejects. */
export async function runInTransaction<Result>(
  pool: Pool,
  runQueries: (client: PoolClient) => Promise<Result>,
  isolationLevel: 'READ COMMITTED' | 'REPEATABLE READ' = 'READ COMMITTED',
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(`BEGIN ISOLATION LEVEL ${isolationLevel}`);
    const result = await runQueries(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back and, unlike ROLLBACK, cannot hang on an unresponsive server.
    client.release(true);
    throw error;
  }
}

/** Waits for the advisory lock `name` and holds it until the transaction ends. */
export async function acquireTransactionLock(client: PoolClient, name: string): Promise<void> {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
}
