/** Writes CSV in which text cannot become a spreadsheet formula. */
import Papa from 'papaparse';

export type CsvValue = string | number | boolean | null | undefined;

// Text that already has apostrophes before a formula character gets one more, so unescaping is exact.
// A lone dash of any length is escaped too, because the importer reads it as an empty cell.
const FORMULA_PATTERN = /^'*(?:[=+\-@\t\r]|[–—]$)/;

/** The byte-order mark makes Excel read the file as UTF-8. Numbers are not escaped. */
export function formatCsv(headings: readonly string[], rows: readonly CsvValue[][], delimiter = ','): string {
  const text = Papa.unparse([[...headings], ...rows], {
    delimiter,
    escapeFormulae: FORMULA_PATTERN,
    newline: '\n',
  });
  return `${Papa.BYTE_ORDER_MARK}${text}\n`;
}

/** Removes the apostrophe that `formatCsv` puts before a formula character. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
