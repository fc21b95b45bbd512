import { execFile } from 'node:child_process';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createTestDatabase } from '../../../dev/testing/testDatabase';

const database = await createTestDatabase({ migrationCount: 0 });
afterAll(database.drop);

function runMigrate(databaseUrl) {
  const nodeArguments = ['--import', 'tsx', path.join(import.meta.dirname, 'main.ts'), 'migrate'];
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArguments, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('migrate applies each migration once', async () => {
  expect(await runMigrate(database.url)).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('001_content'),
  });
  expect(await runMigrate(database.url)).toMatchObject({
    exitCode: 0,
    stdout: 'The database is up to date.\n',
  });
});

test.each([
  ['no DATABASE_URL', '', /^DATABASE_URL is required.*\n$/],
  [
    'a missing database',
    database.url.replace('lajur_test', 'lajur_missing'),
    /^Cannot connect .*lajur_missing.*\n$/,
  ],
])('%s is refused in one line with exit code 1', async (_name, databaseUrl, expectedOutput) => {
  expect(await runMigrate(databaseUrl)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(expectedOutput),
  });
});
