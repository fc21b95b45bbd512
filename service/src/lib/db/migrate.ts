/** Applies the numbered SQL migrations, and checks that a database is reachable and migrated. */
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Pool, PoolClient } from 'pg';

// The build copies this directory next to the bundle.
const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, 'migrations');
const MIGRATIONS_TABLE = 'migrations';

async function acquireClient(pool: Pool): Promise<PoolClient> {
  try {
    return await pool.connect();
  } catch (error) {
    // A refused connection to a host with several addresses has a code but an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to the PostgreSQL database in DATABASE_URL: ${message || code}`, {
      cause: error,
    });
  }
}

/** Applies up to `count` pending migrations in one transaction and returns their names. */
export async function migrateDatabase(pool: Pool, count = Infinity): Promise<string[]> {
  const client = await acquireClient(pool);
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: MIGRATIONS_TABLE,
      direction: 'up',
      count,
      singleTransaction: true,
      log: () => undefined,
    });
    return migrations.map(({ name }) => name);
  } finally {
    client.release();
  }
}

async function listAppliedMigrations(pool: Pool): Promise<string[]> {
  const client = await acquireClient(pool);
  try {
    const table = await client.query('SELECT WHERE to_regclass($1) IS NOT NULL', [MIGRATIONS_TABLE]);
    if (table.rowCount === 0) return [];
    const { rows } = await client.query<{ name: string }>(`SELECT name FROM ${MIGRATIONS_TABLE}`);
    return rows.map(({ name }) => name);
  } finally {
    client.release();
  }
}

/** Throws an error that says what to do if the database is unreachable or has pending migrations. */
export async function assertDatabaseReady(pool: Pool): Promise<void> {
  const appliedNames = await listAppliedMigrations(pool);
  const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
    .map((fileName) => path.parse(fileName).name)
    .filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new Error(
      `The database has pending migrations (${pendingNames.join(', ')}). Run: npm run -s lajur -- migrate`,
    );
  }
}
