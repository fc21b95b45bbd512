/** The real public API, without the back office, on a loopback port. */
import type { Content } from '@lajur/core/schemas';
import type { Pool } from 'pg';
import { createServer, stopServer } from '../../service/src/api/server';
import { readConfig } from '../../service/src/config';
import { loadRevisions } from '../../service/src/lib/db/content';
import { createPool } from '../../service/src/lib/db/pool';
import { toUpserts } from '../../service/src/lib/db/publish';
import type { ContentChanges } from '../../service/src/lib/db/publishTypes';
import { createTestDatabase, publishTestChanges } from './testDatabase';
import type { TestDatabase } from './testDatabase';

export const TEST_SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'http://127.0.0.1',
  AUTH_SECRET: 'a-secret-that-is-used-only-by-tests',
};

interface TestServiceOptions {
  content?: Partial<Content>;
  /** An existing database, which `stop` leaves in place. By default the service gets a fresh one. */
  databaseUrl?: string;
  /** Environment variables of the service, such as `TRUSTED_PROXIES`. */
  settings?: Record<string, string>;
}

interface TestService {
  url: string;
  databaseUrl: string;
  pool: Pool;
  logLines: string[];
  /** Resolves once the service serves the changes. */
  publish: (changes: ContentChanges) => Promise<void>;
  stop: () => Promise<void>;
}

function openDatabase(url: string): TestDatabase {
  const pool = createPool(url);
  return { url, pool, drop: () => pool.end() };
}

export async function startTestService(options: TestServiceOptions = {}): Promise<TestService> {
  const {
    url: databaseUrl,
    pool,
    drop,
  } = options.databaseUrl ? openDatabase(options.databaseUrl) : await createTestDatabase();
  const config = readConfig({ ...TEST_SETTINGS, DATABASE_URL: databaseUrl, ...options.settings });
  const logLines: string[] = [];
  const { server, cache } = createServer(config, { write: (line) => logLines.push(line) });

  async function publish(changes: ContentChanges): Promise<void> {
    await publishTestChanges(pool, changes);
    await cache.refresh(await loadRevisions(pool));
  }

  async function stop(): Promise<void> {
    await stopServer(server, 0);
    await drop();
  }

  try {
    await publishTestChanges(pool, toUpserts(options.content ?? {}));
    const url = await server.listen({ host: config.host, port: config.port });
    return { url, databaseUrl, pool, logLines, publish, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
