import { APIError } from 'better-auth';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createTestDatabase } from '../../../../dev/testing/testDatabase';
import { purgeExpiredData } from '../db/retention';
import { MAX_ATTEMPTS, runPasswordAttempt } from './passwordAttempts';

const { pool, drop } = await createTestDatabase();
afterAll(drop);
beforeEach(() => pool.query('TRUNCATE password_attempts'));

const DEFAULT_ATTEMPT = { email: 'ayu@example.test', ipAddress: '192.0.2.1' };

function attemptCorrectPassword(overrides = {}) {
  return runPasswordAttempt(pool, { ...DEFAULT_ATTEMPT, ...overrides }, async () => undefined);
}

function attemptWrongPassword(overrides = {}) {
  return runPasswordAttempt(pool, { ...DEFAULT_ATTEMPT, ...overrides }, () =>
    Promise.reject(new APIError('UNAUTHORIZED')),
  );
}

async function failAttempts(count, getOverrides = (_index) => ({})) {
  for (let index = 0; index < count; index += 1)
    expect(await attemptWrongPassword(getOverrides(index))).toBe('rejected');
}

test('refuses even the correct password after five wrong ones, in any letter case of the email', async () => {
  await failAttempts(5);
  expect(await attemptCorrectPassword({ email: 'AYU@example.test' })).toBe('rate_limited');
});

test('still accepts the account from another address', async () => {
  await failAttempts(5);
  expect(await attemptCorrectPassword({ ipAddress: '192.0.2.2' })).toBe('accepted');
});

test('accepts the account again after 15 minutes', async () => {
  await failAttempts(5);
  await pool.query("UPDATE password_attempts SET attempted_at = attempted_at - interval '15 minutes'");
  expect(await attemptCorrectPassword()).toBe('accepted');
});

test('resets the count after a success', async () => {
  await failAttempts(4);
  await attemptCorrectPassword();
  await failAttempts(4);
  expect(await attemptCorrectPassword()).toBe('accepted');
});

test('limits one address that tries many accounts', async () => {
  await failAttempts(MAX_ATTEMPTS.perAddress, (index) => ({ email: `user${index}@example.test` }));
  expect(await attemptCorrectPassword()).toBe('rate_limited');
});

test('limits many addresses that try one account', async () => {
  await failAttempts(MAX_ATTEMPTS.perAccount, (index) => ({ ipAddress: `198.51.100.${index}` }));
  expect(await attemptCorrectPassword()).toBe('rate_limited');
});

test('checks at most five of many parallel attempts', async () => {
  const outcomes = await Promise.all(Array.from({ length: 30 }, () => attemptWrongPassword()));
  expect(outcomes.filter((outcome) => outcome === 'rejected').length).toBeLessThanOrEqual(5);
});

test('does not report a server failure as a wrong password', async () => {
  const attempt = runPasswordAttempt(pool, DEFAULT_ATTEMPT, () =>
    Promise.reject(new Error('connection lost')),
  );
  await expect(attempt).rejects.toThrow('connection lost');
});

test.each([
  ['deletes', 16, 0],
  ['keeps', 14, 1],
])('the purge %s an attempt that is %i minutes old', async (_name, ageMinutes, expectedRowCount) => {
  await failAttempts(1);
  await pool.query('UPDATE password_attempts SET attempted_at = now() - make_interval(mins => $1)', [
    ageMinutes,
  ]);
  await purgeExpiredData(pool);
  expect((await pool.query('SELECT FROM password_attempts')).rowCount).toBe(expectedRowCount);
});
