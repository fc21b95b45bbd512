/** Persists the live, news and forecast queries. */
import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { CACHE_KEYS } from '@/constants/storage';
import { createChunkedItem } from '@/lib/storage/chunkedItem';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { REFERENCE_QUERY_KEY } from './queryClient';

const WRITE_THROTTLE_MS = 100;

export interface FeedCache {
  /** Restores the stored queries, then persists every later change. Never rejects. */
  restore(): Promise<void>;
  /** Deletes the stored rows. The queries stay in memory, and their next change is persisted again. */
  evict(): Promise<void>;
}

/** Omits request state and the save time, so the text changes only when data or its fetch time does. */
function serializeData({ buster, clientState }: PersistedClient): string {
  const queries = clientState.queries.map(({ queryKey, queryHash, state }) => ({
    queryKey,
    queryHash,
    state: {
      ...state,
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      errorUpdatedAt: 0,
      errorUpdateCount: 0,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      isInvalidated: false,
    },
  }));
  return JSON.stringify({ buster, timestamp: 1, clientState: { queries, mutations: [] } });
}

export function createFeedCache(storage: KeyValueStorage, queryClient: QueryClient): FeedCache {
  const item = createChunkedItem(storage, CACHE_KEYS.feeds);
  let storedText: string | null = null;

  function clearStoredText(): void {
    storedText = null;
  }

  // The persister needs synchronous storage, so it gets an in-memory copy that writes through.
  const persister = createSyncStoragePersister({
    throttleTime: WRITE_THROTTLE_MS,
    serialize: serializeData,
    storage: {
      getItem: () => storedText,
      removeItem: clearStoredText,
      setItem(_key, text) {
        if (text === storedText) return;
        storedText = text;
        item.write(text).catch(clearStoredText);
      },
    },
  });

  return {
    async restore() {
      storedText = await item.read().catch(() => null);
      await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(clearStoredText);
      persistQueryClientSubscribe({
        queryClient,
        persister,
        dehydrateOptions: {
          // The default drops a query's data from storage as soon as one refresh fails.
          shouldDehydrateQuery: (query) =>
            query.state.data !== undefined && query.queryKey[0] !== REFERENCE_QUERY_KEY[0],
        },
      });
    },

    async evict() {
      clearStoredText();
      await item.remove();
    },
  };
}
