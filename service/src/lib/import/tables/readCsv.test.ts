import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  listPlannedAmounts,
  planCsv,
  planFiles,
  toImportFile,
} from '../../../../../dev/testing/importFixtures';
import { IMPORT_LIMITS } from '../limits';

const OPTIONS = { road: 'coast', effectiveFrom: '2026-03-20', sameBothWays: false };

describe('layouts', () => {
  test.each([
    ['English headings', ['From,To,Class I', 'Anyer,Dadap,12500']],
    ['upper case and semicolons', ['ASAL;TUJUAN;GOL. I', 'ANYER;DADAP;Rp 12.500,00']],
    ['tabs', ['asal\ttujuan\tgol_I', 'Anyer\tDadap\t12.500']],
    ['a byte-order mark and CRLF', ['\ufeffasal,tujuan,gol_I\r', 'Anyer,Dadap,"12,500"\r', '']],
    ['title rows', ['sep=;', 'Tarif tol, lampiran, 2026;;', ';;', 'Asal;Tujuan;Gol I', 'Anyer;Dadap;12.500']],
    [
      'headings in two rows',
      ['No,Asal,Tujuan,Besarnya Tarif (Rp),', ',,,Gol I,Gol II', '1,Anyer,Dadap,12500,-'],
    ],
    ['column numbers', ['No,Asal,Tujuan,Gol I', '(1),(2),(3),(4)', '1,Anyer,Dadap,12500']],
    ['a row of units', ['Asal,Tujuan,Gol I,Gol II', ',,(Rp),(Rp)', 'Anyer,Dadap,12500,']],
    ['repeated headings', ['Asal,Tujuan,Gol I', 'Anyer,Dadap,12500', 'Asal,Tujuan,Gol I']],
  ])('reads a table with %s', async (_, lines) => {
    const plan = await planCsv(lines, OPTIONS);
    expect([...plan.errors, ...plan.warnings, ...plan.unknownNames]).toEqual([]);
    expect(listPlannedAmounts(plan)).toEqual(['coast-0>coast-60 I 12500']);
  });

  test('warns about a footnote that it skips', async () => {
    const plan = await planCsv(['Asal,Tujuan,Gol I', 'Anyer,Dadap,12500', 'Sumber: BPJT'], OPTIONS);
    expect(plan.warnings).toMatchObject([{ code: 'ignored_note', line: 3 }]);
  });

  test('warns about a column that it does not read', async () => {
    const plan = await planCsv(['Asal,Tujuan,Gol I,Gol VI', 'Anyer,Dadap,12500,5000'], OPTIONS);
    expect(plan.warnings).toMatchObject([{ code: 'ignored_columns', values: { columns: 'Gol VI' } }]);
  });
});

describe('errors', () => {
  test.each([
    ['invalid_quotes', 2, ['Asal,Tujuan,Gol I', '"Anyer,Dadap,12500']],
    ['extra_cells', 2, ['Asal,Tujuan,Gol I', 'Anyer,Dadap,12,500']],
    ['duplicate_column', 1, ['Asal,Tujuan,Gol II,Gol II-III', 'Anyer,Dadap,12500,13000']],
    ['missing_column', 1, ['Asal,Tujuan', 'Anyer,Dadap']],
    ['ambiguous_kind', 1, ['id,name', 'alpha,Alpha']],
    ['invalid_amount', 5, ['Asal,Tujuan,Gol I,Catatan', 'Anyer,Dadap,12500,"a', 'b"', '', 'Dadap,Anyer,x,']],
  ])('reports %s at line %d', async (code, line, lines) => {
    expect((await planCsv(lines, OPTIONS)).errors).toMatchObject([{ file: 'table.csv', line, code }]);
  });

  test.each([
    ['unknown_headings', toImportFile('empty.csv', '')],
    ['not_utf8', toImportFile('legacy.csv', new Uint8Array([0x41, 0x96, 0x42]))],
    [
      'cell_too_long',
      toImportFile('wide.csv', `asal,tujuan\na,${'b'.repeat(IMPORT_LIMITS.maxCellLength + 1)}`),
    ],
    ['unsupported_file', toImportFile('decree.pdf', '%PDF')],
    ['invalid_json', toImportFile('lines.geojson', '{"type":')],
    ['too_large', toImportFile('large.csv', new Uint8Array(IMPORT_LIMITS.maxTotalBytes + 1))],
    [
      'too_many_rows',
      toImportFile('long.csv', `asal,tujuan\n${'a,b\n'.repeat(IMPORT_LIMITS.maxRowCount + 1)}`),
    ],
  ])('refuses a file with %s', async (code, file) => {
    expect((await planFiles([file])).errors).toMatchObject([{ file: file.name, code }]);
  });

  test('counts the errors past the limit', async () => {
    const rows = Array(IMPORT_LIMITS.maxProblemCount + 7).fill('Anyer,Dadap,x');
    expect((await planCsv(['Asal,Tujuan,Gol I', ...rows], OPTIONS)).omittedProblemCount).toBe(7);
  });

  test('locates every error inside the file, whatever the rows hold', async () => {
    const headings = fc.constantFrom(
      'ruas,asal,tujuan,berlaku,gol_I',
      'id,road_id,name,km,system,links',
      'road,segment,time,condition',
    );
    const cell = fc.oneof(
      fc.string({ maxLength: 6 }),
      fc.constantFrom('coast', 'Anyer', '2026-01-01', '5000', '__proto__'),
    );
    const rows = fc.array(fc.array(cell, { maxLength: 7 }).map(String), { maxLength: 5 });
    await fc.assert(
      fc.asyncProperty(headings, rows, async (heading, lines) => {
        const { errors } = await planCsv([heading, ...lines]);
        return errors.every(({ line = 0 }) => line >= 1 && line <= lines.length + 1);
      }),
    );
  });
});
