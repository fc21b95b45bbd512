/** Resolves the gates that a tariff row names. */
import { memoizeByObject } from '@lajur/core/network';
import type { Road } from '@lajur/core/schemas';
import type { NameResolver } from '../nameResolver';
import type { ImportContext } from '../staging';
import type { TableRow } from '../tables/tableRow';
import { listFlatTariffs, toFlatPair } from './flatTariffs';
import type { GatePair } from './flatTariffs';

const ANY_GATE_PATTERN = /^(?:|any|all|any gate|all gates|semua|semua gerbang)$/i;

interface PairRequest {
  row: TableRow;
  road: Road;
  fromName: string;
  toName: string;
  effectiveFrom: string | null;
}

/** The function returns null after logging why the row has no pair. */
export function createPairResolver(
  { draft, log }: ImportContext,
  resolver: NameResolver,
): (request: PairRequest) => GatePair | null {
  const listStoredFlatTariffs = memoizeByObject((road: Road) =>
    listFlatTariffs({ roads: draft.listRecords('roads'), tariffs: draft.current.tariffs }, road),
  );

  /** Reuses the gate of a stored version, so that a group never has two flat tariffs for one date. */
  function findFlatPair({ row, road, effectiveFrom }: PairRequest, gateId?: string): GatePair | null {
    const flatTariffs = listStoredFlatTariffs(road);
    const sameDate = flatTariffs.find((tariff) => tariff.effectiveFrom === effectiveFrom);
    const stored = gateId ? sameDate : (sameDate ?? flatTariffs[0]);
    if (stored) return toFlatPair(stored.roadId, stored.fromGateId);
    const flatGateId = gateId ?? resolver.listRoadGates(road.id)[0]?.id;
    if (flatGateId) return toFlatPair(road.id, flatGateId);
    log.addError(row.location, 'road_without_gates', { road: road.name });
    return null;
  }

  function findNamedPair({ row, road, fromName, toName }: PairRequest): GatePair | null {
    const { location } = row;
    if (ANY_GATE_PATTERN.test(fromName) || ANY_GATE_PATTERN.test(toName)) {
      log.addError(location, 'not_a_flat_road', { road: road.name });
      return null;
    }
    const from = resolver.resolveName({ kind: 'gates', name: fromName, roadId: road.id, location });
    const to = resolver.resolveName({ kind: 'gates', name: toName, roadId: road.id, location });
    if (!from || !to) return null;
    if (from.roadId !== road.id && to.roadId !== road.id) {
      log.addError(location, 'gates_off_road', { trip: `${from.name} → ${to.name}`, road: road.name });
      return null;
    }
    return { roadId: road.id, fromGateId: from.id, toGateId: to.id };
  }

  return (request) => {
    const { row, road, fromName, toName } = request;
    if (!road.fareGroup) return findNamedPair(request);
    if (draft.getRecord('gates', fromName) && draft.getRecord('gates', toName)) {
      return fromName === toName ? findFlatPair(request, fromName) : findNamedPair(request);
    }
    // A decree describes a flat fare by the road's two ends, which need not be gates.
    if (!ANY_GATE_PATTERN.test(fromName)) log.addWarning(row.location, 'read_as_flat', { road: road.name });
    return findFlatPair(request);
  };
}
