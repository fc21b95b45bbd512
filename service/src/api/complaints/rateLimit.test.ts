import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestService } from '../../../../dev/testing/testService';

const settings = { COMPLAINT_WRITES_PER_MINUTE: '1' };
const directService = await startTestService({ settings });
const proxiedService = await startTestService({
  databaseUrl: directService.databaseUrl,
  settings: { ...settings, TRUSTED_PROXIES: '127.0.0.1' },
});

const sendWrite = ({ url }, headers = {}) =>
  fetch(`${url}/complaints/${randomUUID()}`, { method: 'DELETE', headers });

// Each test starts with the loopback address's quota used up.
beforeEach(async () => {
  await directService.pool.query('DELETE FROM request_counters');
  await sendWrite(directService);
});

afterAll(async () => {
  await proxiedService.stop();
  await directService.stop();
});

test('a write over the limit gets 429 and Retry-After', async () => {
  const response = await sendWrite(directService);
  expect(await response.json()).toMatchObject({ code: 'rate_limited' });
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('the limit holds across instances', async () => {
  expect((await sendWrite(proxiedService)).status).toBe(429);
});

test('the limit resets after its window', async () => {
  await directService.pool.query('UPDATE request_counters SET expires_at = now()');
  expect((await sendWrite(directService)).status).toBe(204);
});

test('status reads have their own limit', async () => {
  expect((await fetch(`${directService.url}/complaints/${randomUUID()}`)).status).toBe(404);
});

test('a forwarded address is ignored by default', async () => {
  expect((await sendWrite(directService, { 'x-forwarded-for': '203.0.113.7' })).status).toBe(429);
});

test("a trusted proxy's forwarded address has its own limit", async () => {
  expect((await sendWrite(proxiedService, { 'x-forwarded-for': '203.0.113.7' })).status).toBe(204);
});
