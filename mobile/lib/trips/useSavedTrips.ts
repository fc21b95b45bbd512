/** The user's saved trips. */
import { savedTripSchema } from '@lajur/core/schemas';
import type { SavedTrip } from '@lajur/core/schemas';
import { useMemo } from 'react';
import { USER_RECORD_PREFIXES } from '@/constants/storage';
import { useRecords } from '@/lib/hooks/useRecords';
import type { RecordDefinition, RecordStore } from '@/lib/storage/recordStore';

const SAVED_TRIP_RECORDS: RecordDefinition<SavedTrip> = {
  keyPrefix: USER_RECORD_PREFIXES.trips,
  schema: savedTripSchema,
  getId: (trip) => trip.id,
};

interface SavedTrips {
  /** Newest first. */
  trips: SavedTrip[];
  isLoaded: boolean;
  store: RecordStore<SavedTrip>;
}

export function useSavedTrips(): SavedTrips {
  const { records, isLoaded, store } = useRecords(SAVED_TRIP_RECORDS);
  const trips = useMemo(
    () => [...records].sort((left, right) => (left.createdAt < right.createdAt ? 1 : -1)),
    [records],
  );
  return { trips, isLoaded, store };
}
