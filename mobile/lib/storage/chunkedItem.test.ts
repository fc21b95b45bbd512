import { createMemoryStorage } from '@/test/memoryStorage';
import { createChunkedItem } from './chunkedItem';

const OLD_TEXT = 'a'.repeat(700_000);
const NEW_TEXT = 'b'.repeat(700_000);

async function createWrittenItem(text = OLD_TEXT) {
  const storage = createMemoryStorage();
  const item = createChunkedItem(storage, 'item');
  await item.write(text);
  return { storage, item };
}

test('no row exceeds 1 MB of UTF-8', async () => {
  const { storage } = await createWrittenItem('–'.repeat(1_000_000));
  const rowSizes = [...storage.rows.values()].map((row) => Buffer.byteLength(row));
  expect(Math.max(...rowSizes)).toBeLessThan(1_000_000);
});

test('no row splits a surrogate pair', async () => {
  const text = `a${'🚗'.repeat(200_000)}`;
  const { storage, item } = await createWrittenItem(text);
  for (const [key, row] of storage.rows) storage.rows.set(key, Buffer.from(row).toString());
  expect((await item.read()) === text).toBe(true);
});

// A replacement is three chunk writes, one manifest write and three removals.
test.each([0, 1, 2, 3, 4, 5, 6])(
  'a kill after %i storage operations leaves one whole value',
  async (operationCount) => {
    const { storage, item } = await createWrittenItem();
    let remainingCount = operationCount;
    storage.shouldRejectWrite = () => remainingCount-- <= 0;
    await expect(item.write(NEW_TEXT)).rejects.toThrow();
    const expected = operationCount < 4 ? OLD_TEXT : NEW_TEXT;
    expect((await createChunkedItem(storage, 'item').read()) === expected).toBe(true);
  },
);

test('a write that runs out of space removes its partial rows', async () => {
  const { storage, item } = await createWrittenItem();
  const expectedKeys = [...storage.rows.keys()];
  storage.shouldRejectWrite = (_key, value) => value !== null && storage.rows.size > expectedKeys.length;
  await expect(item.write(NEW_TEXT)).rejects.toThrow('SQLITE_FULL');
  expect([...storage.rows.keys()]).toEqual(expectedKeys);
});

test('a replacement removes the previous rows', async () => {
  const { storage, item } = await createWrittenItem();
  await item.write('short');
  expect([...storage.rows.keys()]).toEqual(['item', 'item.2.0']);
});

test.each(['item', 'item.1.1'])('a corrupt row %s reads as absent', async (key) => {
  const { storage, item } = await createWrittenItem();
  storage.rows.set(key, '{"gener');
  expect(await item.read()).toBeNull();
});
