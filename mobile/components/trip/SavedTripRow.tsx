/** A saved trip with today's fare and the reports on its route. Pressing it runs the fare check again. */
import { isClosure } from '@lajur/core/live';
import type { SavedTrip } from '@lajur/core/schemas';
import { formatDistance } from '@lajur/core/formats';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FareAmount } from '@/components/fare/FareAmount';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { getDisplayClass, openTripScreen } from '@/lib/trips/tripParams';
import { formatTripTitle } from '@/lib/trips/tripText';
import { useFareQuote } from '@/lib/trips/useFareQuote';
import { useLiveStops } from '@/lib/trips/useLiveStops';

interface SavedTripRowProps {
  trip: SavedTrip;
  hasDivider?: boolean;
  className?: string;
}

export function SavedTripRow({ trip, ...rowProps }: SavedTripRowProps): ReactElement {
  const { t, language } = useTranslation();
  const network = useTollNetwork();
  const { status, route, totals } = useFareQuote(trip);
  const liveStops = useLiveStops(route);
  const hasClosure = liveStops.some(({ liveItem }) => isClosure(liveItem));
  const vehicleClass = getDisplayClass(trip);
  const classLabel = t('fare.classLabel', { vehicleClass });
  const summary = route ? `${classLabel} · ${formatDistance(route.distanceKm, language)}` : classLabel;

  return (
    <ListRow
      title={formatTripTitle(network, trip, t)}
      subtitle={status === 'unknown_gate' ? t('trip.removedGateHint') : summary}
      trailing={status !== 'unknown_gate' && <FareAmount amountIdr={totals[vehicleClass]} />}
      onPress={() => openTripScreen('/trip', trip)}
      {...rowProps}
    >
      {liveStops.length > 0 && (
        <View className="items-start pt-1">
          <Badge
            label={hasClosure ? t('trip.closure') : t('trip.reportCount', { count: liveStops.length })}
            tone={hasClosure ? 'danger' : 'warning'}
          />
        </View>
      )}
    </ListRow>
  );
}
