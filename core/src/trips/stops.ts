/** The rest areas and live items that a route passes, on the driver's side and in driving order. */
import type { Route, RouteLeg } from '../fares';
import { groupBy, memoizeByObject, toChainageKm } from '../network';
import type { TollNetwork } from '../network';
import type { Direction, LiveItem, RestArea } from '../schemas';

interface StopLocation {
  leg: RouteLeg;
  /** From the route's entry. For a range, to where the driver first meets it. */
  distanceKm: number;
}

export type RestStop = StopLocation & { kind: 'restArea'; restArea: RestArea };
export type LiveStop = StopLocation & { kind: 'liveItem'; liveItem: LiveItem };
export type TripStop = RestStop | LiveStop;

const groupByRoadId = memoizeByObject((liveItems: readonly LiveItem[]) =>
  groupBy(liveItems, (item) => item.roadId),
);

/** Returns null when `leg` does not drive any part of the marker range in `direction`. */
function locateOnLeg(leg: RouteLeg, direction: Direction, kmFrom: number, kmTo: number): StopLocation | null {
  if (direction !== 'both' && direction !== leg.direction) return null;
  const sign = leg.direction === 'A' ? 1 : -1;
  const firstKm = sign * (toChainageKm(leg.road, kmFrom) - leg.fromChainageKm);
  const secondKm = sign * (toChainageKm(leg.road, kmTo) - leg.fromChainageKm);
  const startKm = Math.max(Math.min(firstKm, secondKm), 0);
  const endKm = Math.min(Math.max(firstKm, secondKm), leg.distanceKm);
  return startKm <= endKm ? { leg, distanceKm: leg.offsetKm + startKm } : null;
}

export function sortByDistance<Stop extends TripStop>(stops: Stop[]): Stop[] {
  return stops.sort((left, right) => left.distanceKm - right.distanceKm);
}

export function listRestStops(network: TollNetwork, route: Route): RestStop[] {
  const stops: RestStop[] = [];
  for (const leg of route.legs) {
    for (const restArea of network.restAreasByRoadId.get(leg.road.id) ?? []) {
      const location = locateOnLeg(leg, restArea.direction, restArea.kmMarker, restArea.kmMarker);
      if (location) stops.push({ kind: 'restArea', restArea, ...location });
    }
  }
  return sortByDistance(stops);
}

/** `liveItems` must hold only unexpired items. */
export function listLiveStops(route: Route, liveItems: readonly LiveItem[]): LiveStop[] {
  const stops: LiveStop[] = [];
  for (const leg of route.legs) {
    for (const liveItem of groupByRoadId(liveItems).get(leg.road.id) ?? []) {
      const location = locateOnLeg(leg, liveItem.direction ?? 'both', liveItem.kmFrom, liveItem.kmTo);
      if (location) stops.push({ kind: 'liveItem', liveItem, ...location });
    }
  }
  return sortByDistance(stops);
}
