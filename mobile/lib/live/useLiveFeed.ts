/** The current live feed: an item is removed at the instant it expires, with or without a network. */
import { MINUTE_MS } from '@lajur/core/formats';
import { findNextExpiryMs, listFeedItems } from '@lajur/core/live';
import type { LiveItem } from '@lajur/core/schemas';
import { focusManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useLiveQuery } from '@/lib/offline/feedQueries';
import type { ContentState } from '@/lib/offline/useContentQuery';

const NO_ITEMS: readonly LiveItem[] = [];
/** Longer delays overflow `setTimeout`, and would miss a correction of the device's clock. */
const MAX_TIMER_DELAY_MS = MINUTE_MS;

interface ExpiringFeed {
  /** Returns the same array until an item expires. */
  getItems: () => readonly LiveItem[];
  subscribe: (onChange: () => void) => () => void;
}

function createExpiringFeed(fetchedItems: readonly LiveItem[]): ExpiringFeed {
  let nextExpiryMs = -Infinity;
  let items = NO_ITEMS;

  function updateItems(): void {
    const nowMs = Date.now();
    const expiryMs = findNextExpiryMs(fetchedItems, nowMs);
    if (expiryMs !== nextExpiryMs) items = listFeedItems(fetchedItems, nowMs);
    nextExpiryMs = expiryMs;
  }

  updateItems();
  return {
    getItems: () => items,
    subscribe(onChange) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function checkExpiry(): void {
        updateItems();
        onChange();
        clearTimeout(timer);
        timer = setTimeout(checkExpiry, Math.min(nextExpiryMs - Date.now(), MAX_TIMER_DELAY_MS));
      }
      checkExpiry();
      // Timers are suspended in the background.
      const unsubscribe = focusManager.subscribe(checkExpiry);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
  };
}

/** `data` holds the unexpired items, closures first and then the newest. */
export function useLiveFeed(): ContentState<readonly LiveItem[]> {
  const state = useLiveQuery();
  const feed = useMemo(() => createExpiringFeed(state.data ?? NO_ITEMS), [state.data]);
  const items = useSyncExternalStore(feed.subscribe, feed.getItems);
  return useMemo(() => ({ ...state, data: state.data && items }), [state, items]);
}

/** Also empty when the feed was never loaded, so use `useLiveFeed` to say that there are no reports. */
export function useLiveItems(): readonly LiveItem[] {
  return useLiveFeed().data ?? NO_ITEMS;
}
