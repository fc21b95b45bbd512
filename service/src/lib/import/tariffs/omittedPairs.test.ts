import { expect, test } from 'vitest';
import { buildTariff, listPlannedAmounts, planCsv } from '../../../../../dev/testing/importFixtures';

const EFFECTIVE_FROM = '2026-03-20';
const OMITTED = buildTariff({ fromGateId: 'coast-20', toGateId: 'coast-60', amountIdr: 30_000 });
const STORED = [
  buildTariff(),
  buildTariff({ toGateId: 'coast-40', amountIdr: 30_000 }),
  buildTariff({ toGateId: 'coast-60', amountIdr: 30_000 }),
  OMITTED,
];

function planDecree({ amounts = [33_000, 33_000], options = { fillOmitted: true }, tariffs = [] } = {}) {
  return planCsv(
    [
      'asal,tujuan,gol_I',
      'Anyer,Bojong Barat,22000',
      `Anyer,Cikande,${amounts[0]}`,
      `Anyer,Dadap,${amounts[1]}`,
    ],
    { road: 'coast', effectiveFrom: EFFECTIVE_FROM, sameBothWays: false, ...options },
    { tariffs: [...STORED, ...tariffs] },
  );
}

function listDerivedAmounts(plan) {
  return listPlannedAmounts({ ...plan, changes: plan.changes.filter(({ after }) => after.approximate) });
}

test('an omitted pair follows the listed pairs of its fare, as an approximate amount', async () => {
  expect(listDerivedAmounts(await planDecree())).toEqual(['coast-20>coast-60 I 33000']);
});

test.each([
  ['the listed pairs of its fare diverge', { amounts: [33_000, 35_000] }],
  ['the listed pairs of its fare do not change', { amounts: [30_000, 30_000] }],
  ['it differs from them in another class', { tariffs: [{ ...OMITTED, class: 'II' }] }],
  ['it has a published amount of that date', { tariffs: [{ ...OMITTED, effectiveFrom: EFFECTIVE_FROM }] }],
  ['fillOmitted is false', { options: { fillOmitted: false } }],
  ['fillOmitted is unset', { options: {} }],
])('an omitted pair is unchanged when %s', async (_, input) => {
  expect(listDerivedAmounts(await planDecree(input))).toEqual([]);
});

test('a corrected decree replaces the amounts that were derived from it', async () => {
  const derived = { ...OMITTED, effectiveFrom: EFFECTIVE_FROM, amountIdr: 38_000, approximate: true };
  expect(listDerivedAmounts(await planDecree({ tariffs: [derived] }))).toEqual(['coast-20>coast-60 I 33000']);
});

test('counts the pairs that could follow while fillOmitted is unset', async () => {
  const { warnings } = await planDecree({ options: {} });
  expect(warnings[0]).toMatchObject({ code: 'equal_pairs_omitted', values: { count: 1 } });
});
