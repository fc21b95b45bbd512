/** The text and JSON output of `lajur fare`. */
import { listUnpricedSections, listViaRoads, mapClasses } from '@lajur/core/fares';
import type { ByClass, FareQuote, FareSection, Route, RouteFare } from '@lajur/core/fares';
import { formatDecimal, formatDistance, formatRupiah } from '@lajur/core/formats';
import { VEHICLE_CLASSES } from '@lajur/core/schemas';

const AMOUNT_COLUMN_WIDTH = 15;

function listViaNames(route: Route, fares: readonly RouteFare[]): string[] {
  const routes = fares.map((fare) => fare.route);
  return listViaRoads(route, routes).map((road) => road.name);
}

function roundDistance(distanceKm: number): number {
  return Number(formatDecimal(distanceKm, 'en'));
}

function toSectionJson({ leg, prices }: FareSection): object {
  return {
    roadId: leg.road.id,
    roadName: leg.road.name,
    fromGateId: leg.fromGate.id,
    toGateId: leg.toGate.id,
    direction: leg.direction,
    distanceKm: roundDistance(leg.distanceKm),
    amounts: mapClasses((vehicleClass) => prices[vehicleClass]?.amountIdr ?? null),
    effectiveFrom: mapClasses((vehicleClass) => prices[vehicleClass]?.effectiveFrom ?? null),
    approximateClasses: VEHICLE_CLASSES.filter((vehicleClass) => prices[vehicleClass]?.approximate),
  };
}

/** `fares` holds the shortest route first, and is empty when `quote` has no route. */
export function toFareJson(quote: FareQuote, fares: readonly RouteFare[]): object {
  const [shortest = { totals: quote.totals, sections: [] }, ...alternatives] = fares.map((fare) => ({
    totals: fare.totals,
    distanceKm: roundDistance(fare.route.distanceKm),
    via: listViaNames(fare.route, fares),
    sections: fare.sections.map(toSectionJson),
  }));
  return { ...shortest, alternatives };
}

function describeSection({ leg }: FareSection): string {
  return `${leg.road.name}: ${leg.fromGate.name} → ${leg.toGate.name}`;
}

function formatAmount(amountIdr: number | null, isApproximate = false): string {
  return amountIdr === null ? '-' : `${isApproximate ? '~' : ''}${formatRupiah(amountIdr)}`;
}

function formatFareTable({ sections, totals }: RouteFare): string {
  const labelWidth = Math.max(...sections.map((section) => describeSection(section).length));
  const formatRow = (label: string, cells: ByClass<string>): string =>
    label.padEnd(labelWidth) +
    VEHICLE_CLASSES.map((key) => cells[key].padStart(AMOUNT_COLUMN_WIDTH)).join('');
  const sectionRows = sections.map((section) => {
    const cells = mapClasses((vehicleClass) => {
      const price = section.prices[vehicleClass];
      return price?.effectiveFrom === null
        ? 'included'
        : formatAmount(price?.amountIdr ?? null, price?.approximate);
    });
    return formatRow(describeSection(section), cells);
  });
  const headingCells = mapClasses((vehicleClass) => `Class ${vehicleClass}`);
  const totalCells = mapClasses((vehicleClass) => formatAmount(totals[vehicleClass]));
  return [formatRow('', headingCells), ...sectionRows, formatRow('Estimated total', totalCells)].join('\n');
}

export function formatFareText(fares: readonly RouteFare[]): string {
  const blocks = fares.map((fare, index) => {
    const { entryGate, exitGate, distanceKm } = fare.route;
    const title = index === 0 ? `${entryGate.name} → ${exitGate.name}` : `Alternative ${index}`;
    const via = listViaNames(fare.route, fares).join(', ');
    return `${title}, ${formatDistance(distanceKm, 'en')}${via && `, via ${via}`}\n${formatFareTable(fare)}`;
  });
  return blocks.join('\n\n');
}

export function describeMissingFare(quote: FareQuote): string {
  const reason = quote.route
    ? `No tariff is published for ${listUnpricedSections(quote.sections, 'I').map(describeSection).join('; ')}.`
    : 'The published network has no route between the two gates.';
  return `No fare found for this pair. ${reason}`;
}
