/** The points of a road that have both a position and a posted km: its gates and rest areas. */
import { toChainageKm } from '../network';
import type { Gate, Position, RestArea, Road } from '../schemas';
import { getGatePosition } from './positions';

export interface Waypoint extends Position {
  chainageKm: number;
  /** A ramp gate carries its interchange's km, but can be kilometres away on a spur. */
  isRamp: boolean;
}

/** Returns the waypoints in direction A. The order does not depend on the order of the arguments. */
export function listWaypoints(
  road: Road,
  gates: readonly Gate[] = [],
  restAreas: readonly RestArea[] = [],
): Waypoint[] {
  const waypoints: Waypoint[] = [];
  for (const site of [...gates, ...restAreas]) {
    const position = getGatePosition(site);
    const isRamp = 'placement' in site && site.placement === 'ramp';
    if (position) waypoints.push({ ...position, chainageKm: toChainageKm(road, site.kmMarker), isRamp });
  }
  return waypoints.sort(
    (left, right) => left.chainageKm - right.chainageKm || left.lng - right.lng || left.lat - right.lat,
  );
}
