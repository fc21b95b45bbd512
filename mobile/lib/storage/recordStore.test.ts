import { z } from 'zod';
import { createMemoryStorage } from '@/test/memoryStorage';
import { createRecordStore } from './recordStore';

const DEFINITION = {
  keyPrefix: 'counters',
  schema: z.object({ id: z.string(), count: z.int() }),
  getId: (record) => record.id,
};
const RECORD = { id: 'first', count: 0 };

async function loadStore(storage) {
  const store = createRecordStore(storage, DEFINITION);
  await store.load();
  return store;
}

function createStorageWithRecord() {
  return createMemoryStorage({ 'counters.first': JSON.stringify(RECORD) });
}

test('a saved record is loaded by the next store', async () => {
  const storage = createMemoryStorage();
  await (await loadStore(storage)).save(RECORD);
  expect((await loadStore(storage)).state.getState().records).toEqual([RECORD]);
});

test('a failed write leaves the state unchanged', async () => {
  const storage = createStorageWithRecord();
  const store = await loadStore(storage);
  storage.shouldRejectWrite = () => true;
  await expect(store.save({ ...RECORD, count: 1 })).rejects.toThrow('SQLITE_FULL');
  expect(store.state.getState().records).toEqual([RECORD]);
});

test('concurrent updates each see the previous result', async () => {
  const store = await loadStore(createStorageWithRecord());
  const incrementCount = () => store.update('first', (record) => ({ ...record, count: record.count + 1 }));
  await Promise.all([incrementCount(), incrementCount(), incrementCount()]);
  expect(store.state.getState().records).toEqual([{ id: 'first', count: 3 }]);
});

test('an update does not restore a removed record', async () => {
  const storage = createStorageWithRecord();
  const store = await loadStore(storage);
  await Promise.all([store.remove('first'), store.update('first', (record) => ({ ...record }))]);
  expect(storage.rows.size).toBe(0);
});

test('a corrupt row hides no other record', async () => {
  const storage = createStorageWithRecord();
  storage.rows.set('counters.corrupt', '{"id":');
  expect((await loadStore(storage)).state.getState()).toMatchObject({
    records: [RECORD],
    hasUnreadableRows: true,
  });
});

test('a save after a failed load keeps the stored rows', async () => {
  const storage = createStorageWithRecord();
  const store = await loadStore({ ...storage, getAllKeys: () => Promise.reject(new Error('SQLITE_BUSY')) });
  await store.save({ id: 'second', count: 2 });
  expect([...storage.rows.keys()]).toEqual(['counters.first', 'counters.second']);
});
