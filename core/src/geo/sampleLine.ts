/** Downsamples a line without reading every point, which keeps the first map view and the first fix cheap. */
import { KM_PER_DEGREE } from './positions';
import type { LngLat } from './positions';

/**
 * Bisects the line until a run's ends and middle point span at most `stepKm`, and keeps only those ends.
 * A road deviates little within so short a run, so the omitted points lie near the result.
 */
export function sampleLine(coordinates: readonly LngLat[], stepKm: number): LngLat[] {
  const stepDegrees = stepKm / KM_PER_DEGREE;
  const samples = coordinates.slice(0, 1);

  function appendRun(startIndex: number, endIndex: number): void {
    const middleIndex = (startIndex + endIndex) >> 1;
    const start = coordinates[startIndex];
    const middle = coordinates[middleIndex];
    const end = coordinates[endIndex];
    if (!start || !middle || !end || startIndex === endIndex) return;
    if (
      middleIndex === startIndex ||
      getSpanDegrees(start, middle) + getSpanDegrees(middle, end) <= stepDegrees
    ) {
      samples.push(end);
    } else {
      appendRun(startIndex, middleIndex);
      appendRun(middleIndex, endIndex);
    }
  }

  appendRun(0, coordinates.length - 1);
  return samples;
}

function getSpanDegrees(from: LngLat, to: LngLat): number {
  const dx = to[0] - from[0];
  const dy = to[1] - from[1];
  return Math.sqrt(dx * dx + dy * dy);
}
