/** Fetches the status, history and reply of every delivered complaint that is not closed. */
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { HttpStatusError } from '@/lib/api/contentApi';
import type { ContentApi } from '@/lib/api/contentApi';
import { recordEvent } from './complaintStore';
import type { ComplaintStore } from './complaintStore';

export interface StatusRefresher {
  state: StoreApi<{ isRefreshing: boolean; hasFailed: boolean }>;
  /** Never rejects. Concurrent calls share the request for each complaint. */
  refreshStatuses(): Promise<void>;
}

export function createStatusRefresher(store: ComplaintStore, contentApi: ContentApi): StatusRefresher {
  const state = createStore(() => ({ isRefreshing: false, hasFailed: false }));
  const pendingRequests = new Map<string, Promise<void>>();

  async function fetchProgress(localId: string, remoteId: string): Promise<void> {
    try {
      const progress = await contentApi.getComplaint(remoteId);
      await recordEvent(store, localId, { type: 'progress_received', progress });
    } catch (error) {
      // The service has purged the complaint. The local record stays as it is.
      if (!(error instanceof HttpStatusError && error.status === 404)) throw error;
    }
  }

  function refreshStatus(localId: string, remoteId: string): Promise<void> {
    const request =
      pendingRequests.get(localId) ??
      fetchProgress(localId, remoteId).finally(() => pendingRequests.delete(localId));
    pendingRequests.set(localId, request);
    return request;
  }

  async function refreshStatuses(): Promise<void> {
    const requests = store.state
      .getState()
      .records.filter(({ status, isDeleted }) => status !== 'closed' && !isDeleted)
      .flatMap(({ localId, remoteId }) => (remoteId === null ? [] : [refreshStatus(localId, remoteId)]));
    state.setState({ isRefreshing: pendingRequests.size > 0 });
    const results = await Promise.allSettled(requests);
    state.setState({
      isRefreshing: pendingRequests.size > 0,
      hasFailed: results.some((result) => result.status === 'rejected'),
    });
  }

  return { state, refreshStatuses };
}
