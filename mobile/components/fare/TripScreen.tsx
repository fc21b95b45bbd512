/** The shared layout of the screens that show one trip: reads the route parameters, prices the trip and offers Share. */
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import type { ComponentType, ReactElement } from 'react';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useReference } from '@/lib/offline/ReferenceProvider';
import { parseTripParams } from '@/lib/trips/tripParams';
import type { PricedTrip } from '@/lib/trips/tripParams';
import { formatGatePair } from '@/lib/trips/tripText';
import { useFareQuote } from '@/lib/trips/useFareQuote';
import { RouteFailureState } from './RouteFailureState';
import { ShareTripButton } from './ShareTripButton';

interface TripScreenProps {
  /** Defaults to the names of the two gates. */
  title?: string;
  testID: string;
  Body: ComponentType<PricedTrip>;
}

export function TripScreen({ title, testID, Body }: TripScreenProps): ReactElement {
  const { t } = useTranslation();
  const { entry, exit, roads, class: vehicleClass } = useLocalSearchParams();
  const trip = useMemo(
    () => parseTripParams({ entry, exit, roads, class: vehicleClass }),
    [entry, exit, roads, vehicleClass],
  );
  const quote = useFareQuote(trip);
  const defaultTitle = quote.route
    ? formatGatePair(quote.route.entryGate, quote.route.exitGate)
    : t('fare.title');
  return (
    <Screen
      title={title ?? defaultTitle}
      testID={testID}
      actions={quote.route && <ShareTripButton trip={trip} fare={quote} />}
    >
      <ContentBoundary state={useReference()}>
        {() =>
          quote.route ? <Body trip={trip} fare={quote} /> : <RouteFailureState failure={quote.status} />
        }
      </ContentBoundary>
    </Screen>
  );
}
