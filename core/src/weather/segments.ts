/** Splits one road's forecasts into its segments. */
import { groupBy, toChainageKm } from '../network';
import type { Forecast, Road } from '../schemas';

export interface ForecastSegment {
  name: string;
  kmMarker: number | undefined;
  forecasts: Forecast[];
}

/** A segment without a marker counts as farther along than any other. */
function getChainageKm(road: Road, { kmMarker }: ForecastSegment): number {
  return kmMarker === undefined ? Number.MAX_VALUE : toChainageKm(road, kmMarker);
}

/** Returns the segments in direction A, followed by those without a marker by name. */
export function listSegments(road: Road, forecasts: readonly Forecast[]): ForecastSegment[] {
  const segments = Array.from(
    groupBy(forecasts, (forecast) => forecast.segment),
    ([name, group]) => ({
      name,
      kmMarker: group.find((forecast) => forecast.kmMarker !== undefined)?.kmMarker,
      forecasts: group,
    }),
  );
  return segments.sort(
    (left, right) =>
      getChainageKm(road, left) - getChainageKm(road, right) || (left.name < right.name ? -1 : 1),
  );
}

/** Measures along the road. Returns the first segment when neither `kmMarker` nor the segments locate one. */
export function findNearestSegment(
  road: Road,
  segments: readonly ForecastSegment[],
  kmMarker: number | undefined,
): ForecastSegment | undefined {
  if (kmMarker === undefined) return segments[0];
  const getGapKm = (segment: ForecastSegment): number =>
    Math.abs(getChainageKm(road, segment) - toChainageKm(road, kmMarker));
  return [...segments].sort((left, right) => getGapKm(left) - getGapKm(right))[0];
}
