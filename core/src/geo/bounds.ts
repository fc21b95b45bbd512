/** Bounding boxes in degrees. Indonesia does not cross the antimeridian, so neither do they. */
import { memoizeByObject } from '../network';
import type { Position, Road } from '../schemas';
import { getLngScale, KM_PER_DEGREE } from './positions';
import type { LngLat } from './positions';
import { sampleLine } from './sampleLine';

const ROAD_BOUNDS_STEP_KM = 10;

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Returns null for empty `coordinates`. */
export function getBounds(coordinates: readonly LngLat[]): Bounds | null {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  coordinates.forEach((point) => {
    const lng = point[0];
    const lat = point[1];
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  });
  return coordinates.length ? { west, south, east, north } : null;
}

export function expandBounds({ west, south, east, north }: Bounds, marginKm: number): Bounds {
  const latMargin = marginKm / KM_PER_DEGREE;
  const lngMargin = latMargin / getLngScale((south + north) / 2);
  return {
    west: west - lngMargin,
    south: south - latMargin,
    east: east + lngMargin,
    north: north + latMargin,
  };
}

export function getBoundsAround({ lat, lng }: Position, radiusKm: number): Bounds {
  return expandBounds({ west: lng, south: lat, east: lng, north: lat }, radiusKm);
}

export function getBoundsCentre({ west, south, east, north }: Bounds): Position {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

// A scan of one box per road costs less than building a spatial index, even at ten times the national network.
const listRoadBounds = memoizeByObject((roads: readonly Road[]) =>
  roads.map((road) => getBounds(sampleLine(road.geometry.coordinates, ROAD_BOUNDS_STEP_KM))),
);

/** Returns the roads that may cross `bounds`. Some of them only pass within a few km. */
export function listRoadsInBounds(roads: readonly Road[], bounds: Bounds): Road[] {
  const roadBounds = listRoadBounds(roads);
  const { west, south, east, north } = expandBounds(bounds, ROAD_BOUNDS_STEP_KM / 2);
  return roads.filter((_road, index) => {
    const box = roadBounds[index];
    return box && box.west <= east && box.east >= west && box.south <= north && box.north >= south;
  });
}

/** Returns the approximate bounds of `roads`, or null when none has a line. */
export function getRoadsBounds(roads: readonly Road[]): Bounds | null {
  return getBounds(roads.flatMap((road) => sampleLine(road.geometry.coordinates, ROAD_BOUNDS_STEP_KM)));
}
