/** Prices a route for all five classes. Classes and directions are never inferred from each other. */
import type { TollNetwork } from '../network';
import { VEHICLE_CLASSES } from '../schemas';
import type { VehicleClass } from '../schemas';
import { isSamePlace } from './places';
import { isTariffLink } from './routeGraph';
import { findRoute } from './routes';
import { listStretches } from './stretches';
import type { Stretch, TariffSum } from './stretches';
import { createTariffLookup, selectPrice } from './tariffIndex';
import type { TariffLookup, TariffVersions } from './tariffIndex';
import type {
  ByClass,
  FareQuote,
  FareRequest,
  FareSection,
  Price,
  Route,
  RouteFailure,
  RouteFare,
} from './types';

const NO_CHARGE: Price = { amountIdr: 0, approximate: false, effectiveFrom: null };

interface RouteStretch extends Stretch {
  legIndex: number;
}

/** A pair that spans roads, and replaces the stretches from its own up to `lastIndex`. */
interface SpanningPair {
  versions: TariffVersions;
  lastIndex: number;
}

export function mapClasses<Value>(
  getValue: (vehicleClass: VehicleClass, index: number) => Value,
): ByClass<Value> {
  return {
    I: getValue('I', 0),
    II: getValue('II', 1),
    III: getValue('III', 2),
    IV: getValue('IV', 3),
    V: getValue('V', 4),
  };
}

function addPrices(sum: Price | null, price: Price | null): Price | null {
  if (!sum || !price) return null;
  if (sum.effectiveFrom === null) return price;
  if (price.effectiveFrom === null) return sum;
  return {
    amountIdr: sum.amountIdr + price.amountIdr,
    approximate: sum.approximate || price.approximate,
    effectiveFrom: sum.effectiveFrom > price.effectiveFrom ? sum.effectiveFrom : price.effectiveFrom,
  };
}

function priceStretch(candidateSums: readonly TariffSum[], classIndex: number): Price | null {
  for (const tariffSum of candidateSums) {
    let price: Price | null = NO_CHARGE;
    for (const versions of tariffSum) price = addPrices(price, selectPrice(versions, classIndex));
    if (price) return price;
  }
  return null;
}

function listRouteStretches(network: TollNetwork, route: Route, tariffs: TariffLookup): RouteStretch[] {
  const stretches: RouteStretch[] = [];
  route.legs.forEach((leg, legIndex) => {
    const { fromGate, toGate, road } = leg;
    const previousLeg = route.legs[legIndex - 1];
    if (previousLeg && isTariffLink(network, previousLeg.toGate, fromGate)) {
      stretches.push({ fromGate: previousLeg.toGate, toGate: fromGate, candidateSums: [], legIndex });
    }
    if (road.fareGroup) {
      const continuesRun = previousLeg?.road.fareGroup === road.fareGroup;
      const tariffSum = continuesRun ? [] : [tariffs.findGroupFlat(road.fareGroup)];
      stretches.push({ fromGate, toGate, candidateSums: [tariffSum], legIndex });
    } else {
      for (const stretch of listStretches(leg, tariffs)) stretches.push({ legIndex, ...stretch });
    }
  });
  return stretches;
}

/** Returns, per stretch, the pairs that span roads from its start to the end of a stretch, longest first. */
function listSpanningPairs(
  network: TollNetwork,
  stretches: readonly RouteStretch[],
  tariffs: TariffLookup,
): SpanningPair[][] {
  return stretches.map((first, firstIndex) => {
    const rows = first.fromGate === first.toGate ? [] : tariffs.listSpanningRows(first.fromGate);
    const pairs: SpanningPair[] = [];
    if (rows.length === 0) return pairs;
    stretches.forEach((last, lastIndex) => {
      if (lastIndex < firstIndex || last.fromGate === last.toGate) return;
      const versions = rows.filter((row) => isSamePlace(network, row.toGateId, last.toGate.id));
      if (versions.length > 0) pairs.unshift({ versions, lastIndex });
    });
    return pairs;
  });
}

/** Returns the price of each leg for one class. */
function priceLegs(
  stretches: readonly RouteStretch[],
  spanningPairs: readonly SpanningPair[][],
  classIndex: number,
): (Price | null)[] {
  const legPrices: (Price | null)[] = [];
  let lastCoveredIndex = -1;
  stretches.forEach(({ legIndex, candidateSums }, index) => {
    let price: Price | null = NO_CHARGE;
    if (index > lastCoveredIndex) {
      const pair = spanningPairs[index]?.find(({ versions }) => selectPrice(versions, classIndex));
      price = pair ? selectPrice(pair.versions, classIndex) : priceStretch(candidateSums, classIndex);
      lastCoveredIndex = pair?.lastIndex ?? index;
    }
    const legPrice = legPrices[legIndex];
    legPrices[legIndex] = legPrice === undefined ? price : addPrices(legPrice, price);
  });
  return legPrices;
}

export function priceRoute(network: TollNetwork, route: Route, nowMs: number): RouteFare {
  const tariffs = createTariffLookup(network, nowMs);
  const stretches = listRouteStretches(network, route, tariffs);
  const spanningPairs = listSpanningPairs(network, stretches, tariffs);
  const legPrices = mapClasses((_, classIndex) => priceLegs(stretches, spanningPairs, classIndex));
  return {
    route,
    totals: mapClasses(
      (vehicleClass) => legPrices[vehicleClass].reduce(addPrices, NO_CHARGE)?.amountIdr ?? null,
    ),
    sections: route.legs.map((leg, legIndex) => ({
      leg,
      prices: mapClasses((vehicleClass) => legPrices[vehicleClass][legIndex] ?? null),
    })),
  };
}

function getRouteFailure(network: TollNetwork, { entryGateId, exitGateId }: FareRequest): RouteFailure {
  if (!network.gatesById.has(entryGateId) || !network.gatesById.has(exitGateId)) return 'unknown_gate';
  return isSamePlace(network, entryGateId, exitGateId) ? 'same_gate' : 'no_route';
}

export function hasAnyTotal({ totals }: RouteFare): boolean {
  return VEHICLE_CLASSES.some((vehicleClass) => totals[vehicleClass] !== null);
}

export function quoteFare(network: TollNetwork, request: FareRequest): FareQuote {
  const route = findRoute(network, request);
  if (!route)
    return { status: getRouteFailure(network, request), route, totals: mapClasses(() => null), sections: [] };
  const fare = priceRoute(network, route, request.nowMs);
  return { status: hasAnyTotal(fare) ? 'priced' : 'unpriced', ...fare };
}

export function listUnpricedSections(
  sections: readonly FareSection[],
  vehicleClass: VehicleClass,
): FareSection[] {
  return sections.filter((section) => section.prices[vehicleClass] === null);
}

export function isTotalApproximate({ totals, sections }: RouteFare, vehicleClass: VehicleClass): boolean {
  return (
    totals[vehicleClass] !== null && sections.some((section) => section.prices[vehicleClass]?.approximate)
  );
}
