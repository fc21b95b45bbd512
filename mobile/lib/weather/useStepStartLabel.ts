/** The label for a forecast step's start time. */
import type { TimeZone } from '@lajur/core/schemas';
import type { ForecastStep } from '@lajur/core/weather';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { formatZonedTimestamp } from '@/lib/i18n/zonedTimes';

/** The returned function gives "Now" for a step that has started, else "From 16:00 WIB". */
export function useStepStartLabel(
  timeZone: TimeZone | undefined,
  nowMs: number,
): (step: ForecastStep) => string {
  const { t, language } = useTranslation();
  return ({ startMs }) =>
    startMs <= nowMs
      ? t('weather.now')
      : t('weather.from', { time: formatZonedTimestamp(startMs, nowMs, language, timeZone) });
}
