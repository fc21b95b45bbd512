/** The icon of a forecast step, with a moon in place of the sun at night. */
import { toZonedDateTime } from '@lajur/core/formats';
import type { TimeZone, WeatherCondition } from '@lajur/core/schemas';
import type { ForecastStep } from '@lajur/core/weather';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/Text';

/** Near the equator, sunrise and sunset stay close to these times all year. */
const SUNRISE = '05:30';
const SUNSET = '18:00';

const CONDITION_ICONS: Record<WeatherCondition, { name: IconName; tone: Tone }> = {
  clear: { name: 'weather-sunny', tone: 'accent' },
  cloudy: { name: 'weather-cloudy', tone: 'muted' },
  rain: { name: 'weather-rainy', tone: 'info' },
  heavy_rain: { name: 'weather-pouring', tone: 'info' },
  storm: { name: 'weather-lightning-rainy', tone: 'danger' },
  fog: { name: 'weather-fog', tone: 'muted' },
  unknown: { name: 'cloud-question-outline', tone: 'muted' },
};

interface ConditionIconProps {
  step: ForecastStep;
  timeZone: TimeZone | undefined;
  size: number;
}

export function ConditionIcon({ step, timeZone, size }: ConditionIconProps): ReactElement {
  const clock = toZonedDateTime(step.startMs, timeZone).slice(-SUNRISE.length);
  const isNight = clock < SUNRISE || clock >= SUNSET;
  const { name, tone } = CONDITION_ICONS[step.condition];
  return (
    <Icon name={isNight && step.condition === 'clear' ? 'weather-night' : name} tone={tone} size={size} />
  );
}
