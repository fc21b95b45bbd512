/** The longest stretch with no known fuel and with no known charger, and the last stop before each. */
import { formatDistance } from '@lajur/core/formats';
import { ENERGY_FACILITIES } from '@lajur/core/trips';
import type { FacilityGap, TripSheet } from '@lajur/core/trips';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { FACILITY_ICONS } from '@/constants/facilities';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function EnergyGapsCard({ longestGaps }: Pick<TripSheet, 'longestGaps'>): ReactElement {
  const { t, language } = useTranslation();

  function describeGapStart({ lastStop, nextStop }: FacilityGap): string {
    if (!lastStop) return t(nextStop ? 'trip.gap.fromEntry' : 'trip.gap.wholeRoute');
    return t('trip.gap.afterStop', {
      km: Math.floor(lastStop.restArea.kmMarker),
      road: lastStop.leg.road.name,
    });
  }

  return (
    <Card>
      {ENERGY_FACILITIES.map((facility, index) => (
        <ListRow
          key={facility}
          title={t(`trip.gap.${facility}`)}
          subtitle={describeGapStart(longestGaps[facility])}
          leading={<TintedIcon name={FACILITY_ICONS[facility]} tone="info" />}
          trailing={
            <Text variant="strong" tabular>
              {formatDistance(longestGaps[facility].lengthKm, language)}
            </Text>
          }
          hasDivider={index > 0}
        />
      ))}
      <Text variant="caption" tone="muted" className="px-4 pb-3">
        {t('trip.gap.hint')}
      </Text>
    </Card>
  );
}
