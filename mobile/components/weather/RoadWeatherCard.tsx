/** A summary of a road's weather: the current step of each segment. */
import type { Road } from '@lajur/core/schemas';
import { getForecastWindow } from '@lajur/core/weather';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { CardTitleRow } from '@/components/ui/CardTitleRow';
import { FreshnessPill } from '@/components/ui/FreshnessPill';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { describeMissingForecast } from '@/lib/weather/describeMissingForecast';
import { formatTemperature } from '@/lib/weather/formatTemperature';
import { openRoadWeather } from '@/lib/weather/openRoadWeather';
import { useRoadForecast } from '@/lib/weather/useRoadForecast';
import { useStepStartLabel } from '@/lib/weather/useStepStartLabel';
import { ConditionIcon } from './ConditionIcon';
import { SourceCredit } from './SourceCredit';

export function RoadWeatherCard({ road }: { road: Road }): ReactElement {
  const { t } = useTranslation();
  const { state, segments, nowMs } = useRoadForecast(road);
  const describeStart = useStepStartLabel(road.timeZone, nowMs);
  const steps = segments.flatMap((segment) => getForecastWindow(segment.forecasts, nowMs).current ?? []);
  return (
    <Card>
      <CardTitleRow icon="weather-partly-rainy" title={t('weather.title')}>
        <FreshnessPill state={state} />
      </CardTitleRow>
      {steps.map((step) => (
        <ListRow
          key={step.segment}
          leading={<ConditionIcon step={step} timeZone={road.timeZone} size={28} />}
          title={t(`weather.conditions.${step.condition}`)}
          subtitle={`${step.segment} · ${describeStart(step)}`}
          trailing={
            <Text variant="title" tabular>
              {formatTemperature(step.tempC)}
            </Text>
          }
          hasDivider
          onPress={() => openRoadWeather(road.id, step.segment)}
        />
      ))}
      <SourceCredit steps={steps} className="border-t border-line px-4 py-2" />
      {steps.length === 0 && (
        <Text tone="muted" className="border-t border-line px-4 py-3">
          {describeMissingForecast(state, t)}
        </Text>
      )}
    </Card>
  );
}
