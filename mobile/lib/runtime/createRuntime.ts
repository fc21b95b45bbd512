/** Builds the long-lived objects of one app launch, and restores the saved content into them. */
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { createFeedCache } from '@/lib/offline/feedCache';
import type { FeedCache } from '@/lib/offline/feedCache';
import { createQueryClient, REFERENCE_QUERY_KEY } from '@/lib/offline/queryClient';
import { createReferenceCache } from '@/lib/offline/referenceCache';
import type { ReferenceCache } from '@/lib/offline/referenceCache';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { createRecordStore } from '@/lib/storage/recordStore';
import type { RecordDefinition, RecordStore } from '@/lib/storage/recordStore';
import type { Adapters } from './adapters';

export interface Runtime {
  adapters: Adapters;
  queryClient: QueryClient;
  referenceCache: ReferenceCache;
  /** The outcome of the most recent content request. */
  readStatus: StoreApi<{ hasFailed: boolean }>;
  /** Returns the one store for `definition`, and starts loading it on the first call. */
  getRecordStore<Item>(definition: RecordDefinition<Item>): RecordStore<Item>;
}

/** Wraps `storage` so that a failed write evicts the cached feeds and is retried once. */
function createEvictingStorage(storage: KeyValueStorage, feedCache: FeedCache): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
    async setItem(key, value) {
      try {
        await storage.setItem(key, value);
      } catch {
        await feedCache.evict();
        await storage.setItem(key, value);
      }
    },
  };
}

export async function createRuntime(adapters: Adapters): Promise<Runtime> {
  const readStatus = createStore(() => ({ hasFailed: false }));
  const queryClient = createQueryClient((hasFailed) => readStatus.setState({ hasFailed }));
  const referenceCache = createReferenceCache(adapters.storage);
  const feedCache = createFeedCache(adapters.storage, queryClient);
  const recordStorage = createEvictingStorage(adapters.storage, feedCache);
  const recordStores = new Map<string, unknown>();

  const [saved] = await Promise.all([referenceCache.load(), feedCache.restore()]);
  if (saved) queryClient.setQueryData(REFERENCE_QUERY_KEY, saved.snapshot, { updatedAt: saved.fetchedAtMs });

  function getRecordStore<Item>(definition: RecordDefinition<Item>): RecordStore<Item> {
    if (!recordStores.has(definition.keyPrefix)) {
      const store = createRecordStore(recordStorage, definition);
      recordStores.set(definition.keyPrefix, store);
      void store.load();
    }
    return recordStores.get(definition.keyPrefix) as RecordStore<Item>;
  }

  return { adapters, queryClient, referenceCache, readStatus, getRecordStore };
}
