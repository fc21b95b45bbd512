/** Runs the server as a process: start from the environment, and graceful shutdown on a signal. */
import type { FastifyInstance } from 'fastify';
import { createServer, stopServer } from './api/server';
import { readConfig } from './config';
import type { ServiceConfig } from './config';

const SHUTDOWN_GRACE_PERIOD_MS = 120_000;

function waitForStopSignal(): Promise<NodeJS.Signals> {
  // The listeners stay registered, because npm forwards a signal that the process group also received.
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Exits with 0 after SIGTERM or SIGINT, or with 1 and the cause if the server cannot start. */
export async function runServer(
  registerRoutes?: (server: FastifyInstance, config: ServiceConfig) => Promise<void>,
): Promise<never> {
  try {
    const config = readConfig(process.env);
    const { server } = createServer(config);
    await registerRoutes?.(server, config);
    await server.listen({ host: config.host, port: config.port });

    const signal = await waitForStopSignal();
    // In development, Next's hot-reload sockets would keep the server open for as long as a tab is.
    if (!config.isDevelopment) {
      server.log.info({ signal }, 'Waiting for requests in progress');
      await stopServer(server, SHUTDOWN_GRACE_PERIOD_MS);
    }
    process.exit(0);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
