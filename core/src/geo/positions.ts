/** Positions, GeoJSON coordinates and the great-circle distance. */
import type { Gate, Position } from '../schemas';

export type LngLat = [lng: number, lat: number];

const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

export function toPosition(lngLat: LngLat): Position {
  return { lat: lngLat[1], lng: lngLat[0] };
}

export function toLngLat(position: Position): LngLat {
  return [position.lng, position.lat];
}

export function getGatePosition({ lat, lng }: Pick<Gate, 'lat' | 'lng'>): Position | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Returns the length of a degree of longitude at `lat`, in degrees of latitude. */
export function getLngScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Position, to: Position): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine = latSine * latSine + getLngScale(from.lat) * getLngScale(to.lat) * lngSine * lngSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
