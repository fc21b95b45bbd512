import { expect, test } from 'vitest';
import { buildTariff, planCsv } from '../../../../../dev/testing/importFixtures';

const LINES = ['asal,tujuan,gol_I', 'Anyer,Bojong Barat,22000'];
const tariffs = [buildTariff(), buildTariff({ toGateId: 'coast-40', amountIdr: 40_000 })];

test('counts the pairs that a new version omits', async () => {
  const plan = await planCsv(
    LINES,
    { road: 'coast', effectiveFrom: '2026-03-20', sameBothWays: false },
    { tariffs },
  );
  expect(plan.warnings).toMatchObject([{ code: 'pairs_omitted', values: { count: 1 } }]);
});

test('does not warn about a correction to a stored version', async () => {
  const plan = await planCsv(
    LINES,
    { road: 'coast', effectiveFrom: '2024-01-01', sameBothWays: false },
    { tariffs },
  );
  expect(plan.warnings).toEqual([]);
});
