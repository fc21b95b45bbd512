import { afterAll, expect, test } from 'vitest';
import { runLajur } from '../../../dev/testing/runLajur';
import { createTestDatabase } from '../../../dev/testing/testDatabase';

const database = await createTestDatabase({ migrationCount: 0 });
afterAll(database.drop);

test('migrate applies each migration once', async () => {
  expect(await runLajur(database.url, 'migrate')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('001_content'),
  });
  expect(await runLajur(database.url, 'migrate')).toMatchObject({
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
  expect(await runLajur(databaseUrl, 'migrate')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(expectedOutput),
  });
});
