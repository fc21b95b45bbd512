/** Splits long lists, so that no single step over them blocks the event loop that also serves reads. */
import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 1000;

export function* splitIntoBatches<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) yield items.slice(start, start + BATCH_SIZE);
}

/** Calls `visit` for each item and yields to the event loop after each batch. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  visit: (item: Item) => void,
): Promise<void> {
  for (const batch of splitIntoBatches(items)) {
    batch.forEach((item) => visit(item));
    await setImmediate();
  }
}
