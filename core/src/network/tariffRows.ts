/** Groups the five per-class tariff records of a gate pair and date into one row. */
import { VEHICLE_CLASSES } from '../schemas';
import type { Tariff } from '../schemas';

export interface TariffRow {
  roadId: string;
  fromGateId: string;
  toGateId: string;
  effectiveFrom: string;
  /** Rupiah, indexed like `VEHICLE_CLASSES`; null where this version has no amount for the class. */
  amounts: (number | null)[];
  /** Bit `i` is set when `amounts[i]` is approximate. */
  approximateMask: number;
}

export function packTariffs(tariffs: readonly Tariff[]): TariffRow[] {
  const rowsByKey = new Map<string, TariffRow>();
  for (const tariff of tariffs) {
    const { roadId, fromGateId, toGateId, effectiveFrom } = tariff;
    const key = `${roadId} ${fromGateId} ${toGateId} ${effectiveFrom}`;
    let row = rowsByKey.get(key);
    if (!row) {
      const amounts = VEHICLE_CLASSES.map(() => null);
      row = { roadId, fromGateId, toGateId, effectiveFrom, amounts, approximateMask: 0 };
      rowsByKey.set(key, row);
    }
    const classIndex = VEHICLE_CLASSES.indexOf(tariff.class);
    row.amounts[classIndex] = tariff.amountIdr;
    if (tariff.approximate) row.approximateMask |= 1 << classIndex;
  }
  return [...rowsByKey.values()];
}
