/** Lists and filters rest areas, by distance from a position or in km order along a road. */
import type { TollNetwork } from '../network';
import type { Facility, Position, RestArea } from '../schemas';
import { getDistanceKm } from './positions';
import { createRelationLookup } from './restAreaRelations';
import type { RestAreaRelation, Travel } from './restAreaRelations';

export const NEARBY_RADIUS_KM = 100;

export interface ListedRestArea {
  restArea: RestArea;
  /** Great-circle distance. Null in a list by road. */
  distanceKm: number | null;
  relation: RestAreaRelation | null;
}

export interface RestAreaFilter {
  facilities: readonly Facility[];
  isAheadOnly: boolean;
}

type FacilityAvailability = 'present' | 'absent' | 'unknown';

/** Returns the rest areas within `NEARBY_RADIUS_KM` of `position`, nearest first. */
export function listNearbyRestAreas(
  network: TollNetwork,
  position: Position,
  travel: Travel | null,
): ListedRestArea[] {
  const getRelation = createRelationLookup(network, travel);
  return network.restAreas
    .map((restArea) => ({ restArea, distanceKm: getDistanceKm(position, restArea) }))
    .filter(({ distanceKm }) => distanceKm <= NEARBY_RADIUS_KM)
    .sort((left, right) => left.distanceKm - right.distanceKm)
    .map(({ restArea, distanceKm }) => ({ restArea, distanceKm, relation: getRelation(restArea) }));
}

/** Returns the rest areas of `travel.road` in km order: falling in direction B, otherwise rising. */
export function listRoadRestAreas(network: TollNetwork, travel: Travel): ListedRestArea[] {
  const getRelation = createRelationLookup(network, travel);
  const restAreas = network.restAreasByRoadId.get(travel.road.id) ?? [];
  const rows = restAreas.map((restArea) => ({ restArea, distanceKm: null, relation: getRelation(restArea) }));
  return travel.direction === 'B' ? rows.reverse() : rows;
}

export function getFacilityAvailability(restArea: RestArea, facility: Facility): FacilityAvailability {
  if (restArea.facilities.includes(facility)) return 'present';
  return restArea.facilitiesComplete === false ? 'unknown' : 'absent';
}

/** True unless one of `facilities` is known to be absent. An unknown availability matches. */
export function matchesFacilities(restArea: RestArea, facilities: readonly Facility[]): boolean {
  return facilities.every((facility) => getFacilityAvailability(restArea, facility) !== 'absent');
}

/** Keeps the order of `rows`. */
export function filterRestAreas(rows: readonly ListedRestArea[], filter: RestAreaFilter): ListedRestArea[] {
  return rows.filter(
    ({ restArea, relation }) =>
      (!filter.isAheadOnly || relation === 'ahead') && matchesFacilities(restArea, filter.facilities),
  );
}
