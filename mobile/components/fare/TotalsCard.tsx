/** The estimated total of all five classes. Selecting a class makes the rest of the screen follow it. */
import { isTotalApproximate } from '@lajur/core/fares';
import { formatDistance } from '@lajur/core/formats';
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CardTitleRow } from '@/components/ui/CardTitleRow';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { getDisplayClass } from '@/lib/trips/tripParams';
import type { PricedTrip } from '@/lib/trips/tripParams';
import { FareAmount } from './FareAmount';
import { OptionRow } from './OptionRow';

export function TotalsCard({ trip, fare }: PricedTrip): ReactElement {
  const { t, language } = useTranslation();
  const distance = formatDistance(fare.route.distanceKm, language);
  const displayClass = getDisplayClass(trip);
  return (
    <Card testID="fare-totals">
      <CardTitleRow icon="cash" title={t('fare.estimate')}>
        <Badge label={`${t('fare.sectionCount', { count: fare.sections.length })} · ${distance}`} />
      </CardTitleRow>
      <View role="radiogroup" aria-label={t('fare.vehicleClass')}>
        {VEHICLE_CLASSES.map((vehicleClass) => {
          const isSelected = vehicleClass === displayClass;
          return (
            <OptionRow
              key={vehicleClass}
              isSelected={isSelected}
              amount={
                <FareAmount
                  amountIdr={fare.totals[vehicleClass]}
                  variant={isSelected ? 'amount' : 'strong'}
                />
              }
              onSelect={() => router.setParams({ class: vehicleClass })}
            >
              <View className={clsx(!isSelected && 'flex-row flex-wrap items-center gap-x-2')}>
                <Text variant="label" tone="accent" className="min-w-[52px]">
                  {t('fare.classLabel', { vehicleClass })}
                </Text>
                <Text variant="caption" tone="muted" className="shrink">
                  {t(`fare.classMeaning.${vehicleClass}`)}
                </Text>
              </View>
            </OptionRow>
          );
        })}
      </View>
      {isTotalApproximate(fare, displayClass) && (
        <Text variant="caption" tone="warning" className="border-t border-line px-4 py-2.5">
          {t('fare.approximateHint')}
        </Text>
      )}
    </Card>
  );
}
