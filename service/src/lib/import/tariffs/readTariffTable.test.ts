import { describe, expect, test } from 'vitest';
import { buildTariff, listPlannedAmounts, planCsv } from '../../../../../dev/testing/importFixtures';

const OPTIONS = { road: 'coast', effectiveFrom: '2026-03-20', sameBothWays: false };
const ONE_ROW = ['asal,tujuan,gol_I', 'Anyer,Dadap,12500'];

describe('amounts', () => {
  test.each([
    ['a column per class', ['asal,tujuan,Gol II,Gol III', 'Anyer,Dadap,9000,9000']],
    ['merged classes', ['asal,tujuan,gol_II_III', 'Anyer,Dadap,9000']],
    [
      'a row per class',
      ['asal,tujuan,golongan,Tarif (Rp)', 'Anyer,Dadap,II,9000', 'Anyer,Dadap,Gol. 3,9000'],
    ],
  ])('reads %s', async (_, lines) => {
    expect(listPlannedAmounts(await planCsv(lines, OPTIONS))).toEqual([
      'coast-0>coast-60 II 9000',
      'coast-0>coast-60 III 9000',
    ]);
  });

  test('keeps Rp 0 and omits an empty class', async () => {
    const plan = await planCsv(['asal,tujuan,gol_I,gol_II', 'Anyer,Dadap,0,'], OPTIONS);
    expect(listPlannedAmounts(plan)).toEqual(['coast-0>coast-60 I 0']);
  });

  test('refuses two amounts for one pair, once for the row', async () => {
    const plan = await planCsv(['asal,tujuan,gol_II_III', 'Anyer,Dadap,9000', 'Anyer,Dadap,9500'], OPTIONS);
    expect(plan.errors).toMatchObject([{ code: 'conflicting_row', line: 3, values: { otherLine: 2 } }]);
  });
});

describe('road and date', () => {
  test.each([
    ['road', 'road_required'],
    ['effectiveFrom', 'effective_date_required'],
  ])('asks once for the %s that neither the file nor the options give', async (option, code) => {
    const plan = await planCsv([...ONE_ROW, 'Dadap,Anyer,12500'], { ...OPTIONS, [option]: undefined });
    expect(plan.errors).toMatchObject([{ code }]);
  });

  test.each([
    ['berlaku', '2026-03-20', '2024-10-15', ['own_date_used']],
    ['tanggal_sk', '2026-03-20', '2026-03-20', []],
    ['tanggal_sk', undefined, '2024-10-15', ['decree_date_used']],
  ])(
    'with a %s column and the option %s, the date is %s',
    async (heading, effectiveFrom, expected, codes) => {
      const plan = await planCsv([`asal,tujuan,gol_I,${heading}`, 'Anyer,Dadap,12500,15 Oktober 2024'], {
        ...OPTIONS,
        effectiveFrom,
      });
      expect(plan.changes).toMatchObject([{ after: { effectiveFrom: expected } }]);
      expect(plan.warnings.map(({ code }) => code)).toEqual(codes);
    },
  );
});

describe('directions', () => {
  test('warns about a missing direction and does not fill it', async () => {
    const plan = await planCsv(ONE_ROW, { ...OPTIONS, sameBothWays: undefined });
    expect(listPlannedAmounts(plan)).toEqual(['coast-0>coast-60 I 12500']);
    expect(plan.warnings).toMatchObject([{ code: 'one_direction', values: { count: 1 } }]);
  });

  test('same both ways fills the opposite direction', async () => {
    const plan = await planCsv(ONE_ROW, { ...OPTIONS, sameBothWays: true });
    expect(listPlannedAmounts(plan)).toEqual(['coast-0>coast-60 I 12500', 'coast-60>coast-0 I 12500']);
  });

  test('same both ways keeps a direction that the file lists', async () => {
    const plan = await planCsv([...ONE_ROW, 'Dadap,Anyer,13000'], { ...OPTIONS, sameBothWays: true });
    expect(listPlannedAmounts(plan)).toEqual(['coast-0>coast-60 I 12500', 'coast-60>coast-0 I 13000']);
  });
});

describe('flat fares', () => {
  test.each(['any,any', 'Semua,Semua', ',', 'Ujung Utara,Ujung Selatan'])(
    'reads the gates "%s" as the flat fare',
    async (gates) => {
      const plan = await planCsv(['ruas,asal,tujuan,gol_I', `Lingkar Timur,${gates},17000`], OPTIONS);
      expect(listPlannedAmounts(plan)).toEqual(['east-0>east-0 I 17000']);
    },
  );

  test("replaces the group's fare of that date on whichever road holds it", async () => {
    const stored = buildTariff({
      roadId: 'west',
      fromGateId: 'west-0',
      toGateId: 'west-0',
      effectiveFrom: '2026-03-20',
    });
    const plan = await planCsv(['ruas,asal,tujuan,gol_I', 'east,east-0,east-0,17000'], OPTIONS, {
      tariffs: [stored],
    });
    expect(plan.changes).toMatchObject([{ before: stored, after: { ...stored, amountIdr: 17_000 } }]);
  });

  test('refuses a row without gates on a road that charges by distance', async () => {
    const plan = await planCsv(['asal,tujuan,gol_I', 'semua,semua,17000'], OPTIONS);
    expect(plan.errors).toMatchObject([{ code: 'not_a_flat_road' }]);
  });
});

test("refuses a row that prices another road's gates", async () => {
  const plan = await planCsv(['asal,tujuan,gol_I', 'west-0,west-0,17000'], OPTIONS);
  expect(plan.errors).toMatchObject([{ code: 'gates_off_road' }]);
});
