import { expect, test } from 'vitest';
import { buildTariff, IMPORT_CONTENT } from '../../../../dev/testing/importFixtures';
import { planVersionSave } from './planVersionSave';
import { getTariffsHash } from './tariffVersions';

const [COAST, EAST] = IMPORT_CONTENT.roads;
const STORED = [buildTariff({ approximate: true }), buildTariff({ toGateId: 'coast-40', amountIdr: 40_000 })];
const CELL = 'coast-0|coast-20|I';
const NEW_VERSION = { originalDate: null, hash: getTariffsHash([]), effectiveFrom: '2026-03-20' };

function planEdits(edits: Record<string, string>, overrides = {}, tariffs = STORED) {
  const submission = {
    road: COAST,
    originalDate: '2024-01-01',
    effectiveFrom: '2024-01-01',
    hash: getTariffsHash(STORED),
    edits,
    ...overrides,
  };
  return planVersionSave(submission, { ...IMPORT_CONTENT, tariffs });
}

test('publishes only the edited cell, which is then no longer approximate', async () => {
  const { changes } = await planEdits({ [CELL]: '21.000' });
  expect(changes).toEqual({ tariffs: { upserts: [buildTariff({ amountIdr: 21_000 })], deletes: [] } });
});

test('marks an amount that starts with ~ as approximate', async () => {
  const { changes } = await planEdits({ [CELL]: '~21000' });
  expect(changes.tariffs.upserts).toMatchObject([{ amountIdr: 21_000, approximate: true }]);
});

test('removes a cleared cell', async () => {
  const { changes } = await planEdits({ [CELL]: '' });
  expect(changes).toEqual({ tariffs: { upserts: [], deletes: ['coast|coast-0|coast-20|2024-01-01|I'] } });
});

test('adds a new version and keeps the earlier one', async () => {
  const { changes } = await planEdits({ [CELL]: '22000' }, NEW_VERSION);
  expect(changes).toMatchObject({ tariffs: { upserts: [{ effectiveFrom: '2026-03-20' }], deletes: [] } });
});

test('moves a whole version to a corrected date', async () => {
  const { changes } = await planEdits({}, { effectiveFrom: '2024-02-01' });
  expect(changes.tariffs.upserts).toEqual(
    STORED.map((tariff) => ({ ...tariff, effectiveFrom: '2024-02-01' })),
  );
  expect(changes.tariffs.deletes).toHaveLength(STORED.length);
});

test("stores a group's new flat fare on the gate that holds its earlier one", async () => {
  const flatTariff = buildTariff({ roadId: 'west', fromGateId: 'west-0', toGateId: 'west-0' });
  const { changes } = await planEdits({ 'west-0|west-0|I': '22000' }, { ...NEW_VERSION, road: EAST }, [
    flatTariff,
  ]);
  expect(changes.tariffs.upserts).toEqual([
    { ...flatTariff, amountIdr: 22_000, effectiveFrom: '2026-03-20' },
  ]);
});

test.each([
  ['changed', [buildTariff(), STORED[1]]],
  ['added to', [...STORED, buildTariff({ class: 'II' })]],
  ['withdrew', []],
])('refuses a save after someone else %s the version', async (_, tariffs) => {
  expect(await planEdits({ [CELL]: '21000' }, {}, tariffs)).toMatchObject({ status: 'changed' });
});

test('refuses a new version on the date of another', async () => {
  expect(await planEdits({ [CELL]: '21000' }, { ...NEW_VERSION, effectiveFrom: '2024-01-01' })).toEqual({
    status: 'date_taken',
  });
});

test('refuses a version with no amount', async () => {
  expect(await planEdits({}, NEW_VERSION)).toEqual({ status: 'empty' });
});

test.each(['21,5', '21', '-21000', '1.000.000.000', '~'])('refuses the amount "%s"', async (text) => {
  expect(await planEdits({ [CELL]: text })).toMatchObject({ status: 'invalid_cells', cells: [{ text }] });
});

test('ignores a cell outside the matrix of the road', async () => {
  const { changes } = await planEdits({ 'west-0|west-0|I': '1000' });
  expect(changes.tariffs.upserts).toEqual([]);
});

test('warns about an amount with an extra zero', async () => {
  expect(await planEdits({ [CELL]: '210000' })).toMatchObject({ warnings: [{ code: 'large_change' }] });
});
