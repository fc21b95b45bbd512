/** React Query settings under which saved data never expires and a refresh always tries the network. */
import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { QueryState } from '@tanstack/react-query';
import { FAILED_READ_RETRY_MS } from '@/constants/timing';

export const REFERENCE_QUERY_KEY = ['reference'] as const;

export function createQueryClient(onReadSettled: (hasFailed: boolean) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onSettled: (_data, error) => onReadSettled(error !== null) }),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: false,
        // The device can report "offline" wrongly after a return from the background.
        networkMode: 'always',
        refetchOnReconnect: true,
      },
    },
  });
}

interface RefreshSchedule {
  staleTime: number;
  refetchInterval: (query: { state: QueryState<unknown> }) => number;
}

/** Returns query options that refetch when the data is `periodMs` old, and only in the foreground. */
export function createRefreshSchedule(periodMs: number): RefreshSchedule {
  return {
    staleTime: periodMs,
    refetchInterval({ state }) {
      const remainingMs = Math.min(state.dataUpdatedAt + periodMs - Date.now(), periodMs);
      return state.status === 'error' || remainingMs <= 0 ? FAILED_READ_RETRY_MS : remainingMs;
    },
  };
}
