/** The HTTP or HTTPS server under Fastify. It serves the common reads itself. */
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { MINUTE_MS } from '@lajur/core/formats';
import type { ServiceConfig } from '../config';
import { sendPreparedResponse } from './content/preparedResponse';
import type { ResponseCache } from './content/responseCache';

const TIMEOUTS: http.ServerOptions = {
  // Long enough for three full-size photos on a weak mobile link.
  requestTimeout: 10 * MINUTE_MS,
  // Longer than the 60 seconds for which load balancers commonly reuse an idle connection.
  keepAliveTimeout: 72_000,
};

export function createHttpServer(
  tls: ServiceConfig['tls'],
  cache: ResponseCache,
  routeRequest: http.RequestListener,
): http.Server {
  function handleRequest(request: http.IncomingMessage, response: http.ServerResponse): void {
    // Fastify's lifecycle adds about a quarter to the cost of a small read. During shutdown every
    // request is routed, because Fastify then tells the client to close its connection.
    const prepared = request.method === 'GET' && server.listening && cache.findResponse(request.url ?? '');
    if (prepared) sendPreparedResponse(prepared, request, response);
    else routeRequest(request, response);
  }

  const server = tls
    ? https.createServer(
        { ...TIMEOUTS, cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) },
        handleRequest,
      )
    : http.createServer(TIMEOUTS, handleRequest);
  return server;
}
