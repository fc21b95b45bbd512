/** Watches the position while the calling screen is focused and the app is in the foreground. */
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { showToast } from '@/lib/feedback/toast';
import { useIsInForeground } from '@/lib/hooks/useDeviceState';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useAdapters } from '@/lib/runtime/context';
import { watchLocation } from './watchLocation';
import type { LocationState } from './watchLocation';

/** After a shorter absence the last fix stays until the next one, so a list keeps its scroll position. */
const FIX_RETENTION_MS = 60_000;

export type DeviceLocation = LocationState & {
  /** Opens the prompt or the system settings, so call it only from a press. True if the prompt was accepted. */
  enableLocation: () => Promise<boolean>;
};

export function useDeviceLocation(): DeviceLocation {
  const { t } = useTranslation();
  const adapter = useAdapters().location;
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [state, setState] = useState<LocationState>({ status: 'searching', fix: null });
  const [promptCount, setPromptCount] = useState(0);
  const stoppedAtMs = useRef(0);

  useEffect(() => {
    if (!isFocused || !isInForeground) return undefined;
    const canKeepFix = Date.now() - stoppedAtMs.current < FIX_RETENTION_MS;
    const stopWatching = watchLocation(adapter, (next) =>
      setState((previous) => (canKeepFix && previous.fix && next.status === 'searching' ? previous : next)),
    );
    return () => {
      stoppedAtMs.current = Date.now();
      stopWatching();
    };
  }, [adapter, isFocused, isInForeground, promptCount]);

  async function enableLocation(): Promise<boolean> {
    try {
      if (state.status === 'disabled' || state.status === 'blocked') {
        await adapter.openSettings(state.status === 'disabled' ? 'service' : 'permission');
        return false;
      }
      const permission = await adapter.requestPermission();
      // Restarts the watch, which would otherwise read the permission only at its next poll.
      setPromptCount((count) => count + 1);
      return permission === 'granted';
    } catch {
      showToast(t('location.useSettings'), 'warning');
      return false;
    }
  }

  return { ...state, enableLocation };
}
