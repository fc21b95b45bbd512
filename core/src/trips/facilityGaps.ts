/** Finds the longest part of a route on which no rest area is known to have a facility. */
import type { Route } from '../fares';
import type { Facility } from '../schemas';
import type { RestStop } from './stops';

export interface FacilityGap {
  lengthKm: number;
  /** The last stop with the facility before the gap; null when the gap starts at the entry. */
  lastStop: RestStop | null;
  /** Null when the gap runs to the exit. */
  nextStop: RestStop | null;
}

/** `restStops` must be in driving order. Type C sites open only in peak holidays, so they never end a gap. */
export function findLongestGap(
  route: Route,
  restStops: readonly RestStop[],
  facility: Facility,
): FacilityGap {
  const stops = restStops.filter(
    ({ restArea }) => restArea.type !== 'C' && restArea.facilities.includes(facility),
  );
  return [null, ...stops]
    .map((lastStop, index): FacilityGap => {
      const nextStop = stops[index] ?? null;
      return { lengthKm: (nextStop ?? route).distanceKm - (lastStop?.distanceKm ?? 0), lastStop, nextStop };
    })
    .reduce((longest, gap) => (gap.lengthKm > longest.lengthKm ? gap : longest));
}
