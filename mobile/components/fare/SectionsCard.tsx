/** Each road of the route, with its amount and its tariff's year for one class. */
import type { FareSection } from '@lajur/core/fares';
import type { VehicleClass } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CardTitleRow } from '@/components/ui/CardTitleRow';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { getDisplayClass } from '@/lib/trips/tripParams';
import type { PricedTrip } from '@/lib/trips/tripParams';
import { formatGatePair } from '@/lib/trips/tripText';
import { FareAmount } from './FareAmount';

function SectionRow({
  section,
  vehicleClass,
}: {
  section: FareSection;
  vehicleClass: VehicleClass;
}): ReactElement {
  const { t } = useTranslation();
  const { road, fromGate, toGate } = section.leg;
  const price = section.prices[vehicleClass];
  const year = price?.effectiveFrom?.slice(0, 4);
  return (
    <ListRow
      title={road.name}
      subtitle={formatGatePair(fromGate, toGate)}
      hasDivider
      trailing={
        <View className="items-end">
          {price && !year ? (
            <Text tone="muted">{t('fare.included')}</Text>
          ) : (
            <FareAmount amountIdr={price?.amountIdr ?? null} />
          )}
          {year ? (
            <Text variant="caption" tone="muted">
              {t('fare.tariffYear', { year })}
            </Text>
          ) : null}
          {price?.approximate && <Badge label={t('fare.approximate')} tone="warning" />}
        </View>
      }
    />
  );
}

export function SectionsCard({ trip, fare }: PricedTrip): ReactElement {
  const { t } = useTranslation();
  const vehicleClass = getDisplayClass(trip);
  return (
    <Card testID="fare-sections">
      <CardTitleRow icon="highway" title={t('fare.sections')}>
        <Badge label={t('fare.classLabel', { vehicleClass })} />
      </CardTitleRow>
      {fare.sections.map((section) => (
        <SectionRow key={section.leg.fromGate.id} section={section} vehicleClass={vehicleClass} />
      ))}
    </Card>
  );
}
