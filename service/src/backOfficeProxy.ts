/**
 * Forwards the back office's requests to a worker thread. On the main thread, rendering and imports
 * would stall the public reads, and Next's AsyncLocalStorage would slow every request.
 */
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { Worker } from 'node:worker_threads';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { BASE_PATH } from './lib/basePath';

const WORKER_PATH = path.join(import.meta.dirname, 'backOfficeWorker.js');
const WORKER_HOST = '127.0.0.1';
/** V8's default of 48 MB buys throughput that the back office does not need. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 12 };

export interface BackOfficeWorkerData {
  directory: string;
  host: string;
}

function ignoreDisconnect(): void {
  // Browsers abort requests routinely, and both sides are then closed.
}

function omitHopByHopHeaders(headers: http.IncomingHttpHeaders): http.IncomingHttpHeaders {
  return Object.fromEntries(
    Object.entries(headers).filter(([name]) => !/^(connection|keep-alive|upgrade)$/.test(name)),
  );
}

function forwardBody(
  request: http.IncomingMessage,
  workerRequest: http.ClientRequest,
  response: http.ServerResponse,
): void {
  request.pipe(workerRequest).on('error', ignoreDisconnect);
  // After an early refusal the worker stops reading, and a browser would wait forever to finish its upload.
  response.once('close', () => {
    if (workerRequest.writableEnded) return;
    request.unpipe().resume();
    workerRequest.destroy();
  });
}

export async function backOfficeProxyRoutes(
  scope: FastifyInstance,
  { directory, workerPath = WORKER_PATH }: { directory: string; workerPath?: string | URL },
): Promise<void> {
  let workerPort: Promise<number> | undefined;

  async function startWorker(): Promise<number> {
    const workerData: BackOfficeWorkerData = { directory, host: WORKER_HOST };
    const worker = new Worker(workerPath, { workerData, resourceLimits: RESOURCE_LIMITS });
    worker.on('error', (error) => scope.log.error({ err: error }, 'The back office stopped'));
    worker.once('exit', () => (workerPort = undefined));
    const [port] = await once(worker, 'message');
    worker.unref();
    return port;
  }

  /** Starts the worker if it is not running, so that the first request after a crash restarts it. */
  function getWorkerPort(): Promise<number> {
    return (workerPort ??= startWorker());
  }

  async function forwardRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const workerRequest = http.request({
      host: WORKER_HOST,
      port: await getWorkerPort(),
      method: request.method,
      path: request.url,
      headers: {
        ...omitHopByHopHeaders(request.headers),
        'x-forwarded-for': request.ip,
        'x-forwarded-proto': request.protocol,
      },
    });
    forwardBody(request.raw, workerRequest, reply.raw);
    const [response] = (await once(workerRequest, 'response')) as [http.IncomingMessage];
    reply.hijack();
    reply.raw.writeHead(response.statusCode ?? 502, omitHopByHopHeaders(response.headers));
    pipeline(response, reply.raw, ignoreDisconnect);
  }

  await getWorkerPort();
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _payload, done) => done(null));
  for (const url of [BASE_PATH, `${BASE_PATH}/*`]) scope.all(url, forwardRequest);
}
