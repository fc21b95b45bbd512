/** The public API: its routes, and the background work that keeps reads current. */
import { MINUTE_MS } from '@lajur/core/formats';
import type { FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import { z } from 'zod';
import type { ServiceConfig } from '../config';
import { loadRevisions } from '../lib/db/content';
import { assertDatabaseReady } from '../lib/db/migrate';
import { purgeExpiredData } from '../lib/db/retention';
import { RevisionWatcher } from '../lib/db/revisionWatcher';
import { complaintRoutes } from './complaints/routes';
import type { ResponseCache } from './content/responseCache';
import { contentRoutes } from './content/routes';
import { PREFLIGHT_HEADERS, UNCACHED_HEADERS } from './headers';

const PURGE_INTERVAL_MS = 10 * MINUTE_MS;

const healthSchema = {
  summary: 'Health. It is `degraded` while the database is unreachable: reads work and complaints get 503.',
  response: { 200: z.object({ status: z.enum(['ok', 'degraded']) }) },
};

interface PublicApiOptions {
  config: ServiceConfig;
  /** Ended when the server closes. */
  pool: Pool;
  cache: ResponseCache;
}

export async function publicApiRoutes(
  scope: FastifyInstance,
  { config, pool, cache }: PublicApiOptions,
): Promise<void> {
  const { log } = scope;
  const watcher = new RevisionWatcher(config.databaseUrl, {
    onRevisions: (revisions) => {
      // A failed rebuild keeps the previous responses, and the watcher's next poll retries it.
      cache
        .refresh(revisions)
        .catch((error: unknown) => log.error({ err: error }, 'Rebuilding responses failed'));
    },
    onConnectionChange: (error) => {
      if (error) log.error({ err: error }, 'The database is unreachable');
      else log.info('The database is reachable again');
    },
  });

  function runPurge(): Promise<void> {
    return purgeExpiredData(pool).catch((error: unknown) =>
      log.error({ err: error }, 'Purging expired data failed'),
    );
  }
  const purgeTimer = setInterval(() => void runPurge(), PURGE_INTERVAL_MS);

  scope.addHook('onClose', async () => {
    clearInterval(purgeTimer);
    await watcher.stop();
    await cache.stop();
    await pool.end();
  });

  await assertDatabaseReady(pool);
  await cache.refresh(await loadRevisions(pool));
  await watcher.start();
  await runPurge();

  scope.setValidatorCompiler(validatorCompiler);
  scope.setSerializerCompiler(serializerCompiler);
  await scope.register(contentRoutes, { cache });
  await scope.register(async (uncachedScope) => {
    uncachedScope.addHook('onRequest', async (_request, reply) => {
      reply.headers(UNCACHED_HEADERS);
    });
    uncachedScope.options('/*', (_request, reply) => reply.code(204).headers(PREFLIGHT_HEADERS).send());
    uncachedScope.get('/health', { schema: healthSchema }, () => ({
      status: watcher.isConnected ? 'ok' : 'degraded',
    }));
    uncachedScope.get('/openapi.json', () => scope.swagger());
    await uncachedScope.register(complaintRoutes, { pool, config });
  });
}
