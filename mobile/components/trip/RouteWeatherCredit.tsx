/** Credits the publishers of the forecasts along a route. */
import type { Route } from '@lajur/core/fares';
import { useQueries } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { getForecastQueryOptions } from '@/lib/offline/feedQueries';
import { useAdapters } from '@/lib/runtime/context';
import { formatSources } from '@/lib/weather/formatSources';

export function RouteWeatherCredit({ route }: { route: Route }): ReactElement | null {
  const { t } = useTranslation();
  const { contentApi } = useAdapters();
  const queries = [...new Set(route.roadIds)].map((roadId) => getForecastQueryOptions(contentApi, roadId));
  const forecasts = useQueries({ queries }).flatMap((result) => result.data ?? []);
  const sources = formatSources(forecasts);
  if (sources === '') return null;
  return (
    <Text variant="caption" tone="muted" className="pt-3 text-center">
      {t('trip.weatherSource', { sources })}
    </Text>
  );
}
