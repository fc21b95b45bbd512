import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestService } from '../../../../dev/testing/testService';

const settings = { COMPLAINT_WRITES_PER_MINUTE: '1' };
const direct = await startTestService({ settings });
const proxied = await startTestService({
  databaseUrl: direct.databaseUrl,
  settings: { ...settings, TRUSTED_PROXIES: '127.0.0.1' },
});

const sendWrite = ({ url }, headers = {}) =>
  fetch(`${url}/complaints/${randomUUID()}`, { method: 'DELETE', headers });

// Each test starts with the loopback address's allowance used up.
beforeEach(async () => {
  await direct.pool.query('DELETE FROM request_counters');
  await sendWrite(direct);
});

afterAll(async () => {
  await proxied.stop();
  await direct.stop();
});

test('a write over the limit gets 429 and Retry-After', async () => {
  const response = await sendWrite(direct);
  expect(await response.json()).toMatchObject({ code: 'rate_limited' });
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('the limit holds across instances', async () => {
  expect((await sendWrite(proxied)).status).toBe(429);
});

test('the limit resets after its window', async () => {
  await direct.pool.query('UPDATE request_counters SET expires_at = now()');
  expect((await sendWrite(direct)).status).toBe(204);
});

test('status reads have their own limit', async () => {
  expect((await fetch(`${direct.url}/complaints/${randomUUID()}`)).status).toBe(404);
});

test('a forwarded address is ignored by default', async () => {
  expect((await sendWrite(direct, { 'x-forwarded-for': '203.0.113.7' })).status).toBe(429);
});

test("a trusted proxy's forwarded address has its own limit", async () => {
  expect((await sendWrite(proxied, { 'x-forwarded-for': '203.0.113.7' })).status).toBe(204);
});
