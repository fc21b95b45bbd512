/** Reads a tariff row's amounts, from a column per class or from a class and an amount column. */
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { Tariff } from '@lajur/core/schemas';
import { AMOUNT, CLASSES } from '../cells/cellTypes';
import { isAmountInThousands } from '../cells/numbers';
import { toClassField } from '../tables/header';
import type { Table } from '../tables/table';
import type { TableRow } from '../tables/tableRow';

type ClassAmount = Pick<Tariff, 'class' | 'amountIdr'>;

const AMOUNT_FIELDS = ['amountIdr', ...VEHICLE_CLASSES.map(toClassField)];

export function hasAmountColumn(table: Table): boolean {
  return AMOUNT_FIELDS.some((field) => table.columns.has(field));
}

export function hasAmount(row: TableRow): boolean {
  return AMOUNT_FIELDS.some((field) => row.getText(field));
}

function readAmount(row: TableRow, field: string): number | null {
  const amountIdr = row.getText(field) ? row.parseCell(field, AMOUNT) : null;
  if (amountIdr === null || !isAmountInThousands(amountIdr)) return amountIdr;
  row.addError(field, 'amount_in_thousands');
  return null;
}

export function readAmounts(row: TableRow): ClassAmount[] {
  const listedClasses = row.getText('amountIdr') ? (row.parseCell('class', CLASSES) ?? []) : [];
  return [
    ...listedClasses.map((vehicleClass) => ({
      class: vehicleClass,
      amountIdr: readAmount(row, 'amountIdr'),
    })),
    ...VEHICLE_CLASSES.map((vehicleClass) => ({
      class: vehicleClass,
      amountIdr: readAmount(row, toClassField(vehicleClass)),
    })),
  ].filter((amount): amount is ClassAmount => amount.amountIdr !== null);
}
