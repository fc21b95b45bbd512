/** Restores the cells that a tariff table leaves empty because they repeat the row above. */
import type { Row } from './header';
import type { TableColumn } from './tableRow';

/** Empty, a dash, or a ditto mark such as `"` and `sda` (sama dengan atas). */
const REPEAT_PATTERN = /^(?:[-–—]?|-?["”〃]-?|s\.?d\.?a\.?|idem)$/i;

interface MergedCellOptions {
  columns: ReadonlyMap<string, TableColumn>;
  isNoteRow(row: Row): boolean;
  onFill(row: Row, column: TableColumn): void;
}

/**
 * A road or entry gate on a row of its own heads the rows below it, and that row is removed. Gates are
 * never repeated across another road or a note, which may be the heading of another group.
 */
export function fillMergedCells(rows: Row[], { columns, isNoteRow, onFill }: MergedCellOptions): Row[] {
  const sourceRowsByField = new Map<string, Row>();
  const groupHeadingRows = new Set<Row>();

  function getOwnText(row: Row | undefined, field: string): string {
    const column = columns.get(field);
    const text = (column && row?.cells[column.index]) ?? '';
    return REPEAT_PATTERN.test(text) ? '' : text;
  }

  function listMergedFields(row: Row): string[] {
    if (getOwnText(row, 'fromGateId')) return ['roadId'];
    if (getOwnText(row, 'toGateId')) return ['roadId', 'fromGateId', 'effectiveFrom'];
    // With a column per class, a row without gates is a flat fare and not a continuation.
    return getOwnText(row, 'class') ? ['roadId', 'fromGateId', 'toGateId', 'effectiveFrom'] : ['roadId'];
  }

  function fillRow(row: Row): Row {
    const isNote = isNoteRow(row);
    const roadName = getOwnText(row, 'roadId');
    const startsGroup =
      isNote || (roadName && roadName !== getOwnText(sourceRowsByField.get('roadId'), 'roadId'));
    const mergedFields = (startsGroup ? ['roadId'] : listMergedFields(row)).filter(
      (field) => !getOwnText(row, field),
    );
    for (const field of columns.keys()) {
      if (!mergedFields.includes(field)) sourceRowsByField.set(field, row);
    }
    if (isNote) return row;

    const cells = [...row.cells];
    for (const field of mergedFields) {
      const column = columns.get(field);
      const sourceRow = sourceRowsByField.get(field);
      if (!column || !sourceRow || !getOwnText(sourceRow, field)) continue;
      cells[column.index] = getOwnText(sourceRow, field);
      if (isNoteRow(sourceRow)) groupHeadingRows.add(sourceRow);
      onFill(row, column);
    }
    return { ...row, cells };
  }

  return rows.map(fillRow).filter((row) => !groupHeadingRows.has(row));
}
