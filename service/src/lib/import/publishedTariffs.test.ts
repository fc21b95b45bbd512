import { formatRupiah } from '@lajur/core/formats';
import type { Content } from '@lajur/core/schemas';
import Papa from 'papaparse';
import { beforeAll, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { planFiles, toImportFile } from '../../../../dev/testing/importFixtures';
import { describeWithPublicData, readPublicCsv, readPublicFile } from '../../../../dev/testing/publicData';
import { loadStarterContent } from '../../../../dev/testing/starterContent';
import { toChangedContent } from './draft';

const JAVA_TABLE = 'tariffs-java-2025.csv';

function readRoadRows(roadName: string) {
  return readPublicCsv(JAVA_TABLE).filter((row) => row.ruas === roadName);
}

function buildCipaliSheet(formatAmount: (amount: number) => string | number) {
  return [
    ['TARIF TOL CIKAMPEK – PALIMANAN'],
    [],
    ['RUAS', 'TANGGAL SK', 'ASAL', 'TUJUAN', 'GOL. I', 'GOL. II & III', 'GOL. IV & V'],
    ...readRoadRows('Cikampek-Palimanan').map((row) => [
      row.ruas,
      '15/10/2024',
      row.asal,
      row.tujuan,
      ...[row.gol_I, row.gol_II_III, row.gol_IV_V].map(Number).map(formatAmount),
    ]),
  ];
}

describeWithPublicData("importing the regulator's Java tariffs", () => {
  let content: Content;
  beforeAll(async () => {
    content = await loadStarterContent();
  });

  function planFirstImport(name: string, fileContent: string | Uint8Array) {
    return planFiles([toImportFile(name, fileContent)], {}, { ...content, tariffs: [] });
  }

  test('the whole table differs from the starter content only on Semarang–Solo', async () => {
    const plan = await planFiles([readPublicFile(JAVA_TABLE)], {}, content);
    expect([...plan.errors, ...plan.unknownNames]).toEqual([]);
    expect(new Set(toChangedContent(plan.changes).tariffs.map(({ roadId }) => roadId))).toEqual(
      new Set(['semsol']),
    );
  });

  test('the scrambled Semarang–Solo rows get warnings, even with no earlier tariff', async () => {
    const plan = await planFirstImport('semarang-solo.csv', Papa.unparse(readRoadRows('Semarang-Solo')));
    expect(plan.warnings.map(({ code }) => code)).toEqual(
      expect.arrayContaining(['longer_costs_less', 'directions_differ']),
    );
  });

  test('the Cipali rows are all plausible', async () => {
    const plan = await planFirstImport('cipali.csv', Papa.unparse(readRoadRows('Cikampek-Palimanan')));
    expect(plan.warnings.map(({ code }) => code)).toEqual(['decree_date_used']);
  });

  test.each([
    ['excel.csv', async () => `\ufeff${Papa.unparse(buildCipaliSheet(formatRupiah), { delimiter: ';' })}`],
    ['excel.xlsx', () => writeXlsxFile(buildCipaliSheet(Number)).toBuffer()],
  ])('the Cipali rows saved as %s in Indonesia equal the clean rows', async (name, buildFile) => {
    const clean = await planFirstImport('clean.csv', Papa.unparse(readRoadRows('Cikampek-Palimanan')));
    const saved = await planFirstImport(name, await buildFile());
    expect(clean.changes).toHaveLength(70 * 5);
    expect(toChangedContent(saved.changes)).toEqual(toChangedContent(clean.changes));
  });
});
