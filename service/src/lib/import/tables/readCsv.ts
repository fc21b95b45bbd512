/** Reads delimited text into rows with their line numbers. */
import Papa from 'papaparse';
import { IMPORT_LIMITS } from '../limits';
import { FileError } from '../problemLog';
import { findHeader, MAX_HEADER_ROW_COUNT } from './header';
import type { Row } from './header';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 64 * 1024;
/** Excel's row count: it saves every formatted row, even an empty one. */
const MAX_LINE_COUNT = 2 ** 20;

/** Title rows and decimal commas skew a count of delimiters, so this selects the one that yields the most known headings. */
function chooseDelimiter(text: string): string | undefined {
  const knownCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      skipEmptyLines: 'greedy',
    });
    const rows = data.slice(0, MAX_HEADER_ROW_COUNT).map((cells) => ({ line: 0, cells }));
    return findHeader(rows)?.knownCount ?? 0;
  });
  return DELIMITERS[knownCounts.indexOf(Math.max(...knownCounts))];
}

export function readCsvRows(file: string, text: string): Row[] {
  // Splitting at LF also handles CRLF and mixed endings, because cells are trimmed.
  const newline = text.includes('\n') ? '\n' : '\r';
  const rows: Row[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter: chooseDelimiter(text),
    newline,
    step({ data, errors }) {
      if (errors.length) throw new FileError({ file, line }, 'invalid_quotes');
      if (rows.length > IMPORT_LIMITS.maxRowCount || line > MAX_LINE_COUNT + 1) {
        throw new FileError({ file }, 'too_many_rows', { limit: IMPORT_LIMITS.maxRowCount });
      }
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ line, cells });
      line += data.join('').split(newline).length;
    },
  });
  return rows;
}
