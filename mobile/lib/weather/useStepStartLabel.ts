/** The label for a forecast step's start time. */
import type { TimeZone } from '@lajur/core/schemas';
import type { ForecastStep } from '@lajur/core/weather';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/lib/i18n/LanguageProvider';
import { formatZonedTimestamp } from '@/lib/i18n/zonedTimes';

/** The returned function gives "Now" for a step that has started, else "From 16:00 WIB". */
export function useStepStartLabel(
  timeZone: TimeZone | undefined,
  nowMs: number,
): (step: ForecastStep) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return ({ startMs }) =>
    startMs <= nowMs
      ? t('weather.now')
      : t('weather.from', { time: formatZonedTimestamp(startMs, nowMs, language, timeZone) });
}
