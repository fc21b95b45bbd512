import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { MINIMAL_CONTENT } from '../../../../dev/testing/minimalContent';
import { createTestDatabase, publishTestChanges } from '../../../../dev/testing/testDatabase';
import { listChangeLog } from '../db/changeLog';
import { toUpserts } from '../db/publish';
import { purgeExpiredData } from '../db/retention';
import { createAuth } from './createAuth';
import { addStaff, listStaff, resetStaffPassword, updateStaff } from './staffStore';

const PASSWORD = 'the first password';
const NEW_PASSWORD = 'the second password';

const { pool, drop } = await createTestDatabase();
await publishTestChanges(pool, toUpserts({ operators: MINIMAL_CONTENT.operators }));
const { api } = createAuth(pool, { publicUrl: 'https://lajur.example', authSecret: crypto.randomUUID() });
afterAll(drop);
beforeEach(() => pool.query('TRUNCATE staff, change_log CASCADE'));

function buildStaff(name, overrides = {}) {
  return {
    name,
    email: `${name}@example.test`,
    password: PASSWORD,
    role: 'staff',
    operatorId: null,
    ...overrides,
  };
}

async function createAccount(name, overrides = {}) {
  await addStaff(pool, 'test', buildStaff(name, overrides));
  return (await listStaff(pool)).find((staff) => staff.name === name);
}

/** Returns the session's `Set-Cookie` header. */
async function signIn({ email }, password = PASSWORD) {
  const { headers } = await api.signInEmail({ body: { email, password }, returnHeaders: true });
  return headers.get('set-cookie');
}

function getSession(setCookie) {
  return api.getSession({ headers: new Headers({ cookie: setCookie.split(';')[0] }) });
}

describe('signing in', () => {
  test('works for an added account', async () => {
    const account = await createAccount('ayu');
    expect((await getSession(await signIn(account))).user.id).toBe(account.id);
  });

  test('sets a secure cookie that the public API never receives', async () => {
    const attributes = (await signIn(await createAccount('ayu'))).split('; ');
    expect(attributes).toEqual(expect.arrayContaining(['Path=/admin', 'HttpOnly', 'Secure', 'SameSite=Lax']));
  });

  test('offers no sign-up', async () => {
    await expect(api.signUpEmail({ body: buildStaff('ayu') })).rejects.toThrow('not enabled');
  });
});

test.each([
  ['deletes an expired', '-1 minute', 0],
  ['keeps a valid', '1 minute', 1],
])('the purge %s session', async (_name, remainingTime, expectedRowCount) => {
  await signIn(await createAccount('ayu'));
  await pool.query('UPDATE staff_sessions SET "expiresAt" = now() + $1::interval', [remainingTime]);
  await purgeExpiredData(pool);
  expect((await pool.query('SELECT FROM staff_sessions')).rowCount).toBe(expectedRowCount);
});

describe('addStaff', () => {
  test('refuses an email that has an account', async () => {
    await createAccount('ayu');
    expect(await addStaff(pool, 'test', buildStaff('ayu'))).toBe('email_taken');
  });

  test('is omitted of the log that other staff read', async () => {
    await createAccount('ayu');
    expect(await listChangeLog(pool, { omitsStaff: true, limit: 10 })).toEqual([]);
  });

  test('refuses an unknown operator', async () => {
    expect(await addStaff(pool, 'test', buildStaff('ayu', { operatorId: 'gamma' }))).toBe('unknown_operator');
  });

  test("blocks the removal of the account's operator", async () => {
    await createAccount('ayu', { operatorId: 'beta' });
    await expect(publishTestChanges(pool, { operators: { deletes: ['beta'] } })).rejects.toThrow(
      'used by 1 staff',
    );
  });
});

describe('updateStaff', () => {
  test('ends the sessions of a disabled account', async () => {
    const account = await createAccount('ayu');
    const cookie = await signIn(account);
    await updateStaff(pool, 'test', account.id, { isDisabled: true });
    expect(await getSession(cookie)).toBeNull();
  });

  test('keeps a disabled account from signing in', async () => {
    const account = await createAccount('ayu');
    await updateStaff(pool, 'test', account.id, { isDisabled: true });
    await expect(signIn(account)).rejects.toMatchObject({ statusCode: 401 });
  });

  test.each([{ isDisabled: true }, { role: 'staff' }])(
    'refuses %o for the last administrator',
    async (changes) => {
      const { id } = await createAccount('ayu', { role: 'administrator' });
      expect(await updateStaff(pool, 'test', id, changes)).toBe('last_administrator');
    },
  );

  test('keeps one of two administrators who disable each other at once', async () => {
    const accounts = await Promise.all(
      ['ayu', 'budi'].map((name) => createAccount(name, { role: 'administrator' })),
    );
    const outcomes = await Promise.all(
      accounts.map(({ id }) => updateStaff(pool, 'test', id, { isDisabled: true })),
    );
    expect(outcomes.sort()).toEqual(['last_administrator', 'saved']);
  });
});

describe('resetStaffPassword', () => {
  test('replaces the password', async () => {
    const account = await createAccount('ayu');
    await resetStaffPassword(pool, 'test', account.id, NEW_PASSWORD);
    await expect(signIn(account)).rejects.toMatchObject({ statusCode: 401 });
    expect(await signIn(account, NEW_PASSWORD)).toContain('session_token');
  });

  test('ends the sessions', async () => {
    const account = await createAccount('ayu');
    const cookie = await signIn(account);
    await resetStaffPassword(pool, 'test', account.id, NEW_PASSWORD);
    expect(await getSession(cookie)).toBeNull();
  });

  test('logs the actor and no password', async () => {
    await resetStaffPassword(pool, 'budi@example.test', (await createAccount('ayu')).id, NEW_PASSWORD);
    const entries = await listChangeLog(pool, { limit: 10 });
    expect(entries.map(({ actor }) => actor)).toEqual(['budi@example.test', 'test']);
    expect(JSON.stringify(entries)).not.toContain('password');
  });
});
