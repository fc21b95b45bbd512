import { buffer } from 'node:stream/consumers';
import Fastify from 'fastify';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { STAFF_LOGINS } from '../../dev/staffLogins';
import { createTestDatabase } from '../../dev/testing/testDatabase';
import { addBackOfficeHooks } from './backOfficeHooks';
import { createAuth } from './lib/auth/createAuth';
import { addStaff } from './lib/auth/staffStore';

const LARGE_BODY = Buffer.alloc(1024 * 1024 + 1);

const database = await createTestDatabase();
await addStaff(database.pool, 'test', STAFF_LOGINS.administrator);

// The route stands in for Next: it reads the whole body, and echoes the request headers.
const server = Fastify({ forceCloseConnections: true });
addBackOfficeHooks(server, database.pool);
server.addContentTypeParser('*', (_request, payload) => buffer(payload));
server.all('/admin/*', (request) => request.raw.headers);
const url = await server.listen({ host: '127.0.0.1', port: 0 });

beforeEach(() => database.pool.query('DELETE FROM staff_sessions'));

afterAll(async () => {
  await server.close();
  await database.drop();
});

async function createSessionCookie(publicUrl = 'https://lajur.example') {
  const { api } = createAuth(database.pool, { publicUrl, authSecret: crypto.randomUUID() });
  const { headers } = await api.signInEmail({ body: STAFF_LOGINS.administrator, returnHeaders: true });
  return headers.get('set-cookie').split(';')[0];
}

async function getPostStatus(path, body, cookie = '') {
  const headers = { cookie, 'content-type': 'application/octet-stream' };
  return (await fetch(`${url}/admin${path}`, { method: 'POST', headers, body, duplex: 'half' })).status;
}

test('a body of exactly 1 MB needs no session', async () => {
  expect(await getPostStatus('/sign-in', LARGE_BODY.subarray(1))).toBe(200);
});

describe('a body over 1 MB', () => {
  test.each(['https://lajur.example', 'http://localhost'])(
    'reaches the import page with a session of %s',
    async (publicUrl) => {
      expect(
        await getPostStatus('/import?road=north', LARGE_BODY, await createSessionCookie(publicUrl)),
      ).toBe(200);
    },
  );

  test.each(['', 'lajur.session_token=unknown.signature', 'lajur.session_token=%00.%zz'])(
    'is refused with the cookie "%s"',
    async (cookie) => {
      expect(await getPostStatus('/import', LARGE_BODY, cookie)).toBe(413);
    },
  );

  test('is refused with an expired session', async () => {
    const cookie = await createSessionCookie();
    await database.pool.query('UPDATE staff_sessions SET "expiresAt" = now()');
    expect(await getPostStatus('/import', LARGE_BODY, cookie)).toBe(413);
  });

  test('is refused on another page, even with a session', async () => {
    expect(await getPostStatus('/live/new', LARGE_BODY, await createSessionCookie())).toBe(413);
  });
});

describe('a chunked body', () => {
  test('is refused without a session', async () => {
    expect(await getPostStatus('/sign-in', new Blob(['halo']).stream())).toBe(411);
  });

  test('is accepted with a session', async () => {
    expect(await getPostStatus('/live', new Blob(['halo']).stream(), await createSessionCookie())).toBe(200);
  });
});

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['2001:db8:0:1::7', '2001:db8:0:1::'],
])('the sign-in limit counts a client at %s as %s', async (remoteAddress, expectedAddress) => {
  const response = await server.inject({ url: '/admin/sign-in', remoteAddress });
  expect(response.json()['x-forwarded-for']).toBe(expectedAddress);
});

test.each([
  ['GET', '/gates?road=north'],
  ['POST', ''],
])('the return path of a %s is "%s", whatever the client sent', async (method, expectedPath) => {
  const response = await server.inject({
    method,
    url: '/admin/gates?road=north',
    headers: { 'x-return-path': '/staff' },
  });
  expect(response.json()['x-return-path']).toBe(expectedPath);
});
