/** A fresh, migrated database for one test file or benchmark. */
import { randomBytes } from 'node:crypto';
import type { Pool } from 'pg';
import { migrateDatabase } from '../../service/src/lib/db/migrate';
import { createPool } from '../../service/src/lib/db/pool';
import { describePublishError, publishContent } from '../../service/src/lib/db/publish';
import type { ContentChanges } from '../../service/src/lib/db/publishTypes';
import { dropDatabase, ensureDatabase } from './localDatabase';

export interface TestDatabase {
  url: string;
  pool: Pool;
  drop: () => Promise<void>;
}

/** `migrationCount` limits the migrations that are applied, to reproduce an earlier schema. */
export async function createTestDatabase(options: { migrationCount?: number } = {}): Promise<TestDatabase> {
  const name = `lajur_test_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name);
  const pool = createPool(url);

  async function drop(): Promise<void> {
    await pool.end();
    await dropDatabase(name);
  }

  try {
    await migrateDatabase(pool, options.migrationCount);
  } catch (error) {
    await drop();
    throw error;
  }
  return { url, pool, drop };
}

/** Publishes `changes` and throws if they are refused. */
export async function publishTestChanges(pool: Pool, changes: ContentChanges): Promise<void> {
  const result = await publishContent(pool, { actor: 'test' }, () => changes);
  if (!result.ok) throw new Error(result.errors.map(describePublishError).join('\n'));
}
