/** The large reading for the step that covers now, or for the next one with its start time. */
import type { TimeZone } from '@lajur/core/schemas';
import type { ForecastStep } from '@lajur/core/weather';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FreshnessPill } from '@/components/ui/FreshnessPill';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { ContentState } from '@/lib/offline/useContentQuery';
import { formatTemperature } from '@/lib/weather/formatTemperature';
import { ConditionIcon } from './ConditionIcon';

const MAX_READING_FONT_SCALE = 1.3;

interface CurrentReadingProps {
  step: ForecastStep;
  startLabel: string;
  timeZone: TimeZone;
  state: ContentState<unknown>;
}

export function CurrentReading({ step, startLabel, timeZone, state }: CurrentReadingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="current-reading" className="p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" tone="muted" role="heading" aria-level={2} className="shrink">
          {startLabel} · {step.segment}
        </Text>
        <FreshnessPill state={state} />
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="hero" tabular maxFontSizeMultiplier={MAX_READING_FONT_SCALE}>
            {formatTemperature(step.tempC)}
          </Text>
          <Text variant="heading">{t(`weather.conditions.${step.condition}`)}</Text>
          {step.rainProb !== null && (
            <Text variant="caption" tone="muted">
              {t('weather.rainChance', { percent: step.rainProb })}
            </Text>
          )}
        </View>
        <ConditionIcon step={step} timeZone={timeZone} size={88} />
      </View>
    </Card>
  );
}
