/** Joins a fare with everything along its route. */
import { mapClasses, quoteFare } from '../fares';
import type { FareTotals, RouteFare, RouteLeg } from '../fares';
import { matchesFacilities } from '../geo';
import { groupBy } from '../network';
import type { TollNetwork } from '../network';
import type { Facility, LiveItem } from '../schemas';
import { findLongestGap } from './facilityGaps';
import type { FacilityGap } from './facilityGaps';
import { listLiveStops, listRestStops, sortByDistance } from './stops';
import type { TripStop } from './stops';

export const ENERGY_FACILITIES = ['fuel', 'ev_charging'] as const;
type EnergyFacility = (typeof ENERGY_FACILITIES)[number];

export interface TripBalance {
  outbound: FareTotals;
  inbound: FareTotals;
  roundTrip: FareTotals;
}

interface SheetSection {
  leg: RouteLeg;
  stops: TripStop[];
}

export interface TripSheet {
  balance: TripBalance;
  longestGaps: Record<EnergyFacility, FacilityGap>;
  /** One per leg, in driving order. */
  sections: SheetSection[];
}

/** The inbound trip is priced separately, because a road can charge its two directions differently. */
function getBalance(
  network: TollNetwork,
  { route, totals: outbound }: RouteFare,
  nowMs: number,
): TripBalance {
  const { totals: inbound } = quoteFare(network, {
    entryGateId: route.exitGate.id,
    exitGateId: route.entryGate.id,
    roadIds: [...route.roadIds].reverse(),
    nowMs,
  });
  const roundTrip = mapClasses((vehicleClass) => {
    const outboundIdr = outbound[vehicleClass];
    const inboundIdr = inbound[vehicleClass];
    return outboundIdr === null || inboundIdr === null ? null : outboundIdr + inboundIdr;
  });
  return { outbound, inbound, roundTrip };
}

/** `liveItems` must hold only unexpired items. */
export function buildTripSheet(
  network: TollNetwork,
  fare: RouteFare,
  liveItems: readonly LiveItem[],
  nowMs: number,
): TripSheet {
  const { route } = fare;
  const restStops = listRestStops(network, route);
  const stopsByLeg = groupBy(
    sortByDistance([...listLiveStops(route, liveItems), ...restStops]),
    (stop) => stop.leg,
  );
  return {
    balance: getBalance(network, fare, nowMs),
    longestGaps: {
      fuel: findLongestGap(route, restStops, 'fuel'),
      ev_charging: findLongestGap(route, restStops, 'ev_charging'),
    },
    sections: route.legs.map((leg) => ({ leg, stops: stopsByLeg.get(leg) ?? [] })),
  };
}

/** Keeps the rest areas that have, or may have, all of `facilities`. A filter never hides a live item. */
export function filterSections(
  sections: readonly SheetSection[],
  facilities: readonly Facility[],
): SheetSection[] {
  const matchesFilter = (stop: TripStop): boolean =>
    stop.kind === 'liveItem' || matchesFacilities(stop.restArea, facilities);
  return sections.map(({ leg, stops }) => ({ leg, stops: stops.filter(matchesFilter) }));
}
