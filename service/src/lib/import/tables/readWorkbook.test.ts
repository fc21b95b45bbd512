import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { listPlannedAmounts, planFiles, toImportFile } from '../../../../../dev/testing/importFixtures';
import { IMPORT_LIMITS } from '../limits';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const DATE_CELL = { value: new Date('2026-03-20'), type: Date, format: 'dd/mm/yyyy' };

function buildRows(amount: number | string) {
  return [['Lampiran'], [], ['Asal', 'Tujuan', 'Berlaku', 'Gol I'], ['Anyer', 'Dadap', DATE_CELL, amount]];
}

function planWorkbook(bytes: Uint8Array) {
  return planFiles([toImportFile('decree.xlsx', bytes)], { road: 'coast', sameBothWays: false });
}

async function editSheet(editXml: (xml: string) => string) {
  const entries = unzipSync(await writeXlsxFile(buildRows(12_500)).toBuffer());
  return zipSync({ ...entries, [SHEET_PATH]: strToU8(editXml(strFromU8(entries[SHEET_PATH]))) });
}

test('reads number and date cells under a title', async () => {
  const plan = await planWorkbook(await writeXlsxFile(buildRows(12_500)).toBuffer());
  expect(plan.changes).toMatchObject([{ after: { amountIdr: 12_500, effectiveFrom: '2026-03-20' } }]);
});

test.each([
  [12.5, 'invalid_amount'],
  [12.125, 'invalid_amount'],
  [132, 'amount_in_thousands'],
])('refuses %d, which an English Excel makes of an Indonesian amount', async (amount, code) => {
  const plan = await planWorkbook(await writeXlsxFile(buildRows(amount)).toBuffer());
  expect(plan.errors).toMatchObject([{ code, line: 4 }]);
});

test('reads the sheet with a table and warns about the other', async () => {
  const sheets = [
    { sheet: 'Sampul', data: [['Keputusan Menteri']] },
    { sheet: 'Tarif', data: buildRows('Rp 12.500') },
  ];
  const plan = await planWorkbook(await writeXlsxFile(sheets).toBuffer());
  expect(listPlannedAmounts(plan)).toEqual(['coast-0>coast-60 I 12500']);
  expect(plan.warnings).toMatchObject([{ code: 'ignored_sheet', sheet: 'Sampul' }]);
});

test('reports a formula error as a bad value', async () => {
  const bytes = await editSheet((xml) =>
    xml.replace(/<c r="D4".*?<\/c>/, '<c r="D4" t="e"><v>#REF!</v></c>'),
  );
  expect((await planWorkbook(bytes)).errors).toMatchObject([
    { code: 'invalid_amount', values: { value: '#REF!' } },
  ]);
});

test.each([
  ['workbook_too_large', (xml: string) => xml + ' '.repeat(IMPORT_LIMITS.maxUnpackedBytes)],
  ['too_many_columns', (xml: string) => xml.replace('r="D4"', 'r="XFD4"')],
  ['too_many_rows', (xml: string) => xml.replace('r="D4"', 'r="D1048576"')],
])('refuses a small file that expands, with %s', async (code, editXml) => {
  expect((await planWorkbook(await editSheet(editXml))).errors).toMatchObject([{ code }]);
});

test('refuses a truncated workbook', async () => {
  const bytes = await writeXlsxFile(buildRows(12_500)).toBuffer();
  const plan = await planWorkbook(bytes.subarray(0, bytes.length / 2));
  expect(plan.errors).toMatchObject([{ code: 'invalid_workbook' }]);
});
