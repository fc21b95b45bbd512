/** The newest saved trips, on Home and under the fare form. With none, it renders nothing. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useReference } from '@/lib/offline/ReferenceProvider';
import { useSavedTrips } from '@/lib/trips/useSavedTrips';
import { SavedTripRow } from './SavedTripRow';

const MAX_TRIP_COUNT = 5;

export function SavedTripsCard({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation();
  const { trips } = useSavedTrips();
  const { data: network } = useReference();
  if (!network || trips.length === 0) return null;
  return (
    <Card className={className}>
      <ListRow
        title={t('trip.savedTrips')}
        accessibleName={t('trip.showAll')}
        leading={<Icon name="bookmark" />}
        onPress={() => router.navigate('/saved-trips')}
      />
      {trips.slice(0, MAX_TRIP_COUNT).map((trip) => (
        <SavedTripRow key={trip.id} trip={trip} hasDivider />
      ))}
    </Card>
  );
}
