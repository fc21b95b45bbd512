/** Loads the forecast of every road of a route, so the trip sheet has its weather while offline. */
import type { Route } from '@lajur/core/fares';
import { useEffect } from 'react';
import { getForecastQueryOptions } from '@/lib/offline/feedQueries';
import { useRuntime } from '@/lib/runtime/context';

export function usePrefetchForecasts(route: Route): void {
  const { adapters, queryClient } = useRuntime();
  // `route` is rebuilt every minute, so the effect depends on its roads by value.
  const roadIdList = route.roadIds.join(',');
  useEffect(() => {
    for (const roadId of roadIdList.split(',')) {
      void queryClient.prefetchQuery(getForecastQueryOptions(adapters.contentApi, roadId));
    }
  }, [adapters, queryClient, roadIdList]);
}
