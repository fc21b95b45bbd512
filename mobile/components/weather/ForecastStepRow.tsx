/** One three-hour step: its time in the road's zone, condition, chance of rain and temperature. */
import { DAY_MS, formatZonedClock, toZonedDate } from '@lajur/core/formats';
import type { TimeZone } from '@lajur/core/schemas';
import type { ForecastStep } from '@lajur/core/weather';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatCalendarDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { formatTemperature } from '@/lib/weather/formatTemperature';
import { ConditionIcon } from './ConditionIcon';

const LIKELY_RAIN_PERCENT = 50;

interface ForecastStepRowProps {
  step: ForecastStep;
  timeZone: TimeZone;
  nowMs: number;
  hasDivider: boolean;
}

/** Returns nothing for a step later today. */
function useDayLabel({ step, timeZone, nowMs }: ForecastStepRowProps): string | undefined {
  const { t, language } = useTranslation();
  const date = toZonedDate(step.startMs, timeZone);
  if (step.startMs <= nowMs) return t('weather.now');
  if (date === toZonedDate(nowMs, timeZone)) return undefined;
  if (date === toZonedDate(nowMs + DAY_MS, timeZone)) return t('weather.tomorrow');
  return formatCalendarDate(date, language, 'd MMM');
}

function RainChance({ percent }: { percent: number }): ReactElement {
  const tone = percent >= LIKELY_RAIN_PERCENT ? 'info' : 'muted';
  return (
    <View className="flex-row items-center gap-0.5">
      <Icon name="water" tone={tone} size={14} />
      <Text variant="caption" tone={tone} tabular>
        {percent}%
      </Text>
    </View>
  );
}

export function ForecastStepRow(props: ForecastStepRowProps): ReactElement {
  const { step, timeZone, hasDivider } = props;
  const { t, language } = useTranslation();
  const dayLabel = useDayLabel(props);
  const clock = formatZonedClock(step.startMs, timeZone, language);
  const condition = t(`weather.conditions.${step.condition}`);
  const temperature = formatTemperature(step.tempC);
  const rainChance = step.rainProb !== null && t('weather.rainChance', { percent: step.rainProb });

  return (
    <View
      accessible
      role="listitem"
      aria-label={[dayLabel, clock, condition, temperature, rainChance].filter(Boolean).join(', ')}
      className={clsx(
        'min-h-14 flex-row flex-wrap items-center gap-x-3 px-4 py-2',
        hasDivider && 'border-t border-line',
      )}
    >
      <View className="min-w-16">
        <Text variant="strong" tabular>
          {clock}
        </Text>
        {dayLabel !== undefined && (
          <Text variant="tag" tone="muted">
            {dayLabel}
          </Text>
        )}
      </View>
      <View className="max-w-full grow flex-row items-center gap-3">
        <ConditionIcon step={step} timeZone={timeZone} size={28} />
        <View className="shrink">
          <Text>{condition}</Text>
          {step.rainProb !== null && <RainChance percent={step.rainProb} />}
        </View>
      </View>
      <Text variant="heading" tabular className="ml-auto">
        {temperature}
      </Text>
    </View>
  );
}
