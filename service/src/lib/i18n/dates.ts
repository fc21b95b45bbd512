/** Date formats of the back office. They do not depend on the server's or the browser's time zone. */
import { formatZonedClock, toZonedDate } from '@lajur/core/formats';
import type { Language } from '@lajur/core/formats';
import type { TimeZone } from '@lajur/core/schemas';
import { format, parseISO } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { id } from 'date-fns/locale/id';

/** Formats `YYYY-MM-DD` as `17 Agt 2026`. */
export function formatCalendarDate(date: string, language: Language): string {
  return format(parseISO(date), 'd MMM yyyy', { locale: language === 'id' ? id : enGB });
}

/** Formats an instant as `17 Agt 2026, 08.15 WIB`. */
export function formatTimestamp(
  instant: string | number | Date,
  language: Language,
  timeZone: TimeZone = 'WIB',
): string {
  const epochMs = new Date(instant).getTime();
  const date = formatCalendarDate(toZonedDate(epochMs, timeZone), language);
  return `${date}, ${formatZonedClock(epochMs, timeZone, language)} ${timeZone}`;
}
