/** Saves a trip once. After that, it opens the saved trips. */
import { hasRoadIds } from '@lajur/core/fares';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/lib/feedback/toast';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { getDisplayClass } from '@/lib/trips/tripParams';
import type { Trip } from '@/lib/trips/tripParams';
import { useSavedTrips } from '@/lib/trips/useSavedTrips';

function isSameTrip(trip: Trip, otherTrip: Trip): boolean {
  return (
    trip.entryGateId === otherTrip.entryGateId &&
    trip.exitGateId === otherTrip.exitGateId &&
    getDisplayClass(trip) === getDisplayClass(otherTrip) &&
    hasRoadIds(trip, otherTrip.roadIds)
  );
}

export function SaveTripButton({ trip, className }: { trip: Trip; className?: string }): ReactElement {
  const { t } = useTranslation();
  const { trips, isLoaded, store } = useSavedTrips();
  const [isSaving, setIsSaving] = useState(false);
  const isSaved = trips.some((savedTrip) => isSameTrip(savedTrip, trip));

  async function saveTrip(): Promise<void> {
    setIsSaving(true);
    try {
      await store.save({ ...trip, id: randomUUID(), createdAt: new Date().toISOString() });
      showToast(t('trip.savedToast'), 'success');
    } catch {
      showToast(t('common.saveFailed'), 'warning');
    }
    setIsSaving(false);
  }

  return (
    <Button
      label={t(isSaved ? 'trip.saved' : 'trip.save')}
      icon={isSaved ? 'bookmark-check' : 'bookmark-outline'}
      variant="secondary"
      size="compact"
      isBusy={isSaving || !isLoaded}
      onPress={isSaved ? () => router.navigate('/saved-trips') : saveTrip}
      className={className}
    />
  );
}
