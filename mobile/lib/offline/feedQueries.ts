/** The queries for live items, news and forecasts, with their refresh rules. */
import type { Forecast, LiveItem, NewsItem } from '@lajur/core/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { FEED_REFRESH_MS } from '@/constants/timing';
import type { ContentApi } from '@/lib/api/contentApi';
import { useAdapters } from '@/lib/runtime/context';
import { createRefreshSchedule } from './queryClient';
import { useContentQuery } from './useContentQuery';
import type { ContentState } from './useContentQuery';

export function getLiveQueryOptions(contentApi: ContentApi): UseQueryOptions<LiveItem[]> {
  return {
    ...createRefreshSchedule(FEED_REFRESH_MS),
    queryKey: ['live'],
    queryFn: () => contentApi.fetchLive(),
  };
}

export function getForecastQueryOptions(contentApi: ContentApi, roadId: string): UseQueryOptions<Forecast[]> {
  return {
    ...createRefreshSchedule(FEED_REFRESH_MS),
    queryKey: ['forecasts', roadId],
    queryFn: () => contentApi.fetchForecasts(roadId),
  };
}

/** Includes items that have expired since they were fetched. */
export function useLiveQuery(): ContentState<LiveItem[]> {
  return useContentQuery(getLiveQueryOptions(useAdapters().contentApi));
}

export function useForecastQuery(roadId: string): ContentState<Forecast[]> {
  return useContentQuery(getForecastQueryOptions(useAdapters().contentApi, roadId));
}

/** Always stale, so every screen that opens refetches it. */
export function useNewsQuery(): ContentState<NewsItem[]> {
  const { contentApi } = useAdapters();
  return useContentQuery({ queryKey: ['news'], queryFn: () => contentApi.fetchNews() });
}
