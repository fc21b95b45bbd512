import { afterEach, beforeEach, expect, test } from 'vitest';
import { buildTariff, IMPORT_CONTENT, toImportFile } from '../../../../dev/testing/importFixtures';
import { createTestDatabase, publishTestChanges } from '../../../../dev/testing/testDatabase';
import type { TestDatabase } from '../../../../dev/testing/testDatabase';
import { loadContent, loadRecords, loadRevisions } from '../db/content';
import { publishContent, toUpserts } from '../db/publish';
import { getPlanFingerprint, runImport } from './runImport';
import type { ImportRequest } from './runImport';

const DECREE = 'ruas,asal,tujuan,berlaku,gol_I\ncoast,Anyer,Bojong Barat,2026-03-20,22000';

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
  await publishTestChanges(database.pool, toUpserts(IMPORT_CONTENT));
});
afterEach(() => database.drop());

function importTexts(texts: string[], request: Partial<ImportRequest> = {}) {
  const files = texts.map((text, index) => toImportFile(`${index}.csv`, text));
  return runImport((planChanges) => publishContent(database.pool, { actor: 'test' }, planChanges), {
    files,
    options: {},
    ...request,
  });
}

test('one bad row keeps every file from being published', async () => {
  const contentBefore = await loadContent(database.pool);
  await importTexts(['id,system\ncoast-0,open', `${DECREE}\ncoast,Anyer,Dadap,2026-03-20,x`]);
  expect(await loadContent(database.pool)).toEqual(contentBefore);
});

test('importing a file twice publishes nothing the second time', async () => {
  await importTexts([DECREE]);
  const revisions = await loadRevisions(database.pool);
  expect((await importTexts([DECREE])).plan.changes).toEqual([]);
  expect(await loadRevisions(database.pool)).toEqual(revisions);
});

test('a name that was chosen once needs no choice the next time', async () => {
  const misspelt = DECREE.replace('Bojong', 'Bojnog');
  await importTexts([misspelt], { options: { nameChoices: [{ name: 'Bojnog Barat', id: 'coast-20' }] } });
  expect(await importTexts([misspelt])).toMatchObject({ isAccepted: true, plan: { changes: [] } });
});

test('does not publish over a change that was made after the preview', async () => {
  const fingerprint = getPlanFingerprint((await importTexts([DECREE], { isApproved: () => false })).plan);
  const tariffs = [buildTariff({ effectiveFrom: '2026-03-20', amountIdr: 23_000 })];
  await publishTestChanges(database.pool, toUpserts({ tariffs }));
  await importTexts([DECREE], { isApproved: (plan) => getPlanFingerprint(plan) === fingerprint });
  expect(await loadRecords(database.pool, 'tariffs')).toEqual(tariffs);
});

test('names the line of a value that the store refuses', async () => {
  const { plan } = await importTexts(['id,city\ncoast-0,a\0b']);
  expect(plan.errors).toMatchObject([{ file: '0.csv', line: 2, values: { column: 'city' } }]);
});
