/** The fare for one trip. A shared link opens this screen. */
import { hasAnyTotal, hasRoadIds } from '@lajur/core/fares';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { openTripScreen } from '@/lib/trips/tripParams';
import type { PricedTrip } from '@/lib/trips/tripParams';
import { usePrefetchForecasts } from '@/lib/trips/usePrefetchForecasts';
import { FareActions } from './FareActions';
import { ClosureNotices, FareChangeNotices, MissingTariffNotices } from './FareNotices';
import { GatesCard } from './GatesCard';
import { RoutesCard } from './RoutesCard';
import { SectionsCard } from './SectionsCard';
import { TotalsCard } from './TotalsCard';
import { TripScreen } from './TripScreen';

function FareResult({ trip, fare }: PricedTrip): ReactElement {
  const { t } = useTranslation();
  usePrefetchForecasts(fare.route);
  const hasRouteChanged = trip.roadIds.length > 0 && !hasRoadIds(fare.route, trip.roadIds);
  return (
    <ScrollBody>
      <ClosureNotices route={fare.route} />
      {hasRouteChanged && <Notice tone="warning" message={t('fare.routeChanged')} />}
      {hasAnyTotal(fare) ? (
        <TotalsCard trip={trip} fare={fare} />
      ) : (
        <EmptyState icon="cash-remove" title={t('fare.noFare')} />
      )}
      <MissingTariffNotices fare={fare} />
      <FareChangeNotices trip={trip} fare={fare} />
      <FareActions trip={trip} fare={fare} />
      <DeferredContent>
        <RoutesCard trip={trip} fare={fare} />
        <SectionsCard trip={trip} fare={fare} />
        <Card>
          <ListRow
            title={t('trip.alongRoute')}
            subtitle={t('trip.alongRouteHint')}
            leading={<TintedIcon name="timeline-text-outline" />}
            onPress={() => openTripScreen('/along-route', trip)}
          />
        </Card>
        <GatesCard route={fare.route} />
      </DeferredContent>
    </ScrollBody>
  );
}

export function FareResultScreen(): ReactElement {
  return <TripScreen testID="fare-result-screen" Body={FareResult} />;
}
