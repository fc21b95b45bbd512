/** Loads the forecast of every road of a route, so the trip sheet has its weather once the signal is gone. */
import type { Route } from '@lajur/core/fares';
import { useQueries } from '@tanstack/react-query';
import { getForecastQueryOptions } from '@/lib/offline/feedQueries';
import { useAdapters } from '@/lib/runtime/context';

export function useRouteForecasts(route: Route): void {
  const { contentApi } = useAdapters();
  useQueries({
    queries: [...new Set(route.roadIds)].map((roadId) => ({
      ...getForecastQueryOptions(contentApi, roadId),
      notifyOnChangeProps: [],
    })),
  });
}
