/** Which live items are shown, and in what order. */
import { memoizeByObject } from '../network';
import type { LiveItem } from '../schemas';

function getExpiryMs({ expiresAt }: Pick<LiveItem, 'expiresAt'>): number {
  return expiresAt === null ? Infinity : Date.parse(expiresAt);
}

export function isExpired(item: Pick<LiveItem, 'expiresAt'>, nowMs: number): boolean {
  return getExpiryMs(item) <= nowMs;
}

/** A flood that shuts the road is a closure by its severity; a shut exit is one by its kind. */
export function isClosure(item: LiveItem): boolean {
  return item.severity === 'closure' || item.kind === 'closure';
}

/** Times are compared as instants, because their text can carry different UTC offsets. */
const getSortedEntries = memoizeByObject((items: readonly LiveItem[]) =>
  items
    .map((item) => ({
      item,
      rank: isClosure(item) ? 0 : 1,
      postedMs: Date.parse(item.postedAt),
      expiryMs: getExpiryMs(item),
    }))
    .sort(
      (left, right) =>
        left.rank - right.rank || right.postedMs - left.postedMs || (left.item.id < right.item.id ? -1 : 1),
    ),
);

/** Returns the items that are unexpired at `nowMs`: closures first, then the newest. */
export function listFeedItems(items: readonly LiveItem[], nowMs: number): LiveItem[] {
  return getSortedEntries(items)
    .filter((entry) => entry.expiryMs > nowMs)
    .map((entry) => entry.item);
}

/** Returns the first instant after `nowMs` at which an item expires, or `Infinity`. */
export function findNextExpiryMs(items: readonly LiveItem[], nowMs: number): number {
  return getSortedEntries(items).reduce(
    (nextMs, { expiryMs }) => (expiryMs > nowMs && expiryMs < nextMs ? expiryMs : nextMs),
    Infinity,
  );
}

/** Returns the most recently posted item. Of several with one time, the first wins. */
export function findNewestItem(items: readonly LiveItem[]): LiveItem | undefined {
  let newest: { item?: LiveItem; postedMs: number } = { postedMs: -Infinity };
  for (const item of items) {
    const postedMs = Date.parse(item.postedAt);
    if (postedMs > newest.postedMs) newest = { item, postedMs };
  }
  return newest.item;
}
