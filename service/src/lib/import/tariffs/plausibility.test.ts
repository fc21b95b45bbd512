import { expect, test } from 'vitest';
import { buildTariff, planCsv } from '../../../../../dev/testing/importFixtures';
import { formatProblem } from '../problemMessages';

async function listWarnings(rows: string[], tariffs = [buildTariff()]) {
  const options = { road: 'coast', effectiveFrom: '2026-03-20', sameBothWays: false };
  const plan = await planCsv(['asal,tujuan,gol_I,gol_II', ...rows], options, { tariffs });
  return plan.warnings
    .filter(({ code }) => code !== 'pairs_omitted')
    .map((warning) => formatProblem(warning, 'en'));
}

test('accepts a rise of exactly 50%', async () => {
  expect(await listWarnings(['Anyer,Bojong Barat,30000'])).toEqual([]);
});

test('warns about a rise of over 50%', async () => {
  expect(await listWarnings(['Anyer,Bojong Barat,30500'])).toEqual([
    'Anyer → Bojong Barat changes by more than 50%, from Rp 20.000 to Rp 30.500, in class I.',
  ]);
});

test('warns about a longer trip that costs less than a stored shorter one', async () => {
  expect(await listWarnings(['Anyer,Dadap,19000'])).toEqual([
    'Anyer → Dadap (Rp 19.000) is longer than Anyer → Bojong Barat (Rp 20.000) but costs less, in class I.',
  ]);
});

test('does not compare with a version that starts later', async () => {
  expect(await listWarnings(['Anyer,Dadap,19000'], [buildTariff({ effectiveFrom: '2028-01-01' })])).toEqual(
    [],
  );
});

test('warns about directions that differ widely', async () => {
  expect(await listWarnings(['Bojong Barat,Anyer,9000'])).toEqual([
    'Bojong Barat → Anyer costs Rp 9.000 but the opposite direction costs Rp 20.000, in class I.',
  ]);
});

test('warns about a heavier class that costs less', async () => {
  expect(await listWarnings(['Cikande,Dadap,20000,3000'])).toEqual([
    'Cikande → Dadap costs less in class II (Rp 3.000) than in class I (Rp 20.000).',
  ]);
});

test('warns about a class that keeps its earlier amount', async () => {
  expect(await listWarnings(['Anyer,Bojong Barat,,30000'])).toEqual([
    'Anyer → Bojong Barat has no new amount for class I, so the earlier amount still applies there.',
  ]);
});
