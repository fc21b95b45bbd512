/** Converts between posted km markers (labels) and chainage (distance from the road's start, in direction A). */
import type { Road } from '../schemas';

type MarkedRoad = Pick<Road, 'kmStart' | 'kmEnd' | 'kmBreaks'>;

/** A marker outside every range of the road is extrapolated from the nearest range. */
export function toChainageKm(road: MarkedRoad, kmMarker: number): number {
  let firstKm = road.kmStart ?? 0;
  if (!road.kmBreaks?.length) return kmMarker - firstKm;

  let rangeChainageKm = 0;
  let nearest = { gapKm: Infinity, chainageKm: 0 };
  for (const { lastKm, nextKm } of [...road.kmBreaks, { lastKm: road.kmEnd ?? Infinity, nextKm: 0 }]) {
    const gapKm = Math.max(firstKm - kmMarker, kmMarker - lastKm, 0);
    if (gapKm < nearest.gapKm) nearest = { gapKm, chainageKm: rangeChainageKm + kmMarker - firstKm };
    rangeChainageKm += lastKm - firstKm;
    firstKm = nextKm;
  }
  return nearest.chainageKm;
}

export function toKmMarker(road: MarkedRoad, chainageKm: number): number {
  let kmMarker = (road.kmStart ?? 0) + chainageKm;
  for (const { lastKm, nextKm } of road.kmBreaks ?? []) {
    if (kmMarker <= lastKm) break;
    kmMarker += nextKm - lastKm;
  }
  return kmMarker;
}
