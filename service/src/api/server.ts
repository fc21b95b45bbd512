/** Creates and stops the HTTP server that carries the public API. */
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import type { FastifyError, FastifyInstance } from 'fastify';
import type { ServiceConfig } from '../config';
import { createPool } from '../lib/db/pool';
import { ResponseCache } from './content/responseCache';
import { ApiError, sendError } from './errors';
import { createHttpServer } from './httpServer';
import { getOpenApiOptions } from './openApi';
import { publicApiRoutes } from './publicApi';

const QUERY_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Omits an error's other properties: PostgreSQL's `detail`, for one, quotes the values of a row. */
function serializeError(error: FastifyError): { type: string; code: string; message: string; stack: string } {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack ?? '' };
}

/** The database is first contacted by `listen`. Logs go to `logStream`, or to standard output. */
export function createServer(
  config: ServiceConfig,
  logStream?: { write: (line: string) => void },
): { server: FastifyInstance; cache: ResponseCache } {
  const pool = createPool(config.databaseUrl, QUERY_TIMEOUT_MS);
  const cache = new ResponseCache(pool);
  const server = Fastify({
    serverFactory: (routeRequest) => createHttpServer(config.tls, cache, routeRequest),
    // With `serverFactory`, this option only sets the scheme of the address that Fastify reports.
    ...(config.tls && { https: {} }),
    logger: { level: config.logLevel, stream: logStream, serializers: { err: serializeError } },
    // Fastify's request log would hold each URL and client address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    // Start-up loads all content, so its duration has no fixed bound.
    pluginTimeout: 0,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });

  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  server.register(swagger, getOpenApiOptions(config.publicUrl));
  server.register(publicApiRoutes, { config, pool, cache });
  return { server, cache };
}

/** Stops accepting connections and waits up to `gracePeriodMs` for the requests in progress. */
export async function stopServer(server: FastifyInstance, gracePeriodMs: number): Promise<void> {
  // Node closes only the keep-alive connections that are idle at the moment of `close`.
  const idleTimer = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const graceTimer = setTimeout(() => server.server.closeAllConnections(), gracePeriodMs);
  try {
    await server.close();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(graceTimer);
  }
}
