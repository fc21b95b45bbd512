/** Formats times in a road's time zone, whatever the device's zone is. */
import { formatZonedClock, toZonedDate } from '@lajur/core/formats';
import type { Language } from '@lajur/core/formats';
import type { TimeZone } from '@lajur/core/schemas';
import { formatCalendarDate } from './dates';

/** Returns `11.00 WIB`, preceded by the date unless it is today in `timeZone`. */
export function formatZonedTimestamp(
  epochMs: number,
  nowMs: number,
  language: Language,
  timeZone: TimeZone = 'WIB',
): string {
  const clock = `${formatZonedClock(epochMs, timeZone, language)} ${timeZone}`;
  const date = toZonedDate(epochMs, timeZone);
  const today = toZonedDate(nowMs, timeZone);
  if (date === today) return clock;
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return `${formatCalendarDate(date, language, isThisYear ? 'd MMM' : 'd MMM yyyy')}, ${clock}`;
}
