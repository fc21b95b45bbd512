/** Keeps the reference data current, and shares one indexed copy of it with every screen. */
import { buildTollNetwork, memoizeByObject } from '@lajur/core/network';
import type { TollNetwork } from '@lajur/core/network';
import { createContext, use } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { REFERENCE_REFRESH_MS } from '@/constants/timing';
import type { ReferenceSnapshot } from '@/lib/api/contentApi';
import { useRuntime } from '@/lib/runtime/context';
import { createRefreshSchedule, REFERENCE_QUERY_KEY } from './queryClient';
import { useContentQuery } from './useContentQuery';
import type { ContentState } from './useContentQuery';

const EMPTY_NETWORK = buildTollNetwork({
  operators: [],
  roads: [],
  gates: [],
  tariffRows: [],
  restAreas: [],
  callCentres: [],
  relatedApps: [],
});

// Two contexts, so that rows which only look records up do not render again when a refresh starts or ends.
const StateContext = createContext<ContentState<TollNetwork> | null>(null);
const NetworkContext = createContext(EMPTY_NETWORK);

const selectNetwork = memoizeByObject((snapshot: ReferenceSnapshot) => buildTollNetwork(snapshot.reference));

export function ReferenceProvider({ children }: PropsWithChildren): ReactElement {
  const { adapters, referenceCache } = useRuntime();
  const state = useContentQuery({
    ...createRefreshSchedule(REFERENCE_REFRESH_MS),
    queryKey: REFERENCE_QUERY_KEY,
    async queryFn({ client }) {
      const snapshot = await adapters.contentApi.fetchReference(client.getQueryData(REFERENCE_QUERY_KEY));
      await referenceCache.save(snapshot, Date.now());
      return snapshot;
    },
    select: selectNetwork,
    structuralSharing: false,
  });

  return (
    <StateContext value={state}>
      <NetworkContext value={state.data ?? EMPTY_NETWORK}>{children}</NetworkContext>
    </StateContext>
  );
}

export function useReference(): ContentState<TollNetwork> {
  const state = use(StateContext);
  if (!state) throw new Error('useReference requires a ReferenceProvider ancestor');
  return state;
}

/** Returns an empty network until reference data has been loaded once. */
export function useTollNetwork(): TollNetwork {
  return use(NetworkContext);
}
