/** The unexpired live items on a route, in driving order. */
import type { Route } from '@lajur/core/fares';
import { listLiveStops } from '@lajur/core/trips';
import type { LiveStop } from '@lajur/core/trips';
import { useLiveItems } from '@/lib/live/useLiveFeed';

export function useLiveStops(route: Route | null): LiveStop[] {
  const liveItems = useLiveItems();
  return route ? listLiveStops(route, liveItems) : [];
}
