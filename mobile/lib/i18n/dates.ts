/** Formats dates and ages in the user's language. */
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lajur/core/formats';
import type { Language } from '@lajur/core/formats';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { id } from 'date-fns/locale/id';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

const LOCALES = { id, en: enGB };

/** Formats in the device's time zone, with the date unless it is today and the year unless it is this year. */
export function formatTimestamp(epochMs: number, nowMs: number, language: Language): string {
  const datePattern = isSameYear(epochMs, nowMs) ? 'd MMM, p' : 'd MMM yyyy, p';
  return format(epochMs, isSameDay(epochMs, nowMs) ? 'p' : datePattern, { locale: LOCALES[language] });
}

/** Formats a `YYYY-MM-DD` date with a date-fns `pattern`. */
export function formatCalendarDate(isoDate: string, language: Language, pattern = 'd MMM yyyy'): string {
  return format(parseISO(isoDate), pattern, { locale: LOCALES[language] });
}

export function formatAge(epochMs: number, nowMs: number, t: TFunction): string {
  const ageMs = nowMs - epochMs;
  if (ageMs < MINUTE_MS) return t('common.age.now');
  if (ageMs < HOUR_MS) return t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
}
