/** An empty feed is only the absence of reports at a time, so it is never labelled "all clear". */
import { useTranslation } from 'react-i18next';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatTimestamp } from '@/lib/i18n/dates';
import { useLanguage } from '@/lib/i18n/LanguageProvider';

export function useNoReportsText(fetchedAtMs: number): string {
  const { t } = useTranslation();
  return t('live.noReportsAsOf', { time: formatTimestamp(fetchedAtMs, useNowMs(), useLanguage()) });
}
