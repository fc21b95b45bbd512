/** Stores the user's own records, one row each, so a corrupt row affects no other and is never overwritten. */
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { listKeys } from './keyValueStorage';
import type { KeyValueStorage } from './keyValueStorage';
import { createSerialQueue } from './serialQueue';

export interface RecordDefinition<Item> {
  keyPrefix: string;
  schema: z.ZodType<Item>;
  getId: (record: Item) => string;
}

export interface RecordState<Item> {
  /** Unordered. Changes only after the write has finished. */
  records: readonly Item[];
  isLoaded: boolean;
  /** True when the key listing or at least one row could not be read. */
  hasUnreadableRows: boolean;
}

/** Operations run in call order, and reject without changing `state` when the write fails. */
export interface RecordStore<Item> {
  state: StoreApi<RecordState<Item>>;
  /** Never rejects: failures set `hasUnreadableRows`. */
  load(): Promise<void>;
  save(record: Item): Promise<void>;
  /** Calls `applyChange` with the latest value. Resolves to undefined when no record has `id`. */
  update(id: string, applyChange: (record: Item) => Item): Promise<Item | undefined>;
  remove(id: string): Promise<void>;
}

export function createRecordStore<Item>(
  storage: KeyValueStorage,
  { keyPrefix, schema, getId }: RecordDefinition<Item>,
): RecordStore<Item> {
  const enqueueTask = createSerialQueue();
  const state = createStore<RecordState<Item>>(() => ({
    records: [],
    isLoaded: false,
    hasUnreadableRows: false,
  }));

  async function readRecord(key: string): Promise<Item> {
    return schema.parse(JSON.parse((await storage.getItem(key)) ?? ''));
  }

  async function loadRecords(): Promise<void> {
    try {
      const keys = await listKeys(storage, keyPrefix);
      const results = await Promise.allSettled(keys.map(readRecord));
      const records = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
      state.setState({ records, isLoaded: true, hasUnreadableRows: records.length < keys.length });
    } catch {
      state.setState({ isLoaded: true, hasUnreadableRows: true });
    }
  }

  function listRecordsExcept(id: string): Item[] {
    return state.getState().records.filter((record) => getId(record) !== id);
  }

  async function saveRecord(record: Item): Promise<void> {
    // Parsing first guarantees that the row can be read back.
    await storage.setItem(`${keyPrefix}.${getId(record)}`, JSON.stringify(schema.parse(record)));
    state.setState({ records: [...listRecordsExcept(getId(record)), record] });
  }

  async function updateRecord(id: string, applyChange: (record: Item) => Item): Promise<Item | undefined> {
    const current = state.getState().records.find((record) => getId(record) === id);
    if (current === undefined) return undefined;
    const changed = applyChange(current);
    if (changed !== current) await saveRecord(changed);
    return changed;
  }

  async function removeRecord(id: string): Promise<void> {
    await storage.removeItem(`${keyPrefix}.${id}`);
    state.setState({ records: listRecordsExcept(id) });
  }

  return {
    state,
    load: () => enqueueTask(loadRecords),
    save: (record) => enqueueTask(() => saveRecord(record)),
    update: (id, applyChange) => enqueueTask(() => updateRecord(id, applyChange)),
    remove: (id) => enqueueTask(() => removeRecord(id)),
  };
}
