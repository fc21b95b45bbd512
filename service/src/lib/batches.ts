/** Splits long lists, so that no single step over them blocks the event loop. */
import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 1000;

export function* splitIntoBatches<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE)
    yield items.slice(startIndex, startIndex + BATCH_SIZE);
}

/** Calls `visitItem` for each item and yields to the event loop after each batch. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): Promise<void> {
  for (const batch of splitIntoBatches(items)) {
    batch.forEach((item) => visitItem(item));
    await setImmediate();
  }
}
