/** One data row, which parses its cells by field and logs those that it cannot read. */
import type { TimeZone } from '@lajur/core/schemas';
import { toSnakeCase } from '../../db/tables';
import { DATE, DATE_TIME } from '../cells/cellTypes';
import type { CellType } from '../cells/cellTypes';
import { isAmbiguousDate } from '../cells/dates';
import type { ProblemLog } from '../problemLog';
import type { ProblemCode } from '../problemMessages';
import type { ProblemValues, SourceLocation } from '../types';
import { unescapeFormula } from './csv';

export interface TableColumn {
  index: number;
  heading: string;
}

export class TableRow {
  constructor(
    readonly location: SourceLocation,
    private readonly cells: readonly string[],
    private readonly columns: ReadonlyMap<string, TableColumn>,
    private readonly log: ProblemLog,
  ) {}

  getHeading(field: string): string {
    return this.columns.get(field)?.heading ?? toSnakeCase(field);
  }

  /** Returns an empty string for a missing column, an empty cell or a lone dash. */
  getText(field: string): string {
    const column = this.columns.get(field);
    const text = (column && this.cells[column.index]) ?? '';
    return /^[-–—]$/.test(text) ? '' : unescapeFormula(text);
  }

  /** Logs an error and returns null when the cell is empty or not of `type`. */
  parseCell<Value>(field: string, type: CellType<Value>, timeZone?: TimeZone): Value | null {
    const text = this.getText(field);
    const value = text ? type.parse(text, timeZone) : null;
    if (value === null) {
      this.addError(
        field,
        text ? type.errorCode : 'missing_value',
        type.choices ? { choices: type.choices } : {},
      );
    } else if ((type === DATE || type === DATE_TIME) && isAmbiguousDate(text)) {
      this.log.addWarning(this.location, 'ambiguous_date', { value: text.replace(/\s.*/, '') });
    }
    return value;
  }

  addError(field: string, code: ProblemCode, values: ProblemValues = {}): void {
    this.log.addError(this.location, code, {
      column: this.getHeading(field),
      value: this.getText(field),
      ...values,
    });
  }
}
