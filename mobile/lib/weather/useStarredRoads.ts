/** The roads that the user starred in Weather. */
import { searchRoads } from '@lajur/core/network';
import { favouriteSchema } from '@lajur/core/schemas';
import type { Favourite, Road } from '@lajur/core/schemas';
import { useMemo } from 'react';
import { USER_RECORD_PREFIXES } from '@/constants/storage';
import { useRecords } from '@/lib/hooks/useRecords';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import type { RecordDefinition, RecordStore } from '@/lib/storage/recordStore';

const FAVOURITE_RECORDS: RecordDefinition<Favourite> = {
  keyPrefix: USER_RECORD_PREFIXES.favourites,
  schema: favouriteSchema,
  getId: (favourite) => favourite.roadId,
};

interface StarredRoads {
  /** Sorted by name. The star of a road that is no longer published stays stored, but is not listed. */
  starredRoads: Road[];
  store: RecordStore<Favourite>;
}

export function useStarredRoads(): StarredRoads {
  const { records, store } = useRecords(FAVOURITE_RECORDS);
  const { roadsById } = useTollNetwork();
  const starredRoads = useMemo(() => {
    const roads = records.flatMap(({ roadId }) => roadsById.get(roadId) ?? []);
    return searchRoads(roads, '');
  }, [records, roadsById]);
  return { starredRoads, store };
}
