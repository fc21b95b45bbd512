/** Feeds the foreground and network state into React Query's managers, which the whole app reads. */
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { CONNECTIVITY_POLL_MS } from '@/constants/timing';
import type { Connectivity } from './adapters';

/** Never rejects. An unreadable network state counts as connected, so requests are still attempted. */
export async function refreshConnectivity(connectivity: Connectivity): Promise<void> {
  onlineManager.setOnline(await connectivity.isConnected().catch(() => true));
}

/** Returns the function that stops watching. */
export function watchDeviceState(connectivity: Connectivity): () => void {
  const unsubscribe = connectivity.subscribe((isConnected) => onlineManager.setOnline(isConnected));

  // Network events can be missed in the background, so the state is also read on return and polled while offline.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState !== 'background');
    if (appState === 'active') void refreshConnectivity(connectivity);
  });
  const pollTimer = setInterval(() => {
    if (focusManager.isFocused() && !onlineManager.isOnline()) void refreshConnectivity(connectivity);
  }, CONNECTIVITY_POLL_MS);

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    clearInterval(pollTimer);
    focusManager.setFocused(undefined);
  };
}
