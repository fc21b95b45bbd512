/** One segment's forecast window: the current reading, driving advice, the next steps and their source. */
import type { TimeZone } from '@lajur/core/schemas';
import { isHazardous } from '@lajur/core/weather';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { formatZonedTimestamp } from '@/lib/i18n/zonedTimes';
import type { RoadForecastState } from '@/lib/weather/useRoadForecast';
import { useStepStartLabel } from '@/lib/weather/useStepStartLabel';
import { CurrentReading } from './CurrentReading';
import { ForecastStepRow } from './ForecastStepRow';
import { SourceCredit } from './SourceCredit';

interface ForecastDetailsProps {
  roadForecast: RoadForecastState;
  timeZone: TimeZone | undefined;
}

export function ForecastDetails({ roadForecast, timeZone = 'WIB' }: ForecastDetailsProps): ReactElement {
  const { state, segment, forecastWindow, nowMs } = roadForecast;
  const { t, language } = useTranslation();
  const describeStart = useStepStartLabel(timeZone, nowMs);
  if (!segment) {
    return (
      <EmptyState icon="weather-partly-cloudy" title={t('weather.empty')} hint={t('weather.emptyHint')} />
    );
  }

  const endTime = formatZonedTimestamp(forecastWindow.endMs, nowMs, language, timeZone);
  if (!forecastWindow.current) {
    return (
      <EmptyState
        icon="weather-cloudy-clock"
        title={t('weather.ended')}
        hint={t('weather.endedHint', { time: endTime })}
      />
    );
  }

  const hazard = forecastWindow.steps.find(isHazardous);
  return (
    <>
      <CurrentReading
        step={forecastWindow.current}
        startLabel={describeStart(forecastWindow.current)}
        timeZone={timeZone}
        state={state}
      />
      {hazard && (
        <Notice
          tone="warning"
          message={t(`weather.advice.${hazard.condition}`, { when: describeStart(hazard) })}
        />
      )}
      <GroupLabel label={t('weather.nextHours', { timeZone })} />
      <Card role="list">
        {forecastWindow.steps.map((step, index) => (
          <ForecastStepRow
            key={step.time}
            step={step}
            timeZone={timeZone}
            nowMs={nowMs}
            hasDivider={index > 0}
          />
        ))}
      </Card>
      {forecastWindow.isTruncated && <Notice message={t('weather.truncated', { time: endTime })} />}
      <SourceCredit steps={forecastWindow.steps} />
    </>
  );
}
