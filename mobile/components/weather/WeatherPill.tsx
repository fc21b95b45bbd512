/** The current weather at a point on a road, as a small button that opens the forecast. */
import type { Road } from '@lajur/core/schemas';
import { FORECAST_STEP_MS } from '@lajur/core/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatTemperature } from '@/lib/weather/formatTemperature';
import { openRoadWeather } from '@/lib/weather/openRoadWeather';
import { useRoadOutlook } from '@/lib/weather/useRoadOutlook';
import { ConditionIcon } from './ConditionIcon';

export function WeatherPill({ road, kmMarker }: { road: Road; kmMarker?: number }): ReactElement | null {
  const { t } = useTranslation();
  const { outlook, nowMs } = useRoadOutlook(road, { kmMarker });
  const step = outlook.current;
  // The pill has no room for a time, so it omits a step that is too far ahead to pass for now.
  if (!step || step.startMs - nowMs > FORECAST_STEP_MS) return null;

  const temperature = formatTemperature(step.tempC);
  const condition = t(`weather.conditions.${step.condition}`);
  return (
    <Pressable
      role="button"
      aria-label={t('weather.summary', { road: road.name, condition, temperature })}
      onPress={() => openRoadWeather(road.id, step.segment)}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View className="flex-row items-center gap-1.5 rounded-full bg-raised px-3 py-1.5">
        <ConditionIcon step={step} timeZone={road.timeZone} size={18} />
        <Text variant="label" tabular>
          {temperature}
        </Text>
      </View>
    </Pressable>
  );
}
