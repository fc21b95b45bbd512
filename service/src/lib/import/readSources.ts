/** Decodes an import's files into tables and JSON documents. */
import { extname } from 'node:path';
import { findSizeProblem, FORMATS_BY_EXTENSION, IMPORT_LIMITS } from './limits';
import type { FileSize } from './limits';
import { FileError } from './problemLog';
import type { ProblemLog } from './problemLog';
import { findHeader } from './tables/header';
import { readCsvRows } from './tables/readCsv';
import { readWorkbookSheets } from './tables/readWorkbook';
import type { Sheet } from './tables/readWorkbook';
import { buildTable } from './tables/table';
import type { Table } from './tables/table';
import type { ImportFile } from './types';

export interface JsonSource {
  file: string;
  document: unknown;
}

interface Sources {
  tables: Table[];
  jsonSources: JsonSource[];
}

export function checkFileSizes(files: readonly FileSize[]): void {
  const problem = findSizeProblem(files);
  if (problem) throw new FileError(problem, problem.code, problem.values);
}

function decodeText({ name: file, bytes }: ImportFile): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileError({ file }, 'not_utf8');
  }
}

function parseJson(file: string, text: string): JsonSource {
  try {
    return { file, document: JSON.parse(text) };
  } catch (error) {
    throw new FileError({ file }, 'invalid_json', { detail: (error as SyntaxError).message });
  }
}

function buildTables(file: string, sheets: Sheet[], log: ProblemLog): Table[] {
  const headers = sheets.map(({ rows }) => findHeader(rows));
  if (!headers.some(Boolean)) throw new FileError({ file }, 'unknown_headings');
  return sheets.flatMap(({ name, rows }, index) => {
    const source = sheets.length > 1 ? { file, sheet: name } : { file };
    const header = headers[index];
    if (!header && rows.length) log.addWarning(source, 'ignored_sheet');
    return header ? buildTable(source, rows, header, log) : [];
  });
}

async function readSource(file: ImportFile, sources: Sources, log: ProblemLog): Promise<void> {
  const { name } = file;
  const format = FORMATS_BY_EXTENSION[extname(name).toLowerCase()];
  if (!format) throw new FileError({ file: name }, 'unsupported_file');
  if (format === 'json') {
    sources.jsonSources.push(parseJson(name, decodeText(file)));
    return;
  }
  const sheets =
    format === 'xlsx' ? await readWorkbookSheets(file) : [{ rows: readCsvRows(name, decodeText(file)) }];
  const tables = [...sources.tables, ...buildTables(name, sheets, log)];
  if (tables.reduce((rowCount, { rows }) => rowCount + rows.length, 0) > IMPORT_LIMITS.maxRowCount) {
    throw new FileError({ file: name }, 'too_many_rows', { limit: IMPORT_LIMITS.maxRowCount });
  }
  sources.tables = tables;
}

/** Returns null if any file is unreadable: the others would then only show follow-on errors. */
export async function readSources(files: readonly ImportFile[], log: ProblemLog): Promise<Sources | null> {
  const sources: Sources = { tables: [], jsonSources: [] };
  try {
    checkFileSizes(files.map(({ name, bytes }) => ({ name, size: bytes.length })));
    for (const file of files) await readSource(file, sources, log);
    return sources;
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    log.addError(error.problem, error.problem.code, error.problem.values);
    return null;
  }
}
