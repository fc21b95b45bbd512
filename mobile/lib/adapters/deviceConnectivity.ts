/** `Connectivity` on expo-network. */
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { NetworkState } from 'expo-network';
import type { Connectivity } from '@/lib/runtime/adapters';

function hasNetwork(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const deviceConnectivity: Connectivity = {
  isConnected: async () => hasNetwork(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasNetwork(state)));
    return () => subscription.remove();
  },
};
