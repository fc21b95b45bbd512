/** Creates and drops databases on the PostgreSQL server that development and the tests use. */
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const MAINTENANCE_DATABASE = 'postgres';

/** Returns DATABASE_URL or, by default, the local server's address for the current user. */
function getServerUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  // A stock Linux server admits the current user without a password only through its Unix socket.
  const host =
    SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.5432`)) ?? 'localhost';
  return `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}`;
}

function getDatabaseUrl(name: string): string {
  const url = new URL(getServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

/** Returns the database that DATABASE_URL names, or `lajur_dev` if it names none or the maintenance database. */
export function getDevelopmentDatabaseName(): string {
  const name = decodeURIComponent(new URL(getServerUrl()).pathname.slice(1));
  return name === '' || name === MAINTENANCE_DATABASE ? 'lajur_dev' : name;
}

async function runOnServer(run: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ${message || code}\n` +
        'Start the server, or set DATABASE_URL=postgres://user:password@host:5432/postgres for a user who may create databases.',
      { cause: error },
    );
  }
  try {
    await run(client);
  } finally {
    await client.end();
  }
}

/** Creates the database `name` if it is missing and returns its URL. It does not migrate it. */
export async function ensureDatabase(name: string): Promise<string> {
  await runOnServer(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
    }
  });
  return getDatabaseUrl(name);
}

export function dropDatabase(name: string): Promise<void> {
  return runOnServer((client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
}
