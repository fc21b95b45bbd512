/** Classifies a rest area as ahead, passed or on the other side, following links onto other roads. */
import FlatQueue from 'flatqueue';
import { groupBy, memoizeByObject, toChainageKm } from '../network';
import type { TollNetwork } from '../network';
import type { Carriageway, RestArea, Road } from '../schemas';

export type RestAreaRelation = 'ahead' | 'passed' | 'otherSide';

export interface Travel {
  road: Road;
  /** Null when the driver picked the road and the position is unknown. */
  kmMarker: number | null;
  direction: Carriageway | null;
}

/** The driver's km is approximate, so a rest area stays ahead until it is clearly behind. */
const PASSED_MARGIN_KM = 0.3;
const MAX_SEARCH_KM = 200;

/** A point at which the search from the driver's position enters a road. */
interface RoadEntry {
  road: Road;
  chainageKm: number;
  distanceKm: number;
  /** Whether the path to this point starts in the driver's direction. */
  isAhead: boolean;
}

const getLinksByGateId = memoizeByObject((network: TollNetwork) => {
  const links = network.gates.flatMap(({ id, links: linkedIds = [] }) =>
    linkedIds.flatMap((linkedId) => [
      { fromId: id, toId: linkedId },
      { fromId: linkedId, toId: id },
    ]),
  );
  return groupBy(links, (link) => link.fromId);
});

/** Returns the distance from `entry` to `kmMarker` on its road, negative in direction B. */
function getSignedKm(entry: RoadEntry, kmMarker: number): number {
  return toChainageKm(entry.road, kmMarker) - entry.chainageKm;
}

function isAheadOf(origin: RoadEntry, direction: Carriageway, kmMarker: number): boolean {
  return getSignedKm(origin, kmMarker) * (direction === 'A' ? 1 : -1) >= -PASSED_MARGIN_KM;
}

/** Runs Dijkstra's algorithm over the links, forwards and backwards from `origin`. */
function listLinkedEntries(network: TollNetwork, origin: RoadEntry, direction: Carriageway): RoadEntry[] {
  const entriesByGateId = new Map<string, RoadEntry>();
  const queue = new FlatQueue<{ gateId: string; entry: RoadEntry }>();
  const linksByGateId = getLinksByGateId(network);

  function enqueueLinks(entry: RoadEntry): void {
    for (const gate of network.gatesByRoadId.get(entry.road.id) ?? []) {
      for (const { toId } of linksByGateId.get(gate.id) ?? []) {
        const linkedGate = network.gatesById.get(toId);
        const road = linkedGate && network.roadsById.get(linkedGate.roadId);
        if (!road || road.status === 'construction' || road.id === origin.road.id) continue;
        const distanceKm = entry.distanceKm + Math.abs(getSignedKm(entry, gate.kmMarker));
        const isAhead = entry === origin ? isAheadOf(origin, direction, gate.kmMarker) : entry.isAhead;
        const chainageKm = toChainageKm(road, linkedGate.kmMarker);
        queue.push({ gateId: toId, entry: { road, chainageKm, distanceKm, isAhead } }, distanceKm);
      }
    }
  }

  enqueueLinks(origin);
  for (let next = queue.pop(); next && next.entry.distanceKm <= MAX_SEARCH_KM; next = queue.pop()) {
    if (entriesByGateId.has(next.gateId)) continue;
    entriesByGateId.set(next.gateId, next.entry);
    enqueueLinks(next.entry);
  }
  return [...entriesByGateId.values()];
}

function toRelation(restArea: RestArea, driverSide: Carriageway, isAhead: boolean): RestAreaRelation {
  if (restArea.direction !== 'both' && restArea.direction !== driverSide) return 'otherSide';
  return isAhead ? 'ahead' : 'passed';
}

/** Each road counts its km its own way, so the driver's side there follows from where the shortest path enters. */
function getRelationAcrossLinks(restArea: RestArea, entries: readonly RoadEntry[]): RestAreaRelation {
  const getPathKm = (entry: RoadEntry): number =>
    entry.distanceKm + Math.abs(getSignedKm(entry, restArea.kmMarker));
  const nearest = entries.reduce((best, entry) => (getPathKm(entry) < getPathKm(best) ? entry : best));
  const isAtHigherKm = getSignedKm(nearest, restArea.kmMarker) >= 0;
  return toRelation(restArea, isAtHigherKm === nearest.isAhead ? 'A' : 'B', nearest.isAhead);
}

/** Returns a lookup that gives null when the direction is unknown or no link leads to the rest area's road. */
export function createRelationLookup(
  network: TollNetwork,
  travel: Travel | null,
): (restArea: RestArea) => RestAreaRelation | null {
  if (!travel?.direction) return () => null;
  const { road, kmMarker, direction } = travel;
  if (kmMarker === null) {
    return (restArea) => (restArea.roadId === road.id ? toRelation(restArea, direction, true) : null);
  }

  const origin = { road, chainageKm: toChainageKm(road, kmMarker), distanceKm: 0, isAhead: true };
  const entriesByRoadId = groupBy(listLinkedEntries(network, origin, direction), (entry) => entry.road.id);
  return (restArea) => {
    if (restArea.roadId === road.id) {
      return toRelation(restArea, direction, isAheadOf(origin, direction, restArea.kmMarker));
    }
    const entries = entriesByRoadId.get(restArea.roadId);
    return entries ? getRelationAcrossLinks(restArea, entries) : null;
  };
}
