/** An in-memory `KeyValueStorage` whose writes can be made to fail. */
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

interface MemoryStorage extends KeyValueStorage {
  rows: Map<string, string>;
  /** The key of each successful `setItem`, in order. */
  writtenKeys: string[];
  /** Replace it to reject chosen writes. `value` is null for a removal. */
  shouldRejectWrite: (key: string, value: string | null) => boolean;
}

export function createMemoryStorage(initialRows: Record<string, string> = {}): MemoryStorage {
  const storage: MemoryStorage = {
    rows: new Map(Object.entries(initialRows)),
    writtenKeys: [],
    shouldRejectWrite: () => false,
    getItem: async (key) => storage.rows.get(key) ?? null,
    getAllKeys: async () => [...storage.rows.keys()],
    async setItem(key, value) {
      if (storage.shouldRejectWrite(key, value)) throw new Error('SQLITE_FULL: database or disk is full');
      storage.rows.set(key, value);
      storage.writtenKeys.push(key);
    },
    async removeItem(key) {
      if (storage.shouldRejectWrite(key, null)) throw new Error('SQLITE_IOERR: disk I/O error');
      storage.rows.delete(key);
    },
  };
  return storage;
}
