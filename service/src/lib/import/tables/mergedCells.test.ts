import { expect, test } from 'vitest';
import { listPlannedAmounts, planCsv } from '../../../../../dev/testing/importFixtures';

const OPTIONS = { road: 'coast', effectiveFrom: '2026-03-20', sameBothWays: false };
const ONE_ROW = ['asal,tujuan,gol_I', 'Anyer,Dadap,12500'];

test.each(['', '-', '""""', 'sda', 's.d.a.', 'Idem'])(
  'repeats the entry gate for the cell "%s"',
  async (cell) => {
    const plan = await planCsv([...ONE_ROW, `${cell},Cikande,9000`], OPTIONS);
    expect(listPlannedAmounts(plan)).toContain('coast-0>coast-40 I 9000');
  },
);

test('an entry gate on a row of its own heads the rows below it', async () => {
  const plan = await planCsv([...ONE_ROW, 'Cikande,,', ',Dadap,9000'], OPTIONS);
  expect(listPlannedAmounts(plan)).toEqual(['coast-0>coast-60 I 12500', 'coast-40>coast-60 I 9000']);
  expect(plan.warnings).toMatchObject([{ code: 'filled_down' }]);
});

test('a road on a row of its own heads the rows below it', async () => {
  const lines = [
    'ruas,asal,tujuan,gol_I',
    'Lingkar Timur,semua,semua,17000',
    'Pesisir,,,',
    ',Anyer,Dadap,9000',
  ];
  expect(listPlannedAmounts(await planCsv(lines, OPTIONS))).toEqual([
    'east-0>east-0 I 17000',
    'coast-0>coast-60 I 9000',
  ]);
});

test('does not repeat an entry gate across a note in another column', async () => {
  const plan = await planCsv(
    ['no,asal,tujuan,gol_I', '1,Anyer,Cikande,12500', 'Dari Cikande,,,', '2,,Dadap,9000'],
    OPTIONS,
  );
  expect(plan.errors).toMatchObject([{ code: 'not_a_flat_road', line: 4 }]);
});

test("does not repeat another road's entry gate", async () => {
  const plan = await planCsv(
    ['ruas,asal,tujuan,gol_I', 'Lingkar Timur,Elang,Elang,17000', 'Pesisir,,Anyer,9000'],
    OPTIONS,
  );
  expect(plan.errors).toMatchObject([{ code: 'not_a_flat_road', line: 3 }]);
});

test('repeats both gates down a row per class', async () => {
  const plan = await planCsv(['asal,tujuan,golongan,tarif', 'Anyer,Dadap,I,9000', ',,II,12000'], OPTIONS);
  expect(listPlannedAmounts(plan)).toEqual(['coast-0>coast-60 I 9000', 'coast-0>coast-60 II 12000']);
});

test.each([
  ['repeats the date with a merged entry gate', ',Cikande,9000,', '2026-05-15'],
  ['does not repeat the date on a row with its own entry gate', 'Anyer,Cikande,9000,', '2026-03-20'],
])('%s', async (_, line, expectedDate) => {
  const plan = await planCsv(['asal,tujuan,gol_I,tmt', 'Anyer,Dadap,12500,2026-05-15', line], OPTIONS);
  expect(plan.changes[1]).toMatchObject({ after: { effectiveFrom: expectedDate } });
});
