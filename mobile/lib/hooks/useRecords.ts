/** Subscribes a component to one kind of the user's own records. */
import { useStore } from 'zustand';
import { useRuntime } from '@/lib/runtime/context';
import type { RecordDefinition, RecordState, RecordStore } from '@/lib/storage/recordStore';

export function useRecords<Item>(
  definition: RecordDefinition<Item>,
): RecordState<Item> & { store: RecordStore<Item> } {
  const store = useRuntime().getRecordStore(definition);
  return { ...useStore(store.state), store };
}
