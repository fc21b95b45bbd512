/** The newest saved trips, on Home and under the fare form. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useReference } from '@/lib/offline/ReferenceProvider';
import { useSavedTrips } from '@/lib/trips/useSavedTrips';
import { SavedTripRow } from './SavedTripRow';

const MAX_TRIP_COUNT = 5;

interface SavedTripsCardProps {
  /** With no trips, explains how to save one instead of rendering nothing. */
  showsEmptyHint?: boolean;
}

export function SavedTripsCard({ showsEmptyHint }: SavedTripsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { trips } = useSavedTrips();
  const { data: network } = useReference();
  if (!network || (trips.length === 0 && !showsEmptyHint)) return null;
  return (
    <Card>
      <ListRow
        title={t('trip.savedTrips')}
        subtitle={trips.length === 0 ? t('trip.emptyHint') : undefined}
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
