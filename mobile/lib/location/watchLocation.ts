/** Reduces the permission, the device's location switch and the GPS fixes to one stream of states. */
import type { GpsFix } from '@lajur/core/geo';
import type { LocationAdapter, LocationPermission } from './locationAdapter';

export const FIX_TIMEOUT_MS = 8000;
/** Location can be toggled from the quick settings, which raises no app state event. */
export const ACCESS_POLL_MS = 3000;

type LocationAccess = LocationPermission | 'disabled';

/** Why there is no position. */
export type UnlocatedStatus = Exclude<LocationAccess, 'granted'> | 'searching' | 'noFix';
export type LocationState = { status: 'located'; fix: GpsFix } | { status: UnlocatedStatus; fix: null };
type StateListener = (state: LocationState) => void;

async function readAccess(adapter: LocationAdapter): Promise<LocationAccess> {
  try {
    const permission = await adapter.getPermission();
    if (permission !== 'granted') return permission;
    return (await adapter.isServiceEnabled()) ? 'granted' : 'disabled';
  } catch {
    return 'disabled';
  }
}

/** Keeps watching after the timeout, so a late fix still arrives. */
function watchFixes(adapter: LocationAdapter, listener: StateListener): () => void {
  let isStopped = false;
  const timeout = setTimeout(() => listener({ status: 'noFix', fix: null }), FIX_TIMEOUT_MS);

  function emitState(state: LocationState): void {
    clearTimeout(timeout);
    if (!isStopped) listener(state);
  }

  const subscription = adapter
    .watchPosition((fix) => emitState({ status: 'located', fix }))
    .catch(() => emitState({ status: 'noFix', fix: null }));

  return () => {
    isStopped = true;
    clearTimeout(timeout);
    void subscription.then((unsubscribe) => unsubscribe?.());
  };
}

export interface LocationWatch {
  checkAccess(): Promise<void>;
  stop(): void;
}

/** Never prompts. */
export function watchLocation(adapter: LocationAdapter, listener: StateListener): LocationWatch {
  let isStopped = false;
  let lastAccess: LocationAccess | undefined;
  let stopFixes: (() => void) | undefined;

  async function checkAccess(): Promise<void> {
    const access = await readAccess(adapter);
    if (isStopped || access === lastAccess) return;
    lastAccess = access;
    stopFixes?.();
    listener({ status: access === 'granted' ? 'searching' : access, fix: null });
    stopFixes = access === 'granted' ? watchFixes(adapter, listener) : undefined;
  }

  void checkAccess();
  const pollTimer = setInterval(checkAccess, ACCESS_POLL_MS);
  return {
    checkAccess,
    stop() {
      isStopped = true;
      clearInterval(pollTimer);
      stopFixes?.();
    },
  };
}
