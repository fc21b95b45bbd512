import type { Tariff } from '@lajur/core/schemas';
import { expect, test } from 'vitest';
import { buildTariff, IMPORT_CONTENT } from '../../../../dev/testing/importFixtures';
import { listTariffStatuses } from './tariffStatus';
import { listVersions } from './tariffVersions';

const [COAST, EAST] = IMPORT_CONTENT.roads;
const NOW_MS = Date.parse('2026-06-01T05:00:00Z');

async function getStatus(tariffs: Tariff[], road = COAST) {
  const [status] = await listTariffStatuses({ ...IMPORT_CONTENT, tariffs }, [road], NOW_MS);
  return status;
}

test('counts each direction of each pair that has no fare', async () => {
  expect((await getStatus([buildTariff()])).unpricedPairCount).toBe(4 * 3 - 1);
});

test('does not count a future tariff as a fare', async () => {
  expect(await getStatus([buildTariff({ effectiveFrom: '2026-06-02' })])).toMatchObject({
    unpricedPairCount: 4 * 3,
    nextDate: '2026-06-02',
  });
});

test('counts an approximate pair once for all its classes', async () => {
  const tariffs = [buildTariff({ approximate: true }), buildTariff({ class: 'II', approximate: true })];
  expect((await getStatus(tariffs)).approximatePairCount).toBe(1);
});

test('ignores a version that has been replaced', async () => {
  const tariffs = [buildTariff({ approximate: true }), buildTariff({ effectiveFrom: '2026-01-01' })];
  expect(await getStatus(tariffs)).toMatchObject({ approximatePairCount: 0, outdatedDate: undefined });
});

test.each([
  ['2024-06-01', undefined],
  ['2024-05-31', '2024-05-31'],
])('a tariff of %s gives the outdated date %s', async (effectiveFrom, expected) => {
  expect((await getStatus([buildTariff({ effectiveFrom })])).outdatedDate).toBe(expected);
});

test("a road shows its fare group's tariff", async () => {
  const tariffs = [buildTariff({ roadId: 'west', fromGateId: 'west-0', toGateId: 'west-0' })];
  expect((await getStatus(tariffs, EAST)).currentDate).toBe('2024-01-01');
});

test('labels versions by how much of them is in force', () => {
  const tariffs = [
    ...['2022-01-01', '2024-01-01', '2026-01-01', '2028-01-01'].map((effectiveFrom) =>
      buildTariff({ effectiveFrom }),
    ),
    buildTariff({ class: 'II', effectiveFrom: '2024-01-01' }),
  ];
  expect(listVersions(COAST, tariffs, NOW_MS).map(({ status }) => status)).toEqual([
    'future',
    'current',
    'partial',
    'past',
  ]);
});
