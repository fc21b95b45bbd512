/** One segment's outlook: the current reading, driving advice, the next steps and their source. */
import type { TimeZone } from '@lajur/core/schemas';
import { isHazardous } from '@lajur/core/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Notice } from '@/components/ui/Notice';
import { useLanguage } from '@/lib/i18n/LanguageProvider';
import { formatZonedTimestamp } from '@/lib/i18n/zonedTimes';
import type { RoadOutlook } from '@/lib/weather/useRoadOutlook';
import { useStepStartLabel } from '@/lib/weather/useStepStartLabel';
import { CurrentReading } from './CurrentReading';
import { ForecastStepRow } from './ForecastStepRow';
import { SourceCredit } from './SourceCredit';

interface OutlookDetailsProps {
  roadOutlook: RoadOutlook;
  timeZone: TimeZone | undefined;
}

export function OutlookDetails({ roadOutlook, timeZone = 'WIB' }: OutlookDetailsProps): ReactElement {
  const { state, segment, outlook, nowMs } = roadOutlook;
  const { t } = useTranslation();
  const language = useLanguage();
  const describeStart = useStepStartLabel(timeZone, nowMs);
  if (!segment) {
    return (
      <EmptyState icon="weather-partly-cloudy" title={t('weather.empty')} hint={t('weather.emptyHint')} />
    );
  }

  const endTime = formatZonedTimestamp(outlook.endMs, nowMs, language, timeZone);
  if (!outlook.current) {
    return (
      <EmptyState
        icon="weather-cloudy-clock"
        title={t('weather.ended')}
        hint={t('weather.endedHint', { time: endTime })}
      />
    );
  }

  const hazard = outlook.steps.find(isHazardous);
  return (
    <>
      <CurrentReading
        step={outlook.current}
        startLabel={describeStart(outlook.current)}
        timeZone={timeZone}
        state={state}
      />
      {hazard && (
        <Notice
          tone="caution"
          message={t(`weather.advice.${hazard.condition}`, { when: describeStart(hazard) })}
        />
      )}
      <GroupLabel label={t('weather.nextHours', { timeZone })} />
      <Card role="list">
        {outlook.steps.map((step, index) => (
          <ForecastStepRow
            key={step.time}
            step={step}
            timeZone={timeZone}
            nowMs={nowMs}
            hasDivider={index > 0}
          />
        ))}
      </Card>
      {outlook.isRunningOut && <Notice message={t('weather.runningOut', { time: endTime })} />}
      <SourceCredit steps={outlook.steps} />
    </>
  );
}
