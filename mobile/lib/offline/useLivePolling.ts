/** Refreshes live items on every screen. The request also tests whether the service is reachable. */
import { useQuery } from '@tanstack/react-query';
import { useAdapters } from '@/lib/runtime/context';
import { getLiveQueryOptions } from './feedQueries';

export function useLivePolling(): void {
  useQuery({
    ...getLiveQueryOptions(useAdapters().contentApi),
    refetchOnMount: 'always',
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    notifyOnChangeProps: [],
  });
}
