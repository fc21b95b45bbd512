/** Parses dates and times in ISO, Indonesian and English notation. Numeric dates put the day first. */
import { toZonedDate, UTC_OFFSET_HOURS } from '@lajur/core/formats';
import { dateSchema, dateTimeSchema, timeZoneSchema } from '@lajur/core/schemas';
import type { TimeZone } from '@lajur/core/schemas';

/** Three letters identify a month in both languages and in older spellings (Pebruari, Nopember). */
const MONTH_PREFIXES = 'jan feb|peb mar|mrt apr mei|may jun jul agu|ags|agt|aug sep okt|oct nov|nop des|dec'
  .split(' ')
  .map((prefixes) => prefixes.split('|'));

const WEEKDAY_PATTERN = /^(?:senin|selasa|rabu|kamis|jum'?at|sabtu|minggu|[a-z]{3,6}day),? /i;
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})/,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})/,
  /^(?<day>\d{1,2})[-/. ](?<month>\d{1,2}|[a-z]{3,})\.?[-/. ](?<year>\d{4}|\d{2})/i,
  /^(?<month>[a-z]{3,})\.? (?<day>\d{1,2}),? (?<year>\d{4})/i,
];
const TIME_PATTERN =
  /^(?:T|,? (?:pukul )?)(?<hour>\d{1,2})[:.](?<minute>\d{2})(?:[:.](?<second>\d{2}(?:\.\d+)?))?(?: ?(?<period>[AP]M))? ?(?<zone>Z|[+-]\d{2}:\d{2}|WIB|WITA|WIT)?$/i;

function padNumber(value: string | number): string {
  return String(value).padStart(2, '0');
}

function toMonthNumber(month: string): number {
  const prefix = month.slice(0, 3).toLowerCase();
  return Number(month) || MONTH_PREFIXES.findIndex((prefixes) => prefixes.includes(prefix)) + 1;
}

function splitDate(text: string): { date: string; timeText: string } | null {
  const dateText = text.replace(/\s+/g, ' ').replace(WEEKDAY_PATTERN, '');
  const match = DATE_PATTERNS.map((pattern) => pattern.exec(dateText)).find(Boolean);
  if (!match?.groups) return null;
  const { year = '', month = '', day = '' } = match.groups;
  const date = `${year.padStart(4, '20')}-${padNumber(toMonthNumber(month))}-${padNumber(day)}`;
  const isValid = /^(?:19|2\d)/.test(date) && dateSchema.safeParse(date).success;
  return isValid ? { date, timeText: dateText.slice(match[0].length) } : null;
}

function toUtcOffset(zone: string): string {
  const timeZone = timeZoneSchema.safeParse(zone);
  return timeZone.success ? `+${padNumber(UTC_OFFSET_HOURS[timeZone.data])}:00` : zone;
}

/** Returns an ISO time in UTC. `timeZone` applies when `text` names no zone; a bare date means midnight. */
export function parseDateTime(text: string, timeZone: TimeZone = 'WIB'): string | null {
  const parts = splitDate(text);
  const time = parts && TIME_PATTERN.exec(parts.timeText || 'T00:00')?.groups;
  if (!time) return null;
  const { hour = '', minute, second = '00', period, zone = timeZone } = time;
  const hour24 = period ? (Number(hour) % 12) + (/^p/i.test(period) ? 12 : 0) : hour;
  const dateTime = `${parts.date}T${padNumber(hour24)}:${minute}:${second}${toUtcOffset(zone.toUpperCase())}`;
  return dateTimeSchema.safeParse(dateTime).success ? new Date(dateTime).toISOString() : null;
}

/** Returns the `YYYY-MM-DD` date in `timeZone`. */
export function parseDate(text: string, timeZone?: TimeZone): string | null {
  const dateTime = parseDateTime(text, timeZone);
  return dateTime && toZonedDate(Date.parse(dateTime), timeZone);
}

/** True for `01/02/2026`, which is another date when the month comes first. */
export function isAmbiguousDate(text: string): boolean {
  const [, day, month] = /^(\d{1,2})[-/.](\d{1,2})[-/.]\d/.exec(text) ?? [];
  return Number(day) <= 12 && Number(day) !== Number(month);
}
