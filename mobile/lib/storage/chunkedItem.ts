/** Stores one large string as several rows, and replaces it atomically by writing its manifest last. */
import { z } from 'zod';
import { listKeys } from './keyValueStorage';
import type { KeyValueStorage } from './keyValueStorage';
import { createSerialQueue } from './serialQueue';

/** In UTF-16 code units, so at most 900 KB of UTF-8. Android cannot read a row over 2 MB. */
const MAX_CHUNK_LENGTH = 300_000;

const manifestSchema = z.object({ generation: z.int(), chunkKeys: z.array(z.string()), length: z.int() });
type Manifest = z.infer<typeof manifestSchema>;

interface ChunkedItem {
  /** Resolves to null when the item is absent or corrupt. */
  read(): Promise<string | null>;
  /** On rejection the previous value is still readable. */
  write(text: string): Promise<void>;
  remove(): Promise<void>;
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    // Native storage encodes rows as UTF-8, which would corrupt a split surrogate pair.
    const splitsPair = (text.codePointAt(start + MAX_CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + MAX_CHUNK_LENGTH - (splitsPair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export function createChunkedItem(storage: KeyValueStorage, key: string): ChunkedItem {
  const enqueueTask = createSerialQueue();

  async function readManifest(): Promise<Manifest | null> {
    const text = await storage.getItem(key);
    try {
      return manifestSchema.parse(JSON.parse(text ?? ''));
    } catch {
      return null;
    }
  }

  async function removeChunksExcept(retainedKeys: readonly string[] = []): Promise<void> {
    const chunkKeys = await listKeys(storage, key);
    const obsoleteKeys = chunkKeys.filter((chunkKey) => !retainedKeys.includes(chunkKey));
    await Promise.all(obsoleteKeys.map((chunkKey) => storage.removeItem(chunkKey)));
  }

  async function readText(): Promise<string | null> {
    const manifest = await readManifest();
    if (!manifest) return null;
    const chunks = await Promise.all(manifest.chunkKeys.map((chunkKey) => storage.getItem(chunkKey)));
    const text = chunks.join('');
    return text.length === manifest.length ? text : null;
  }

  async function writeText(text: string): Promise<void> {
    let currentManifest = await readManifest();
    const generation = (currentManifest?.generation ?? 0) + 1;
    const nextManifest: Manifest = { generation, chunkKeys: [], length: text.length };
    try {
      for (const [index, chunk] of splitIntoChunks(text).entries()) {
        const chunkKey = `${key}.${generation}.${index}`;
        await storage.setItem(chunkKey, chunk);
        nextManifest.chunkKeys.push(chunkKey);
      }
      await storage.setItem(key, JSON.stringify(nextManifest));
      currentManifest = nextManifest;
    } finally {
      await removeChunksExcept(currentManifest?.chunkKeys);
    }
  }

  async function removeText(): Promise<void> {
    await storage.removeItem(key);
    await removeChunksExcept();
  }

  return {
    read: () => enqueueTask(readText),
    write: (text) => enqueueTask(() => writeText(text)),
    remove: () => enqueueTask(removeText),
  };
}
