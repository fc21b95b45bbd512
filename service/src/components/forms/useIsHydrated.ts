/** False in the server's HTML, where a button has no event handlers yet. */
import { useSyncExternalStore } from 'react';

function subscribeToStore(): () => void {
  return () => undefined;
}

export function useIsHydrated(): boolean {
  return useSyncExternalStore(
    subscribeToStore,
    () => true,
    () => false,
  );
}
