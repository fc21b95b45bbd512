/** Finds a table's heading row under any title rows, and recognises the kind of content from it. */
import { CONTENT_KINDS } from '@lajur/core/schemas';
import type { ContentKind, VehicleClass } from '@lajur/core/schemas';
import { parseVehicleClasses } from '../cells/vehicleClasses';
import { IMPORT_LIMITS } from '../limits';
import { splitWords } from '../names';
import { COLUMNS } from './columns';

export const MAX_HEADER_ROW_COUNT = 30;
const MIN_KNOWN_COLUMN_COUNT = 2;
const MAX_HEADING_LENGTH = 100;

/** A row with at least one value. Cells are trimmed. */
export interface Row {
  line: number;
  cells: string[];
}

export interface Header {
  /** The kinds that the headings fit best. More than one means that the table is ambiguous. */
  kinds: ContentKind[];
  headings: string[];
  knownCount: number;
  /** One row, or two where a heading spans its sub-headings. */
  rows: Row[];
}

export function toHeadingKey(heading: string): string {
  return splitWords(heading.replace(/\((?:rp\.?|idr|rupiah|km|%|°c)\)/i, '')).join('');
}

const FIELDS_BY_HEADING = new Map(
  CONTENT_KINDS.flatMap((kind) =>
    COLUMNS[kind].flatMap(({ field, synonyms }) =>
      [field, ...synonyms.split(',').filter(Boolean)].map((heading): [string, string] => [
        `${kind} ${toHeadingKey(heading)}`,
        field,
      ]),
    ),
  ),
);

export function toClassField(vehicleClass: VehicleClass): string {
  return `class_${vehicleClass.toLowerCase()}`;
}

/** Returns no field for an unknown heading, and several for merged classes such as `gol_II_III`. */
export function listHeadingFields(kind: ContentKind, heading: string): string[] {
  if (heading.length > MAX_HEADING_LENGTH) return [];
  const field = FIELDS_BY_HEADING.get(`${kind} ${toHeadingKey(heading)}`);
  if (field) return [field];
  return kind === 'tariffs' ? (parseVehicleClasses(heading) ?? []).map(toClassField) : [];
}

function matchHeadings(headings: string[], rows: Row[]): Header {
  const counts = CONTENT_KINDS.map(
    (kind) => new Set(headings.flatMap((heading) => listHeadingFields(kind, heading).slice(0, 1))).size,
  );
  const knownCount = Math.max(...counts);
  return {
    kinds: CONTENT_KINDS.filter((_, index) => counts[index] === knownCount),
    headings,
    knownCount,
    rows,
  };
}

/** True for a row of units (`(Rp)`) or of column numbers (`(1)`, `(2)`), which official tables have. */
export function isCaptionRow({ cells }: Row): boolean {
  const values = cells.filter(Boolean);
  return (
    values.every((value) => /^\(?(?:rp\.?|idr|rupiah|km)\)?$/i.test(value)) ||
    values.every((value, index) => value.replace(/[()]/g, '') === String(index + 1))
  );
}

/** Decrees put `Gol I` to `Gol V` in a second row, under one merged heading. */
function isClassRow(row: Row): boolean {
  return row.cells.every((cell) => !cell || (cell.length <= MAX_HEADING_LENGTH && parseVehicleClasses(cell)));
}

function listCandidates(row: Row, nextRow: Row | undefined): Header[] {
  const headings = row.cells.slice(0, IMPORT_LIMITS.maxColumnCount);
  if (!nextRow || nextRow.cells.length > IMPORT_LIMITS.maxColumnCount || !isClassRow(nextRow)) {
    return [matchHeadings(headings, [row])];
  }
  const mergedHeadings = Array.from(
    { length: Math.max(headings.length, nextRow.cells.length) },
    (_, index) => nextRow.cells[index] || headings[index] || '',
  );
  return [matchHeadings(headings, [row]), matchHeadings(mergedHeadings, [row, nextRow])];
}

/** Returns the first of the top rows with the most known headings. */
export function findHeader(rows: readonly Row[]): Header | null {
  const [header] = rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .filter((row) => !isCaptionRow(row))
    .flatMap((row, index, topRows) => listCandidates(row, topRows[index + 1]))
    .sort((left, right) => right.knownCount - left.knownCount);
  return header && header.knownCount >= MIN_KNOWN_COLUMN_COUNT ? header : null;
}
