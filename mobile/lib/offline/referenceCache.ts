/** Persists the reference data apart from the feeds, and rewrites it only when it changed. */
import { cacheMetaSchema } from '@lajur/core/schemas';
import type { CacheMeta } from '@lajur/core/schemas';
import { CACHE_KEYS } from '@/constants/storage';
import type { ReferenceSnapshot } from '@/lib/api/contentApi';
import { createChunkedItem } from '@/lib/storage/chunkedItem';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { decodeReference, encodeReference } from './referenceCodec';

export interface ReferenceCache {
  /** Resolves to null when nothing readable is stored. */
  load(): Promise<{ snapshot: ReferenceSnapshot; fetchedAtMs: number } | null>;
  /** Never rejects: after a failed write the previous copy stays, and the next call writes again. */
  save(snapshot: ReferenceSnapshot, fetchedAtMs: number): Promise<void>;
}

export function createReferenceCache(storage: KeyValueStorage): ReferenceCache {
  const item = createChunkedItem(storage, CACHE_KEYS.reference);
  let storedSnapshot: ReferenceSnapshot | undefined;

  /** Returns 0 when the metadata is unreadable, which makes the data stale without discarding it. */
  async function readFetchTimeMs(): Promise<number> {
    try {
      const text = await storage.getItem(CACHE_KEYS.referenceMeta);
      return Date.parse(cacheMetaSchema.parse(JSON.parse(text ?? '')).fetchedAt);
    } catch {
      return 0;
    }
  }

  return {
    async load() {
      try {
        const [text, fetchedAtMs] = await Promise.all([item.read(), readFetchTimeMs()]);
        if (text === null) return null;
        storedSnapshot = decodeReference(text);
        return { snapshot: storedSnapshot, fetchedAtMs };
      } catch {
        return null;
      }
    },

    async save(snapshot, fetchedAtMs) {
      const meta: CacheMeta = { key: CACHE_KEYS.reference, fetchedAt: new Date(fetchedAtMs).toISOString() };
      try {
        if (snapshot !== storedSnapshot) await item.write(encodeReference(snapshot));
        storedSnapshot = snapshot;
        await storage.setItem(CACHE_KEYS.referenceMeta, JSON.stringify(meta));
      } catch {
        // The downloaded data is still usable in memory.
      }
    },
  };
}
