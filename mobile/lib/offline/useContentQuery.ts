/** Runs a content query and reduces it to the states that screens render. */
import { useQuery } from '@tanstack/react-query';
import type { UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useIsConnected } from '@/lib/hooks/useDeviceState';
import { useRuntime } from '@/lib/runtime/context';

export interface ContentState<Data> {
  /** The data of the last successful request. A failed refresh leaves it unchanged. */
  data: Data | undefined;
  /** When the service last confirmed `data`; 0 when unknown. */
  fetchedAtMs: number;
  /** True until the first request for data that was never saved has settled. */
  isLoading: boolean;
  isRefreshing: boolean;
  /** True when the device has no network, or the service is unreachable or responds with an error. */
  isOffline: boolean;
  /** Resolves when the request has settled, and never rejects. */
  refresh: () => Promise<unknown>;
}

export function useContentQuery<Fetched, Data = Fetched>(
  options: UseQueryOptions<Fetched, Error, Data>,
): ContentState<Data> {
  const { data, dataUpdatedAt, errorUpdatedAt, isError, isFetching, refetch } = useQuery(options);
  const isConnected = useIsConnected();
  const hasLastReadFailed = useStore(useRuntime().readStatus, (status) => status.hasFailed);
  const isOffline = !isConnected || isError || hasLastReadFailed;
  const isLoading = data === undefined && errorUpdatedAt === 0;

  return useMemo(
    () => ({
      data,
      fetchedAtMs: dataUpdatedAt,
      isLoading,
      isRefreshing: isFetching,
      isOffline,
      refresh: () => refetch({ cancelRefetch: false }),
    }),
    [data, dataUpdatedAt, isLoading, isFetching, isOffline, refetch],
  );
}
