/** Finds the tariffs that are in force at one instant. */
import { toZonedDate } from '../formats';
import { groupBy, memoizeByObject } from '../network';
import type { TariffRow, TollNetwork } from '../network';
import type { Gate } from '../schemas';
import { getPlaceId } from './places';
import type { Price } from './types';

interface TariffIndex {
  rowsByFromGateId: Map<string, TariffRow[]>;
  flatRowsByFareGroup: Map<string | undefined, TariffRow[]>;
  /** Rows whose two gates are on different roads. */
  spanningRows: TariffRow[];
  spanningRowsByFromPlaceId: Map<string, TariffRow[]>;
}

/** The versions of one tariff that have taken effect, newest first. Empty when it is not published. */
export type TariffVersions = readonly TariffRow[];

export interface TariffLookup {
  findPair(fromGate: Gate, toGate: Gate): TariffVersions;
  findGroupFlat(fareGroup: string): TariffVersions;
  /** Returns the rows, newest first, of every pair that starts at the place of `fromGate` and spans roads. */
  listSpanningRows(fromGate: Gate): readonly TariffRow[];
}

export const getTariffIndex = memoizeByObject((network: TollNetwork): TariffIndex => {
  const rowsByFromGateId = groupBy(network.tariffRows, (row) => row.fromGateId);
  const flatRows: TariffRow[] = [];
  const spanningRows: TariffRow[] = [];
  rowsByFromGateId.forEach((rows, fromGateId) => {
    const fromRoadId = network.gatesById.get(fromGateId)?.roadId;
    for (const row of rows) {
      if (row.toGateId === fromGateId) flatRows.push(row);
      else if (network.gatesById.get(row.toGateId)?.roadId !== fromRoadId) spanningRows.push(row);
    }
  });
  return {
    rowsByFromGateId,
    flatRowsByFareGroup: groupBy(flatRows, (row) => network.roadsById.get(row.roadId)?.fareGroup),
    spanningRows,
    spanningRowsByFromPlaceId: groupBy(spanningRows, (row) => getPlaceId(network, row.fromGateId)),
  };
});

export function createTariffLookup(network: TollNetwork, nowMs: number): TariffLookup {
  const index = getTariffIndex(network);
  const todayByTimeZone = {
    WIB: toZonedDate(nowMs, 'WIB'),
    WITA: toZonedDate(nowMs, 'WITA'),
    WIT: toZonedDate(nowMs, 'WIT'),
  };

  function selectEffectiveRows(rows: readonly TariffRow[] = []): TariffRow[] {
    return rows
      .filter(
        (row) => row.effectiveFrom <= todayByTimeZone[network.roadsById.get(row.roadId)?.timeZone ?? 'WIB'],
      )
      .sort((left, right) => (left.effectiveFrom < right.effectiveFrom ? 1 : -1));
  }

  return {
    findPair: (fromGate, toGate) =>
      selectEffectiveRows(
        index.rowsByFromGateId.get(fromGate.id)?.filter((row) => row.toGateId === toGate.id),
      ),
    findGroupFlat: (fareGroup) => selectEffectiveRows(index.flatRowsByFareGroup.get(fareGroup)),
    listSpanningRows: (fromGate) =>
      selectEffectiveRows(index.spanningRowsByFromPlaceId.get(getPlaceId(network, fromGate.id))),
  };
}

/** Returns the newest amount for one class. A version that omits the class leaves its older amount in force. */
export function selectPrice(versions: TariffVersions, classIndex: number): Price | null {
  for (const { amounts, approximateMask, effectiveFrom } of versions) {
    const amountIdr = amounts[classIndex] ?? null;
    if (amountIdr !== null) {
      return { amountIdr, approximate: (approximateMask & (1 << classIndex)) !== 0, effectiveFrom };
    }
  }
  return null;
}
