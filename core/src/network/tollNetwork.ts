/** The reference data with the lookups that every rule needs. Treat it as immutable. */
import type { Gate, Operator, ReferenceData, RestArea, Road } from '../schemas';
import { toChainageKm } from './chainage';
import { groupBy, indexById } from './collections';
import { packTariffs } from './tariffRows';
import type { TariffRow } from './tariffRows';

export interface PackedReference extends Omit<ReferenceData, 'tariffs'> {
  tariffRows: TariffRow[];
}

export interface TollNetwork extends PackedReference {
  operatorsById: ReadonlyMap<string, Operator>;
  roadsById: ReadonlyMap<string, Road>;
  gatesById: ReadonlyMap<string, Gate>;
  restAreasById: ReadonlyMap<string, RestArea>;
  /** Sorted in direction A. */
  gatesByRoadId: ReadonlyMap<string, readonly Gate[]>;
  /** Sorted in direction A. */
  restAreasByRoadId: ReadonlyMap<string, readonly RestArea[]>;
}

export function packReference(reference: ReferenceData): PackedReference {
  const { operators, roads, gates, restAreas, callCentres, relatedApps, tariffs } = reference;
  return { operators, roads, gates, restAreas, callCentres, relatedApps, tariffRows: packTariffs(tariffs) };
}

function groupAlongRoads<Item extends Gate | RestArea>(
  items: readonly Item[],
  roadsById: ReadonlyMap<string, Road>,
): Map<string, Item[]> {
  const groups = groupBy(items, (item) => item.roadId);
  for (const [roadId, group] of groups) {
    const road = roadsById.get(roadId) ?? {};
    // The id breaks ties, so the order does not depend on the order of `items`.
    group.sort(
      (left, right) =>
        toChainageKm(road, left.kmMarker) - toChainageKm(road, right.kmMarker) ||
        (left.id < right.id ? -1 : 1),
    );
  }
  return groups;
}

export function buildTollNetwork(reference: PackedReference): TollNetwork {
  const roadsById = indexById(reference.roads);
  return {
    ...reference,
    roadsById,
    operatorsById: indexById(reference.operators),
    gatesById: indexById(reference.gates),
    restAreasById: indexById(reference.restAreas),
    gatesByRoadId: groupAlongRoads(reference.gates, roadsById),
    restAreasByRoadId: groupAlongRoads(reference.restAreas, roadsById),
  };
}
