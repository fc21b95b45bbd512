/** Turns a sheet's rows into a table of one kind, whose cells are addressed by field. */
import type { ContentKind } from '@lajur/core/schemas';
import { IMPORT_LIMITS } from '../limits';
import { FileError } from '../problemLog';
import type { ProblemLog } from '../problemLog';
import type { SourceLocation } from '../types';
import { isCaptionRow, listHeadingFields, toHeadingKey } from './header';
import type { Header, Row } from './header';
import { fillMergedCells } from './mergedCells';
import { TableRow } from './tableRow';
import type { TableColumn } from './tableRow';

/** Columns that staff keep for themselves, which need no warning. */
const NOTE_HEADINGS = new Set(
  'no nomor kelompok sktarif sistem sumber source sourceurl note notes catatan keterangan'.split(' '),
);

export interface Table {
  kind: ContentKind;
  /** The heading row. */
  location: SourceLocation;
  columns: ReadonlyMap<string, TableColumn>;
  rows: TableRow[];
}

function mapColumns(
  kind: ContentKind,
  headings: string[],
  location: SourceLocation,
  log: ProblemLog,
): Map<string, TableColumn> {
  const columns = new Map<string, TableColumn>();
  const ignoredHeadings: string[] = [];
  headings.forEach((heading, index) => {
    const fields = listHeadingFields(kind, heading);
    if (heading && !fields.length && !NOTE_HEADINGS.has(toHeadingKey(heading))) ignoredHeadings.push(heading);
    for (const field of fields) {
      const other = columns.get(field);
      if (other)
        throw new FileError(location, 'duplicate_column', { column: other.heading, otherColumn: heading });
      columns.set(field, { index, heading });
    }
  });
  if (ignoredHeadings.length)
    log.addWarning(location, 'ignored_columns', { columns: ignoredHeadings.join(', ') });
  return columns;
}

/** A table that was copied from a PDF repeats its headings on every page. */
function isHeadingRow(row: Row, header: Header): boolean {
  return (
    isCaptionRow(row) ||
    header.rows.some(({ cells }) => cells.every((cell, index) => cell === row.cells[index]))
  );
}

function isNoteRow(row: Row, header: Header): boolean {
  return header.knownCount > 2 && row.cells.filter(Boolean).length <= 1;
}

function isDataRow(row: Row, header: Header, location: SourceLocation, log: ProblemLog): boolean {
  if (row.cells.some((cell) => cell.length > IMPORT_LIMITS.maxCellLength)) {
    throw new FileError(location, 'cell_too_long', { limit: IMPORT_LIMITS.maxCellLength });
  }
  if (isNoteRow(row, header)) {
    log.addWarning(location, 'ignored_note', { value: row.cells.join('') });
    return false;
  }
  if (row.cells.slice(header.headings.length).some(Boolean)) {
    log.addError(location, 'extra_cells');
    return false;
  }
  return true;
}

export function buildTable(source: SourceLocation, sheetRows: Row[], header: Header, log: ProblemLog): Table {
  const headerLine = Math.max(...header.rows.map((row) => row.line));
  const headerLocation = { ...source, line: headerLine };
  const [kind] = header.kinds;
  if (!kind || header.kinds.length > 1) {
    throw new FileError(headerLocation, 'ambiguous_kind', { kinds: header.kinds.join(', ') });
  }
  if (header.rows.some((row) => row.cells.slice(IMPORT_LIMITS.maxColumnCount).some(Boolean))) {
    throw new FileError(headerLocation, 'too_many_columns', { limit: IMPORT_LIMITS.maxColumnCount });
  }
  const columns = mapColumns(kind, header.headings, headerLocation, log);
  const bodyRows = sheetRows.filter((row) => row.line > headerLine && !isHeadingRow(row, header));
  const filledRows =
    kind === 'tariffs'
      ? fillMergedCells(bodyRows, {
          columns,
          isNoteRow: (row) => isNoteRow(row, header),
          onFill: ({ line }, { heading }) =>
            log.addWarning({ ...source, line }, 'filled_down', { column: heading }),
        })
      : bodyRows;
  const rows = filledRows
    .filter((row) => isDataRow(row, header, { ...source, line: row.line }, log))
    .map((row) => new TableRow({ ...source, line: row.line }, row.cells, columns, log));
  if (sheetRows.at(-1)?.line === headerLine) log.addWarning(headerLocation, 'no_rows');
  return { kind, location: headerLocation, columns, rows };
}
