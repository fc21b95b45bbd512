/** The rest areas and live items that a route passes, on the driver's side and in driving order. */
import type { Route, RouteLeg } from '../fares';
import { clamp } from '../geo';
import { groupBy, memoizeByObject, toChainageKm } from '../network';
import type { TollNetwork } from '../network';
import type { Direction, LiveItem, RestArea } from '../schemas';

/** A link is measured in a straight line; the road that it follows can be this many times longer. */
const MAX_LINK_SINUOSITY = 1.5;

/** The part of a road that is driven, in km from the start of `leg`. */
interface DrivenRange {
  leg: RouteLeg;
  startKm: number;
  endKm: number;
}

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

/** Returns the distance from the start of `leg` to `kmMarker` in driving direction; negative before the start. */
function toLegKm(leg: RouteLeg, kmMarker: number): number {
  const chainageKm = toChainageKm(leg.road, kmMarker);
  return leg.direction === 'A' ? chainageKm - leg.fromChainageKm : leg.fromChainageKm - chainageKm;
}

function getMaxLinkKm(leg: RouteLeg | undefined, nextLeg: RouteLeg | undefined): number {
  return leg && nextLeg ? (nextLeg.offsetKm - leg.offsetKm - leg.distanceKm) * MAX_LINK_SINUOSITY : 0;
}

/**
 * Where a road's last gate is before its end (Kalikangkung, Cikopo), the link to the next road runs
 * along the rest of it, so that part is driven too.
 */
function listDrivenRanges({ legs }: Route): DrivenRange[] {
  return legs.map((leg, index) => {
    const { kmStart = leg.fromGate.kmMarker, kmEnd = leg.fromGate.kmMarker } = leg.road;
    const beforeKm = -Math.min(toLegKm(leg, kmStart), toLegKm(leg, kmEnd), 0);
    const afterKm = Math.max(toLegKm(leg, kmStart), toLegKm(leg, kmEnd), leg.distanceKm) - leg.distanceKm;
    return {
      leg,
      startKm: beforeKm <= getMaxLinkKm(legs[index - 1], leg) ? -beforeKm : 0,
      endKm: leg.distanceKm + (afterKm <= getMaxLinkKm(leg, legs[index + 1]) ? afterKm : 0),
    };
  });
}

/** Returns null when no part of the markers `kmFrom` to `kmTo` is driven in `direction`. */
function locateInRange(
  range: DrivenRange,
  direction: Direction,
  kmFrom: number,
  kmTo: number,
): StopLocation | null {
  const { leg, startKm, endKm } = range;
  if (direction !== 'both' && direction !== leg.direction) return null;
  const legKms = [toLegKm(leg, kmFrom), toLegKm(leg, kmTo)];
  const firstKm = Math.min(...legKms);
  if (firstKm > endKm || Math.max(...legKms) < startKm) return null;
  return { leg, distanceKm: leg.offsetKm + clamp(firstKm, 0, leg.distanceKm) };
}

export function sortByDistance<Stop extends TripStop>(stops: Stop[]): Stop[] {
  return stops.sort((left, right) => left.distanceKm - right.distanceKm);
}

export function listRestStops(network: TollNetwork, route: Route): RestStop[] {
  const stops: RestStop[] = [];
  for (const range of listDrivenRanges(route)) {
    for (const restArea of network.restAreasByRoadId.get(range.leg.road.id) ?? []) {
      const location = locateInRange(range, restArea.direction, restArea.kmMarker, restArea.kmMarker);
      if (location) stops.push({ kind: 'restArea', restArea, ...location });
    }
  }
  return sortByDistance(stops);
}

/** `liveItems` must hold only unexpired items. */
export function listLiveStops(route: Route, liveItems: readonly LiveItem[]): LiveStop[] {
  const stops: LiveStop[] = [];
  for (const range of listDrivenRanges(route)) {
    for (const liveItem of groupByRoadId(liveItems).get(range.leg.road.id) ?? []) {
      const location = locateInRange(range, liveItem.direction ?? 'both', liveItem.kmFrom, liveItem.kmTo);
      if (location) stops.push({ kind: 'liveItem', liveItem, ...location });
    }
  }
  return sortByDistance(stops);
}
