/** Show on map, Navigate and Save. An exit gate with no known position has no Navigate. */
import { findPlacePosition } from '@lajur/core/fares';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SaveTripButton } from '@/components/trip/SaveTripButton';
import { Button } from '@/components/ui/Button';
import { useMapsNavigation } from '@/lib/hooks/useMapsNavigation';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { openTripScreen } from '@/lib/trips/tripParams';
import type { PricedTrip } from '@/lib/trips/tripParams';

export function FareActions({ trip, fare }: PricedTrip): ReactElement {
  const { t } = useTranslation();
  const openMapsApp = useMapsNavigation();
  const { exitGate, roadIds } = fare.route;
  const exitPosition = findPlacePosition(useTollNetwork(), exitGate);
  return (
    <View className="flex-row flex-wrap gap-2">
      {exitPosition && (
        <Button
          label={t('common.navigate')}
          icon="navigation-variant"
          onPress={() => openMapsApp(exitPosition, exitGate.name)}
          className="w-full"
        />
      )}
      <Button
        label={t('fare.showOnMap')}
        icon="map"
        variant="secondary"
        size="compact"
        onPress={() => openTripScreen('/route-map', trip)}
        className="grow basis-2/5"
      />
      <SaveTripButton trip={{ ...trip, roadIds }} className="grow basis-2/5" />
    </View>
  );
}
