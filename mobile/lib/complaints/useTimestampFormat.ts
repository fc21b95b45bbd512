/** Formats the times in a complaint. */
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatTimestamp } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** The returned function takes an ISO 8601 instant. */
export function useTimestampFormat(): (instant: string) => string {
  const nowMs = useNowMs();
  const { language } = useTranslation();
  return (instant) => formatTimestamp(Date.parse(instant), nowMs, language);
}
