/** The e-toll balance to prepare, one way and with the way back. */
import { isTotalApproximate } from '@lajur/core/fares';
import type { TripBalance } from '@lajur/core/trips';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FareAmount } from '@/components/fare/FareAmount';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { getDisplayClass } from '@/lib/trips/tripParams';
import type { PricedTrip } from '@/lib/trips/tripParams';
import { formatGatePair } from '@/lib/trips/tripText';

export function BalanceCard({ trip, fare, balance }: PricedTrip & { balance: TripBalance }): ReactElement {
  const { t } = useTranslation();
  const vehicleClass = getDisplayClass(trip);
  return (
    <Card testID="trip-balance" className="border-l-4 border-amber">
      <View className="gap-0.5 p-4">
        <Text variant="strong">{formatGatePair(fare.route.entryGate, fare.route.exitGate)}</Text>
        <Text variant="caption" tone="muted">
          {`${t('trip.balance')} · ${t('fare.classLabel', { vehicleClass })}`}
        </Text>
        <FareAmount amountIdr={balance.outbound[vehicleClass]} variant="display" />
        <Text variant="caption">{t('trip.sameCard')}</Text>
        {isTotalApproximate(fare, vehicleClass) && (
          <Text variant="caption" tone="warning">
            {t('fare.approximateHint')}
          </Text>
        )}
      </View>
      <View className="border-t border-line px-4 py-3">
        <View className="flex-row flex-wrap gap-3">
          {(['inbound', 'roundTrip'] as const).map((part) => (
            <View key={part} className="min-w-[45%] grow">
              <Text variant="caption" tone="muted">
                {t(`trip.${part}`)}
              </Text>
              <FareAmount amountIdr={balance[part][vehicleClass]} />
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}
