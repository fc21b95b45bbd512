/** Credits the publishers of the steps on screen. */
import type { ForecastStep } from '@lajur/core/weather';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { formatSources } from '@/lib/weather/formatSources';

interface SourceCreditProps {
  steps: readonly ForecastStep[];
  className?: string;
}

export function SourceCredit({ steps, className }: SourceCreditProps): ReactElement | null {
  const { t } = useTranslation();
  const sources = formatSources(steps);
  if (sources === '') return null;
  return (
    <Text variant="caption" tone="muted" className={className}>
      {t('weather.source', { sources })}
    </Text>
  );
}
