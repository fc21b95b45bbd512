/** The worker thread that runs the built back office on a private loopback port, and posts that port. */
import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { parentPort, workerData } from 'node:worker_threads';
import Fastify from 'fastify';
import { backOfficeRoutes } from './backOffice';
import type { BackOfficeWorkerData } from './backOfficeProxy';

const { directory, host }: BackOfficeWorkerData = workerData;

// Next must know its port before it starts. Timeouts are left to the public server and its proxy.
const server = http.createServer({ requestTimeout: 0, keepAliveTimeout: 0 }).listen(0, host);
await once(server, 'listening');
const { port } = server.address() as AddressInfo;

const app = Fastify({ trustProxy: host, pluginTimeout: 0 });
await app.register(backOfficeRoutes, { directory, isDevelopment: false, host, port });
await app.ready();
server.on('request', app.routing);
parentPort?.postMessage(port);
