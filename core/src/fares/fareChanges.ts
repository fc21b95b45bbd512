/** Finds the published tariff changes that are about to alter a route's total. */
import { DAY_MS, toZonedDate } from '../formats';
import { memoizeByObject } from '../network';
import type { TollNetwork } from '../network';
import { VEHICLE_CLASSES } from '../schemas';
import { priceRoute } from './pricing';
import type { FareTotals, RouteFare } from './types';

const NOTICE_PERIOD_MS = 30 * DAY_MS;

interface FareChange {
  effectiveFrom: string;
  previousTotals: FareTotals;
  totals: FareTotals;
}

const listEffectiveDates = memoizeByObject((network: TollNetwork): string[] =>
  [...new Set(network.tariffRows.map((row) => row.effectiveFrom))].sort(),
);

/** Returns an instant at which it is `date` in all three Indonesian time zones. */
export function toMiddayMs(date: string): number {
  return Date.parse(`${date}T12:00:00+07:00`);
}

/** Returns the changes of the next 30 days in date order. */
export function listFareChanges(network: TollNetwork, fare: RouteFare, nowMs: number): FareChange[] {
  const timeZone = fare.route.legs[0]?.road.timeZone;
  const today = toZonedDate(nowMs, timeZone);
  const lastDate = toZonedDate(nowMs + NOTICE_PERIOD_MS, timeZone);
  const changes: FareChange[] = [];
  for (const effectiveFrom of listEffectiveDates(network)) {
    if (effectiveFrom <= today || effectiveFrom > lastDate) continue;
    const previousTotals = changes.at(-1)?.totals ?? fare.totals;
    const { totals } = priceRoute(network, fare.route, toMiddayMs(effectiveFrom));
    if (VEHICLE_CLASSES.some((vehicleClass) => totals[vehicleClass] !== previousTotals[vehicleClass])) {
      changes.push({ effectiveFrom, previousTotals, totals });
    }
  }
  return changes;
}
