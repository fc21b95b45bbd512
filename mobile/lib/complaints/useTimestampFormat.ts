/** Formats the times in a complaint. */
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatTimestamp } from '@/lib/i18n/dates';
import { useLanguage } from '@/lib/i18n/LanguageProvider';

/** The returned function takes an ISO 8601 instant. */
export function useTimestampFormat(): (instant: string) => string {
  const nowMs = useNowMs();
  const language = useLanguage();
  return (instant) => formatTimestamp(Date.parse(instant), nowMs, language);
}
