/** The real service that one Playwright worker tests against. */
import type { Pool } from 'pg';
import { getFreePort, spawnService, stopProcess, waitUntilServing } from '../../dev/runner/processes';
import { seedDatabase } from '../../dev/runner/seedDatabase';
import type { RunningServer } from '../../dev/testing/exportedPreview';
import { createTestDatabase } from '../../dev/testing/testDatabase';
import { createPool } from '../../service/src/lib/db/pool';

export interface Service extends RunningServer {
  pool: Pool;
}

export async function startService(): Promise<Service> {
  const { E2E_SERVICE_URL, E2E_DATABASE_URL } = process.env;
  if (E2E_SERVICE_URL && E2E_DATABASE_URL) {
    const pool = createPool(E2E_DATABASE_URL);
    return { url: E2E_SERVICE_URL, pool, stop: () => pool.end() };
  }
  return startProductionService(seedDatabase);
}

/** Runs the production build on a new database, which stays empty without `seedData`. */
export async function startProductionService(seedData?: (pool: Pool) => Promise<void>): Promise<Service> {
  const database = await createTestDatabase();
  await seedData?.(database.pool);
  const port = await getFreePort();
  const child = spawnService('production', database.url, port);
  const url = `http://localhost:${port}`;
  await waitUntilServing(child, `${url}/health`);
  return {
    url,
    pool: database.pool,
    async stop() {
      await stopProcess(child);
      await database.drop();
    },
  };
}
