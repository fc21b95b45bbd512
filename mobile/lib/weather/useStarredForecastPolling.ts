/** Refreshes the forecasts of starred roads on every screen, so they are saved before the signal is lost. */
import { useQueries } from '@tanstack/react-query';
import { getForecastQueryOptions } from '@/lib/offline/feedQueries';
import { useAdapters } from '@/lib/runtime/context';
import { useStarredRoads } from './useStarredRoads';

export function useStarredForecastPolling(): void {
  const { contentApi } = useAdapters();
  const { starredRoads } = useStarredRoads();
  useQueries({
    queries: starredRoads.map((road) => ({
      ...getForecastQueryOptions(contentApi, road.id),
      notifyOnChangeProps: [],
    })),
  });
}
