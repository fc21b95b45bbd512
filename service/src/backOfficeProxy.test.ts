import { connect } from 'node:net';
import Fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { backOfficeProxyRoutes } from './backOfficeProxy';

const ECHO_WORKER_SOURCE = `
  import http from 'node:http';
  import { text } from 'node:stream/consumers';
  import { parentPort, workerData } from 'node:worker_threads';

  const server = http.createServer(async (request, response) => {
    if (request.url === '/admin/crash') throw new Error('crash');
    if (request.url === '/admin/refuse') return response.writeHead(413).end();
    const body = await text(request);
    response.setHeader('set-cookie', ['a=1', 'b=2']);
    response.end(JSON.stringify({ url: request.url, headers: request.headers, body }));
  });
  server.listen(0, workerData.host, () => parentPort.postMessage(server.address().port));`;

const server = Fastify({ forceCloseConnections: true });
const workerPath = new URL(`data:text/javascript,${encodeURIComponent(ECHO_WORKER_SOURCE)}`);
await server.register(backOfficeProxyRoutes, { directory: '', workerPath });
const url = await server.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => server.close());

test('a request reaches the worker with its URL, host and body', async () => {
  const response = await fetch(`${url}/admin/live?q=a%20b`, { method: 'POST', body: 'halo' });
  expect(await response.json()).toMatchObject({
    url: '/admin/live?q=a%20b',
    headers: { host: new URL(url).host },
    body: 'halo',
  });
});

test('every cookie of a response reaches the client', async () => {
  expect((await fetch(`${url}/admin`)).headers.getSetCookie()).toEqual(['a=1', 'b=2']);
});

test("an untrusted client's forwarded address is replaced", async () => {
  const response = await fetch(`${url}/admin`, { headers: { 'x-forwarded-for': '203.0.113.7' } });
  expect((await response.json()).headers['x-forwarded-for']).toBe('127.0.0.1');
});

test('a refusal that comes before the end of the body reaches the client', async () => {
  expect((await fetch(`${url}/admin/refuse`, { method: 'POST', body: Buffer.alloc(30e6) })).status).toBe(413);
});

// Browsers read the response only after they have sent the whole body.
test('the rest of a refused body is consumed', async () => {
  const body = Buffer.alloc(30e6);
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  socket.write(`POST /admin/refuse HTTP/1.1\r\nHost: localhost\r\nContent-Length: ${body.length}\r\n\r\n`);
  const writeError = await new Promise((resolve) => socket.write(body, resolve));
  socket.destroy();
  expect(writeError).toBeFalsy();
});

test('a crashed worker is restarted', async () => {
  expect((await fetch(`${url}/admin/crash`)).status).toBe(500);
  await expect.poll(async () => (await fetch(`${url}/admin`)).status, { timeout: 20_000 }).toBe(200);
});
