/** Refreshes the complaints' statuses whenever the calling screen gains focus. */
import type { Complaint } from '@lajur/core/complaints';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useIsConnected } from '@/lib/hooks/useDeviceState';
import type { ContentState } from '@/lib/offline/useContentQuery';
import { useComplaintServices } from './useComplaints';

/** `data` is undefined when none of `complaints` has a status that the service can still change. */
export function useStatusRefresh(complaints: Complaint[]): ContentState<Complaint[]> {
  const { state, refreshStatuses } = useComplaintServices().statusRefresher;
  const { isRefreshing, hasFailed } = useStore(state);
  const isConnected = useIsConnected();
  useFocusEffect(useCallback(() => void refreshStatuses(), [refreshStatuses]));

  const confirmedTimesMs = complaints.flatMap(({ status, confirmedAt }) =>
    confirmedAt === null || status === 'closed' ? [] : [Date.parse(confirmedAt)],
  );
  const hasOpenComplaints = confirmedTimesMs.length > 0;
  return {
    data: hasOpenComplaints ? complaints : undefined,
    fetchedAtMs: hasOpenComplaints ? Math.min(...confirmedTimesMs) : 0,
    isLoading: false,
    isRefreshing,
    isOffline: !isConnected || hasFailed,
    refresh: refreshStatuses,
  };
}
