/**
 * Measures, projects on and slices polylines. Segments are short, so a local flat projection is accurate.
 * Loops index their points, because array destructuring runs an iterator and is slow without a JIT compiler.
 */
import { memoizeByObject } from '../network';
import type { Position } from '../schemas';
import { getDistanceKm, getLngScale, RADIANS_PER_DEGREE, toLngLat, toPosition } from './positions';
import type { LngLat } from './positions';

export interface LineProjection {
  /** Distance from the line's first point to the projected point. */
  alongKm: number;
  /** Distance from the position to the projected point. */
  offsetKm: number;
  /** Distance from the projected point to the nearer end of its segment. */
  vertexKm: number;
  /** Course of the line at the projected point, clockwise from north. */
  bearingDeg: number;
}

interface Segment {
  start: LngLat;
  end: LngLat;
  startKm: number;
  endKm: number;
}

/** Omits zero-length segments, which have no bearing. */
const listSegments = memoizeByObject((coordinates: readonly LngLat[]): Segment[] => {
  const segments: Segment[] = [];
  let startKm = 0;
  coordinates.forEach((start, index) => {
    const end = coordinates[index + 1] ?? start;
    const endKm = startKm + getDistanceKm(toPosition(start), toPosition(end));
    if (endKm > startKm) segments.push({ start, end, startKm, endKm });
    startKm = endKm;
  });
  return segments;
});

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : Math.min(value, max);
}

/** Returns the fraction, from 0 at `start` to 1 at `end`, at which the segment is nearest to `point`. */
function getNearestFraction(point: LngLat, start: LngLat, end: LngLat, lngScale: number): number {
  const dx = (end[0] - start[0]) * lngScale;
  const dy = end[1] - start[1];
  const dotProduct = (point[0] - start[0]) * lngScale * dx + (point[1] - start[1]) * dy;
  if (dotProduct <= 0) return 0;
  const squaredLength = dx * dx + dy * dy;
  return dotProduct >= squaredLength ? 1 : dotProduct / squaredLength;
}

/** Returns the squared distance from `point` to the segment, in degrees of latitude. */
export function getSquaredOffset(point: LngLat, start: LngLat, end: LngLat, lngScale: number): number {
  const fraction = getNearestFraction(point, start, end, lngScale);
  const dx = (start[0] + (end[0] - start[0]) * fraction - point[0]) * lngScale;
  const dy = start[1] + (end[1] - start[1]) * fraction - point[1];
  return dx * dx + dy * dy;
}

function interpolatePoint({ start, end }: Segment, fraction: number): LngLat {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

export function getLineLengthKm(coordinates: readonly LngLat[]): number {
  return listSegments(coordinates).at(-1)?.endKm ?? 0;
}

/** Returns null when `coordinates` has fewer than two distinct points. */
export function projectOnLine(coordinates: readonly LngLat[], position: Position): LineProjection | null {
  const point = toLngLat(position);
  const lngScale = getLngScale(position.lat);
  let nearest: Segment | undefined;
  let minSquaredOffset = Infinity;
  for (const segment of listSegments(coordinates)) {
    const squaredOffset = getSquaredOffset(point, segment.start, segment.end, lngScale);
    if (squaredOffset < minSquaredOffset) {
      minSquaredOffset = squaredOffset;
      nearest = segment;
    }
  }
  if (!nearest) return null;

  const { start, end, startKm, endKm } = nearest;
  const fraction = getNearestFraction(point, start, end, lngScale);
  const bearingRad = Math.atan2((end[0] - start[0]) * lngScale, end[1] - start[1]);
  return {
    alongKm: startKm + (endKm - startKm) * fraction,
    offsetKm: getDistanceKm(position, toPosition(interpolatePoint(nearest, fraction))),
    vertexKm: (endKm - startKm) * Math.min(fraction, 1 - fraction),
    bearingDeg: (bearingRad / RADIANS_PER_DEGREE + 360) % 360,
  };
}

/** Clamps `alongKm` to the line. Returns null when `coordinates` has fewer than two distinct points. */
export function getPointAlong(coordinates: readonly LngLat[], alongKm: number): LngLat | null {
  const segments = listSegments(coordinates);
  const segment = segments.find(({ endKm }) => endKm >= alongKm) ?? segments.at(-1);
  if (!segment) return null;
  return interpolatePoint(
    segment,
    clamp((alongKm - segment.startKm) / (segment.endKm - segment.startKm), 0, 1),
  );
}

/** Returns the part of the line that runs from `fromAlongKm` to `toAlongKm`, which may be in either order. */
export function sliceLine(coordinates: readonly LngLat[], fromAlongKm: number, toAlongKm: number): LngLat[] {
  if (fromAlongKm > toAlongKm) return sliceLine(coordinates, toAlongKm, fromAlongKm).reverse();
  const first = getPointAlong(coordinates, fromAlongKm);
  const last = getPointAlong(coordinates, toAlongKm);
  if (!first || !last) return [];
  const innerPoints = listSegments(coordinates)
    .filter(({ startKm }) => startKm > 0 && startKm > fromAlongKm && startKm < toAlongKm)
    .map(({ start }) => start);
  return [first, ...innerPoints, last];
}
