/** Indonesia's three time zones are fixed UTC offsets, so no time zone database is needed. */
import type { TimeZone } from '../schemas';
import type { Language } from './numbers';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const UTC_OFFSET_HOURS: Record<TimeZone, number> = { WIB: 7, WITA: 8, WIT: 9 };

/** Returns the wall-clock time in `timeZone` as `YYYY-MM-DDTHH:mm`. */
export function toZonedDateTime(epochMs: number, timeZone: TimeZone = 'WIB'): string {
  return new Date(epochMs + UTC_OFFSET_HOURS[timeZone] * HOUR_MS).toISOString().slice(0, 16);
}

/** Returns the calendar date in `timeZone` as `YYYY-MM-DD`. */
export function toZonedDate(epochMs: number, timeZone?: TimeZone): string {
  return toZonedDateTime(epochMs, timeZone).slice(0, 10);
}

/** Returns `08.15` in Indonesian and `08:15` in English. */
export function formatZonedClock(
  epochMs: number,
  timeZone: TimeZone | undefined,
  language: Language,
): string {
  const clock = toZonedDateTime(epochMs, timeZone).slice(11);
  return language === 'id' ? clock.replace(':', '.') : clock;
}
