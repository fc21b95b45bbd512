/** Draws a road that has no surveyed line through its own gates and rest areas. */
import { groupBy } from '../network';
import type { ReferenceData, Road } from '../schemas';
import { getDistanceKm } from './positions';
import type { LngLat } from './positions';
import { listWaypoints } from './waypoints';
import type { Waypoint } from './waypoints';

/** A ramp gate adds nothing to the line when a point on the carriageway has nearly the same km. */
const RAMP_CLEARANCE_KM = 1.5;
const FACING_PAIR_KM = 0.7;
const MAX_DETOUR_KM = 1;
const MAX_RAMP_DETOUR_KM = 0.3;

function removeRedundantRamps(waypoints: readonly Waypoint[]): Waypoint[] {
  const carriagewayPoints = waypoints.filter(({ isRamp }) => !isRamp);
  return waypoints.filter(
    ({ isRamp, chainageKm }) =>
      !isRamp ||
      carriagewayPoints.every((point) => Math.abs(point.chainageKm - chainageKm) > RAMP_CLEARANCE_KM),
  );
}

function getMidpoint(first: Waypoint, second: Waypoint): Waypoint {
  return {
    lat: (first.lat + second.lat) / 2,
    lng: (first.lng + second.lng) / 2,
    chainageKm: (first.chainageKm + second.chainageKm) / 2,
    isRamp: first.isRamp && second.isRamp,
  };
}

/** Two rest areas or gates that face each other have the road between them. */
function mergeFacingPairs(waypoints: readonly Waypoint[]): Waypoint[] {
  const merged: Waypoint[] = [];
  for (const point of waypoints) {
    const previous = merged.at(-1);
    if (previous && getDistanceKm(previous, point) < FACING_PAIR_KM)
      merged.splice(-1, 1, getMidpoint(previous, point));
    else merged.push(point);
  }
  return merged;
}

/** Returns how much longer the path through `point` is than the posted km allow, less the tolerance. */
function getExcessKm(previous: Waypoint, point: Waypoint, next: Waypoint): number {
  const roadKm = Math.max(next.chainageKm - previous.chainageKm, getDistanceKm(previous, next));
  const detourKm = getDistanceKm(previous, point) + getDistanceKm(point, next) - roadKm;
  return detourKm - (point.isRamp ? MAX_RAMP_DETOUR_KM : MAX_DETOUR_KM);
}

/** Removes the worst detour first, because one point off the road makes its neighbours look like detours too. */
function removeDetours(waypoints: readonly Waypoint[]): readonly Waypoint[] {
  const excessesKm = waypoints.map((point, index) => {
    const previous = waypoints[index - 1];
    const next = waypoints[index + 1];
    return previous && next ? getExcessKm(previous, point, next) : 0;
  });
  const maxExcessKm = Math.max(...excessesKm);
  if (maxExcessKm <= 0) return waypoints;
  const worstIndex = excessesKm.indexOf(maxExcessKm);
  return removeDetours(waypoints.filter((_point, index) => index !== worstIndex));
}

/** The service's coordinates have five decimals. */
function toRoundedLngLat({ lng, lat }: Waypoint): LngLat {
  return [Number(lng.toFixed(5)), Number(lat.toFixed(5))];
}

/** A road that is surveyed, or has fewer than two known points, keeps its `geometry`. */
export function addStarterLines<Reference extends Pick<ReferenceData, 'roads' | 'gates' | 'restAreas'>>(
  reference: Reference,
): Reference {
  const gatesByRoadId = groupBy(reference.gates, (gate) => gate.roadId);
  const restAreasByRoadId = groupBy(reference.restAreas, (restArea) => restArea.roadId);
  const roads = reference.roads.map((road): Road => {
    if (road.surveyed) return road;
    const waypoints = listWaypoints(road, gatesByRoadId.get(road.id), restAreasByRoadId.get(road.id));
    if (waypoints.length < 2) return road;
    const essentialPoints = mergeFacingPairs(removeRedundantRamps(waypoints));
    const linePoints = removeDetours(essentialPoints.length < 2 ? waypoints : essentialPoints);
    return { ...road, geometry: { type: 'LineString', coordinates: linePoints.map(toRoundedLngLat) } };
  });
  return { ...reference, roads };
}
