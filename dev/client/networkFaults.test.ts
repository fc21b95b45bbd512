/** The real client against an HTTP server that misbehaves. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { CONTENT_KINDS, CONTENT_PATHS, REVISION_HEADER } from '@lajur/core/schemas';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createHttpContentApi } from '@/lib/api/httpContentApi';
import { MINIMAL_CONTENT } from '../testing/minimalContent';

const RAISED_CONTENT = {
  ...MINIMAL_CONTENT,
  operators: MINIMAL_CONTENT.operators.map((operator) => ({ ...operator, name: 'Renamed' })),
  tariffs: MINIMAL_CONTENT.tariffs.map((tariff) => ({ ...tariff, amountIdr: 99_000 })),
};

let server;
let api;
let handleRequest;
let responseStatuses;

function serveContent(content, revision) {
  return (request, response) => {
    const kind = CONTENT_KINDS.find((candidate) => CONTENT_PATHS[candidate] === request.url);
    const etag = `"${revision}"`;
    const status = request.headers['if-none-match'] === etag ? 304 : 200;
    responseStatuses.push(status);
    response.writeHead(status, { etag, [REVISION_HEADER]: revision }).end(JSON.stringify(content[kind]));
  };
}

function overrideTariffs(respond) {
  const serveOtherPaths = serveContent(RAISED_CONTENT, 'second');
  handleRequest = (request, response) =>
    (request.url === '/tariffs' ? respond : serveOtherPaths)(request, response);
}

beforeEach(async () => {
  responseStatuses = [];
  handleRequest = serveContent(MINIMAL_CONTENT, 'first');
  server = createServer((request, response) => handleRequest(request, response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  api = createHttpContentApi(`http://127.0.0.1:${server.address().port}`);
});

afterEach(() => {
  vi.useRealTimers();
  server.close().closeAllConnections();
});

test('an unchanged refresh receives only 304s', async () => {
  const saved = await api.fetchReference();
  responseStatuses = [];
  expect(await api.fetchReference(saved)).toBe(saved);
  expect(responseStatuses).toEqual(Array(7).fill(304));
});

test('an unchanged feed is answered from the last response', async () => {
  await api.fetchLive();
  expect(await api.fetchLive()).toEqual(MINIMAL_CONTENT.liveItems);
  expect(responseStatuses).toEqual([200, 304]);
});

test.each([
  [
    'a captive portal page',
    (_request, response) =>
      response.writeHead(200, { [REVISION_HEADER]: 'second' }).end('<html>Log in</html>'),
  ],
  [
    'a truncated body',
    (_request, response) =>
      response.writeHead(200, { 'content-length': 999 }).write('[{"road', () => response.destroy()),
  ],
  ['a 503', (_request, response) => response.writeHead(503).end()],
  ['a 403', (_request, response) => response.writeHead(403).end()],
  ['an older revision', serveContent(MINIMAL_CONTENT, 'first')],
])('%s for one set rejects the refresh and leaves the saved snapshot unchanged', async (_name, respond) => {
  const saved = await api.fetchReference();
  const expected = structuredClone(saved);
  overrideTariffs(respond);
  await expect(api.fetchReference(saved)).rejects.toThrow();
  expect(saved).toEqual(expected);
});

test('a publish in the middle of a refresh yields the whole new revision', async () => {
  handleRequest = (request, response) => {
    const isPublished = responseStatuses.length >= 3;
    (isPublished ? serveContent(RAISED_CONTENT, 'second') : serveContent(MINIMAL_CONTENT, 'first'))(
      request,
      response,
    );
  };
  const { reference, etags } = await api.fetchReference();
  expect(Object.values(etags)).toEqual(Array(7).fill('"second"'));
  expect([reference.operators[0].name, reference.tariffRows[0].amounts[0]]).toEqual(['Renamed', 99_000]);
});

test('a read whose body stalls times out after 10 s', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  handleRequest = (_request, response) => response.writeHead(200).write('[');
  const onRejected = vi.fn();
  api.fetchNews().catch(onRejected);
  await once(server, 'request');
  await vi.advanceTimersByTimeAsync(9_999);
  expect(onRejected).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(new Error('Request timed out after 10000 ms'));
});

test('the timeout of an upload grows with its size', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  handleRequest = () => undefined;
  const onRejected = vi.fn();
  api.postComplaint({}, [new Blob([new Uint8Array(800_000)])]).catch(onRejected);
  await vi.advanceTimersByTimeAsync(110_000);
  expect(onRejected).toHaveBeenCalledWith(new Error('Request timed out after 110000 ms'));
});
