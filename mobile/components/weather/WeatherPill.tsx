/** The current weather at a point on a road, as a small button that opens the forecast. */
import type { Road } from '@lajur/core/schemas';
import { FORECAST_STEP_MS } from '@lajur/core/weather';
import type { ReactElement } from 'react';
import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { formatTemperature } from '@/lib/weather/formatTemperature';
import { openRoadWeather } from '@/lib/weather/openRoadWeather';
import { useRoadForecast } from '@/lib/weather/useRoadForecast';
import { ConditionIcon } from './ConditionIcon';

export function WeatherPill({ road, kmMarker }: { road: Road; kmMarker?: number }): ReactElement | null {
  const { t } = useTranslation();
  const { forecastWindow, nowMs } = useRoadForecast(road, { kmMarker });
  const step = forecastWindow.current;
  // The pill has no space for a time, so it omits a step that starts more than `FORECAST_STEP_MS` from now.
  if (!step || step.startMs - nowMs > FORECAST_STEP_MS) return null;

  const temperature = formatTemperature(step.tempC);
  const condition = t(`weather.conditions.${step.condition}`);
  return (
    <PillButton
      accessibleName={t('weather.summary', { road: road.name, condition, temperature })}
      onPress={() => openRoadWeather(road.id, step.segment)}
    >
      <ConditionIcon step={step} timeZone={road.timeZone} size={18} />
      <Text variant="label" tabular>
        {temperature}
      </Text>
    </PillButton>
  );
}
