import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { HOUR_MS } from '@lajur/core/formats';
import { addStarterLines } from '@lajur/core/geo';
import { CONTENT_KINDS, CONTENT_PATHS, REFERENCE_KINDS, REVISION_HEADER } from '@lajur/core/schemas';
import pg from 'pg';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { buildLiveItem, MINIMAL_CONTENT } from '../../../../dev/testing/minimalContent';
import { startTestService } from '../../../../dev/testing/testService';

const service = await startTestService({ content: MINIMAL_CONTENT });
afterAll(service.stop);
afterEach(() => vi.restoreAllMocks());

const fetchPath = (path, headers = {}) => fetch(service.url + path, { headers });
const fetchJson = async (path) => (await fetchPath(path)).json();
const fetchHeader = async (path, name) => (await fetchPath(path)).headers.get(name);
const fetchReferenceHeaders = (name) =>
  Promise.all(REFERENCE_KINDS.map((kind) => fetchHeader(CONTENT_PATHS[kind], name)));
const renameOperator = (name) =>
  service.publish({ operators: { upserts: [{ ...MINIMAL_CONTENT.operators[0], name }] } });

describe('bodies', () => {
  test.each(CONTENT_KINDS)('%s is a plain array of the published records', async (kind) => {
    expect(await fetchJson(CONTENT_PATHS[kind])).toEqual(addStarterLines(MINIMAL_CONTENT)[kind]);
  });

  test('a road without a surveyed line is drawn through its gates', async () => {
    const [{ geometry }] = await fetchJson('/roads');
    expect(geometry.coordinates).toEqual(
      expect.arrayContaining([
        [107, -6.2],
        [107.15, -6.3],
      ]),
    );
  });

  test.each([
    ['north', 1],
    ['south', 0],
    ['__proto__', 0],
  ])('/forecasts?roadId=%s has %i steps', async (roadId, count) => {
    expect(await fetchJson(`/forecasts?roadId=${roadId}`)).toHaveLength(count);
  });

  test.each([
    ['gzip, deflate, br', 'br', brotliDecompressSync],
    ['gzip', 'gzip', gunzipSync],
    ['br;q=0, gzip', 'gzip', gunzipSync],
    ['', undefined, (body) => body],
  ])('Accept-Encoding "%s" gets %s', async (acceptEncoding, expectedEncoding, decodeBody) => {
    const headers = { 'accept-encoding': acceptEncoding };
    const response = await new Promise((resolve) => get(`${service.url}/gates`, { headers }, resolve));
    expect(response.headers['content-encoding']).toBe(expectedEncoding);
    expect(JSON.parse(decodeBody(await buffer(response)))).toEqual(MINIMAL_CONTENT.gates);
  });

  test('tariffs published in any order are served without the superseded versions', async () => {
    const versions = ['2099-01-01', '2020-01-01'].map((effectiveFrom) => ({
      ...MINIMAL_CONTENT.tariffs[0],
      effectiveFrom,
    }));
    await service.publish({ tariffs: { upserts: versions } });
    expect(await fetchJson('/tariffs')).toMatchObject([
      { effectiveFrom: '2025-01-01' },
      { effectiveFrom: '2099-01-01' },
    ]);
  });

  test('an unknown query parameter is ignored', async () => {
    expect(await fetchJson('/gates?cache=1')).toEqual(MINIMAL_CONTENT.gates);
  });

  test('HEAD has the ETag of GET', async () => {
    const { headers } = await fetch(`${service.url}/gates`, { method: 'HEAD' });
    expect(headers.get('etag')).toBe(await fetchHeader('/gates', 'etag'));
  });

  test('a read takes no database connection', async () => {
    const connectSpy = vi.spyOn(pg.Pool.prototype, 'connect');
    await Promise.all(Object.values(CONTENT_PATHS).map(fetchJson));
    expect(connectSpy).not.toHaveBeenCalled();
  });

  test('an expired live item leaves the feed without a publish', async () => {
    const nowMs = Date.now();
    const item = buildLiveItem({ id: 'brief', expiresAt: new Date(nowMs).toISOString() });
    await service.publish({ liveItems: { upserts: [item] } });
    expect(await fetchJson('/live')).toContainEqual(item);
    vi.spyOn(Date, 'now').mockReturnValue(nowMs + 3 * HOUR_MS);
    await expect.poll(() => fetchJson('/live'), { timeout: 20_000 }).not.toContainEqual(item);
  });
});

describe('caching', () => {
  test.each(Object.values(CONTENT_PATHS))('%s returns 304 for its own ETag', async (path) => {
    const response = await fetchPath(path, { 'if-none-match': await fetchHeader(path, 'etag') });
    expect(response.status).toBe(304);
  });

  test('the seven reference reads carry one revision', async () => {
    const revisions = await fetchReferenceHeaders(REVISION_HEADER);
    expect([...new Set(revisions)]).toEqual([expect.any(String)]);
  });

  test('a 304 carries the revision', async () => {
    const { headers } = await fetchPath('/roads');
    const notModified = await fetchPath('/roads', { 'if-none-match': headers.get('etag') });
    expect(notModified.headers.get(REVISION_HEADER)).toBe(headers.get(REVISION_HEADER));
  });

  test('a reference publish changes all seven ETags, so no cache keeps an old revision', async () => {
    const before = await fetchReferenceHeaders('etag');
    await renameOperator('Alpha Baru');
    const after = await fetchReferenceHeaders('etag');
    expect(after.filter((etag) => before.includes(etag))).toEqual([]);
  });

  test('a live publish leaves the reference ETags as they are', async () => {
    const before = await fetchReferenceHeaders('etag');
    await service.publish({ liveItems: { upserts: [buildLiveItem({ id: 'second' })] } });
    expect(await fetchReferenceHeaders('etag')).toEqual(before);
  });
});

describe('headers and errors', () => {
  test.each(['/roads', '/health', '/missing'])('%s has CORS and security headers', async (path) => {
    expect(Object.fromEntries((await fetchPath(path)).headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-expose-headers': expect.stringMatching(/etag.*x-content-revision/),
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.any(String),
    });
  });

  test('a preflight allows any request header and DELETE', async () => {
    const { headers } = await fetch(`${service.url}/complaints/1`, { method: 'OPTIONS' });
    expect(headers.get('access-control-allow-headers')).toBe('*');
    expect(headers.get('access-control-allow-methods')).toContain('DELETE');
  });

  test.each([
    ['/missing', 404, 'not_found'],
    ['/complaints/%zz', 400, 'malformed_request'],
    ['/forecasts?roadId=a&roadId=b', 422, 'invalid_fields'],
  ])('%s returns %i with an error body', async (path, status, code) => {
    const response = await fetchPath(path);
    expect(response.status).toBe(status);
    expect(await response.json()).toEqual({ code, message: expect.any(String), fields: expect.any(Object) });
  });
});

describe('the OpenAPI document', () => {
  test('lists exactly the public paths', async () => {
    const { paths } = await fetchJson('/openapi.json');
    const expected = [...Object.values(CONTENT_PATHS), '/health', '/complaints', '/complaints/{id}'];
    expect(Object.keys(paths).sort()).toEqual(expected.sort());
  });

  test('describes both media types of a complaint', async () => {
    const { content } = (await fetchJson('/openapi.json')).paths['/complaints'].post.requestBody;
    expect(content['application/json'].schema.required).toContain('localId');
    expect(content['multipart/form-data'].schema.properties.photos.maxItems).toBe(3);
  });
});
