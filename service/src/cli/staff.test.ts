import { verifyPassword } from 'better-auth/crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { runLajur, runLajurWithInput } from '../../../dev/testing/runLajur';
import { createTestDatabase } from '../../../dev/testing/testDatabase';
import { addStaff } from '../lib/auth/staffStore';

const EMAIL = 'ayu@example.test';
const PASSWORD = 'a long enough password';

const { url, pool, drop } = await createTestDatabase();
afterAll(drop);
beforeEach(() => pool.query('TRUNCATE staff CASCADE'));

test('adds and lists the first administrator', async () => {
  await runLajurWithInput(url, PASSWORD, [
    'staff',
    'add',
    'Ayu@Example.test',
    '--administrator',
    '--name',
    'Ayu',
  ]);
  const { stdout } = await runLajur(url, 'staff', 'list');
  expect(stdout).toBe(`${EMAIL}\tadministrator\tnational\tactive\tAyu\n`);
});

test('resets a password from standard input, without its line ending', async () => {
  await addStaff(pool, 'test', {
    name: 'Ayu',
    email: EMAIL,
    password: 'the old password',
    role: 'staff',
    operatorId: null,
  });
  await runLajurWithInput(url, `${PASSWORD}\r\n`, ['staff', 'reset-password', EMAIL]);
  const { rows } = await pool.query('SELECT password FROM staff_accounts');
  expect(await verifyPassword({ hash: rows[0].password, password: PASSWORD })).toBe(true);
});

test.each([
  ['no access option', PASSWORD, ['add', EMAIL], 'Choose the access'],
  ['a short password', 'short', ['add', EMAIL, '--national'], '12 to 128 characters'],
  ['an unknown operator', PASSWORD, ['add', EMAIL, '--operator', 'gamma'], 'No operator has the id "gamma"'],
  ['an unknown account', PASSWORD, ['reset-password', EMAIL], 'has no account'],
])('refuses %s', async (_name, input, commandArguments, expectedMessage) => {
  const result = await runLajurWithInput(url, input, ['staff', ...commandArguments]);
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
});
