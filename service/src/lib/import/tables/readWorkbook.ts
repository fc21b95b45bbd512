/** Reads the sheets of an .xlsx workbook into rows of text. */
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import type { CellValue } from 'read-excel-file/node';
import { IMPORT_LIMITS, MEGABYTE } from '../limits';
import { FileError } from '../problemLog';
import type { ImportFile } from '../types';
import type { Row } from './header';

/** Deflate expands about 1000 times at most, so one chunk overshoots the limit by 8 MB at most. */
const CHUNK_BYTES = 8 * 1024;

export interface Sheet {
  name?: string;
  rows: Row[];
}

/** Counts the bytes as they are inflated, because the sizes that an archive declares can be false. */
function unpackXmlEntries({ name: file, bytes }: ImportFile): Record<string, Buffer> {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let unpackedBytes = 0;
  const unzip = new Unzip((entry) => {
    if (!/\.(?:xml|rels)$/.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    chunksByPath.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunks.push(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
    if (unpackedBytes > IMPORT_LIMITS.maxUnpackedBytes) {
      throw new FileError({ file }, 'workbook_too_large', {
        limitMb: IMPORT_LIMITS.maxUnpackedBytes / MEGABYTE,
      });
    }
  }
  return Object.fromEntries(
    [...chunksByPath].map(([path, chunks]) => [
      path,
      Buffer.from(exposeErrorCells(Buffer.concat(chunks).toString())),
    ]),
  );
}

function toColumnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
}

/** The reader allocates every cell up to the farthest one, so one cell at XFD1048576 would exhaust memory. */
function checkDimensions(file: string, entries: Buffer[]): void {
  const { maxColumnCount, maxRowCount } = IMPORT_LIMITS;
  let rowCount = 0;
  for (const entry of entries) {
    let lastRow = 0;
    for (const [, address = ''] of entry
      .toString()
      .matchAll(/<(?:\w+:)?(?:c|row)\b[^<>]*\sr\s*=\s*["']([^"']*)/g)) {
      const [, letters = '', row] = /^([A-Z]*)(\d+)$/.exec(address) ?? [];
      if (!row) throw new FileError({ file }, 'invalid_workbook');
      if (toColumnNumber(letters) > maxColumnCount) {
        throw new FileError({ file }, 'too_many_columns', { limit: maxColumnCount });
      }
      lastRow = Math.max(lastRow, Number(row));
    }
    rowCount += lastRow;
  }
  if (rowCount > maxRowCount) throw new FileError({ file }, 'too_many_rows', { limit: maxRowCount });
}

/** The reader returns an error cell (`#DIV/0!`) as empty. As a text cell it is reported like any bad value. */
function exposeErrorCells(xml: string): string {
  return xml.replace(/(<(?:\w+:)?c\b[^<>]*\st=["'])e(["'])/g, '$1str$2');
}

function toCellText(value: CellValue | null): string {
  // A date cell is a wall-clock time without a zone, stored as an inexact fraction of a day.
  if (value instanceof Date)
    return new Date(Math.round(value.getTime() / 1000) * 1000).toISOString().slice(0, 19);
  if (typeof value !== 'number' || Number.isInteger(value)) return String(value ?? '').trim();
  // Excel shows 15 digits. The added zero keeps the fraction 12.125 from reading as Rp 12.125.
  return String(Number(value.toPrecision(15))).replace(/\.\d{3}$/, '$&0');
}

export async function readWorkbookSheets(file: ImportFile): Promise<Sheet[]> {
  try {
    const entries = unpackXmlEntries(file);
    checkDimensions(file.name, Object.values(entries));
    // Repacking gives the reader exactly the entries that were checked.
    const sheets = await readXlsxFile(Buffer.from(zipSync(entries, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({ line: index + 1, cells: values.map(toCellText) }))
        .filter((row) => row.cells.some(Boolean)),
    }));
  } catch (error) {
    throw error instanceof FileError ? error : new FileError({ file: file.name }, 'invalid_workbook');
  }
}
