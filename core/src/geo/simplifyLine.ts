/** Douglas-Peucker line simplification. */
import { getSquaredOffset } from './lines';
import { getLngScale, KM_PER_DEGREE } from './positions';
import type { LngLat } from './positions';

/** Keeps both ends. Every removed point lies within `toleranceKm` of the result. */
export function simplifyLine(coordinates: readonly LngLat[], toleranceKm: number): LngLat[] {
  const first = coordinates[0];
  const last = coordinates.at(-1);
  if (!first || !last || coordinates.length < 3) return [...coordinates];

  const lngScale = getLngScale(first[1]);
  const squaredTolerance = (toleranceKm / KM_PER_DEGREE) ** 2;
  const simplified = [first];

  function appendRange(start: LngLat, innerPoints: readonly LngLat[], end: LngLat): void {
    let farthestIndex = innerPoints.length;
    let maxSquaredOffset = squaredTolerance;
    innerPoints.forEach((point, index) => {
      const squaredOffset = getSquaredOffset(point, start, end, lngScale);
      if (squaredOffset > maxSquaredOffset) {
        maxSquaredOffset = squaredOffset;
        farthestIndex = index;
      }
    });
    const farthest = innerPoints[farthestIndex];
    if (farthest) {
      appendRange(start, innerPoints.slice(0, farthestIndex), farthest);
      appendRange(farthest, innerPoints.slice(farthestIndex + 1), end);
    } else {
      simplified.push(end);
    }
  }

  appendRange(first, coordinates.slice(1, -1), last);
  return simplified;
}
