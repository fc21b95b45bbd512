/** All saved trips, to run again or delete. */
import type { SavedTrip } from '@lajur/core/schemas';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { UnreadableRecordsNotice } from '@/components/ui/UnreadableRecordsNotice';
import { showToast } from '@/lib/feedback/toast';
import { useScrollProps } from '@/lib/hooks/useScrollProps';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useReference, useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { formatTripTitle } from '@/lib/trips/tripText';
import { useSavedTrips } from '@/lib/trips/useSavedTrips';
import { SavedTripRow } from './SavedTripRow';

function NoSavedTrips(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="bookmark-outline" title={t('trip.empty')} hint={t('trip.emptyHint')}>
      <Button label={t('trip.checkFare')} onPress={() => router.dismissTo('/fare')} />
    </EmptyState>
  );
}

function SavedTripList(): ReactElement {
  const { t } = useTranslation();
  const network = useTollNetwork();
  const { trips, isLoaded, store } = useSavedTrips();
  const [tripToDelete, setTripToDelete] = useState<SavedTrip | null>(null);

  function deleteTrip(trip: SavedTrip): void {
    setTripToDelete(null);
    store.remove(trip.id).then(
      () => showToast(t('trip.deleted'), 'warning'),
      () => showToast(t('trip.deleteFailed'), 'warning'),
    );
  }

  return (
    <>
      <FlashList
        {...useScrollProps()}
        data={trips}
        keyExtractor={(trip) => trip.id}
        renderItem={({ item: trip }) => (
          <Card className="mb-3 flex-row items-center pr-1">
            <SavedTripRow trip={trip} className="flex-1 pr-1" />
            <IconButton
              icon="trash-can-outline"
              tone="muted"
              label={t('trip.delete', { trip: formatTripTitle(network, trip, t) })}
              onPress={() => setTripToDelete(trip)}
            />
          </Card>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={isLoaded ? NoSavedTrips : null}
        ListFooterComponent={<UnreadableRecordsNotice store={store} />}
      />
      {tripToDelete && (
        <ConfirmSheet
          title={t('trip.deleteTitle')}
          message={formatTripTitle(network, tripToDelete, t)}
          confirmLabel={t('common.delete')}
          confirmIcon="trash-can-outline"
          isDestructive
          onConfirm={() => deleteTrip(tripToDelete)}
          onClose={() => setTripToDelete(null)}
        />
      )}
    </>
  );
}

export function SavedTripsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('trip.savedTrips')} testID="saved-trips-screen">
      <ContentBoundary state={useReference()}>{() => <SavedTripList />}</ContentBoundary>
    </Screen>
  );
}
