/** An empty feed is only the absence of reports at a time, so it is never labelled "all clear". */
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatTimestamp } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function useNoReportsText(fetchedAtMs: number): string {
  const { t, language } = useTranslation();
  return t('live.noReportsAsOf', { time: formatTimestamp(fetchedAtMs, useNowMs(), language) });
}
