/** Creates and drops databases on the PostgreSQL server that development and the tests use. */
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Returns DATABASE_URL or, by default, the local server's address for the current user. */
export function getServerUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  // A stock Linux server admits the current user without a password only through its Unix socket.
  const host =
    SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.5432`)) ?? 'localhost';
  return `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}/postgres`;
}

async function withServer(run: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({ connectionString: getServerUrl(), connectionTimeoutMillis: 10_000 });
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
  await withServer(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
    }
  });
  const url = new URL(getServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export function dropDatabase(name: string): Promise<void> {
  return withServer((client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
}
