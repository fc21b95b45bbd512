import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { buildTariff, IMPORT_CONTENT } from '../../../dev/testing/importFixtures';
import { runLajur } from '../../../dev/testing/runLajur';
import { createTestDatabase, publishTestChanges } from '../../../dev/testing/testDatabase';
import type { TestDatabase } from '../../../dev/testing/testDatabase';
import { loadRecords } from '../lib/db/content';
import { toUpserts } from '../lib/db/publish';

let database: TestDatabase;
let directory: string;
let filePath: string;

beforeEach(async () => {
  database = await createTestDatabase();
  await publishTestChanges(database.pool, toUpserts({ ...IMPORT_CONTENT, tariffs: [buildTariff()] }));
  directory = await mkdtemp(join(tmpdir(), 'lajur-import-'));
  filePath = join(directory, 'decree.csv');
  await writeFile(filePath, 'Asal;Tujuan;Gol I\nAnyer;Bojnog Barat;Rp 22.000');
});
afterEach(() => Promise.all([database.drop(), rm(directory, { recursive: true })]));

function runImportCommand(...flags: string[]) {
  return runLajur(
    database.url,
    'import',
    filePath,
    '--road',
    'Pesisir',
    '--effective-from',
    '2026-03-20',
    ...flags,
  );
}

test('refuses an unknown name with its line and a suggestion', async () => {
  const { exitCode, stderr } = await runImportCommand();
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/decree\.csv, line 2: unknown gate.*--match "Bojnog Barat=coast-20"/s);
});

test('a dry run shows old beside new and publishes nothing', async () => {
  const { stdout } = await runImportCommand('--match', 'Bojnog Barat=coast-20', '--dry-run');
  expect(stdout).toContain('Anyer → Bojong Barat, from 2026-03-20: I Rp 20.000 -> Rp 22.000');
  expect(await loadRecords(database.pool, 'tariffs')).toEqual([buildTariff()]);
});

test('publishes both directions with --same-both-ways', async () => {
  await runImportCommand('--match', 'Bojnog Barat=coast-20', '--same-both-ways');
  expect(await loadRecords(database.pool, 'tariffs')).toMatchObject([
    { amountIdr: 20_000 },
    { fromGateId: 'coast-0', amountIdr: 22_000 },
    { fromGateId: 'coast-20', amountIdr: 22_000 },
  ]);
});

test('refuses a file past the size limit without reading it', async () => {
  // A sparse file that is too large for Node to read into one buffer.
  await truncate(filePath, 3 * 1024 ** 3);
  expect(await runImportCommand()).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('larger than 20 MB'),
  });
});
