/** Watches the position while the calling screen is focused and the app is in the foreground. */
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { showToast } from '@/lib/feedback/toast';
import { useIsInForeground } from '@/lib/hooks/useDeviceState';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useAdapters } from '@/lib/runtime/context';
import { watchLocation } from './watchLocation';
import type { LocationState, LocationWatch } from './watchLocation';

/** After a shorter absence the last fix stays until the next one, so a list keeps its scroll position. */
const FIX_RETENTION_MS = 60_000;

export type DeviceLocation = LocationState & {
  /** Opens the prompt or the system settings, so call it only from a press. True if the prompt was accepted. */
  enableLocation: () => Promise<boolean>;
};

export function useDeviceLocation(): DeviceLocation {
  const { t } = useTranslation();
  const adapter = useAdapters().location;
  const isInForeground = useIsInForeground();
  const [state, setState] = useState<LocationState>({ status: 'searching', fix: null });
  const activeWatch = useRef<LocationWatch>(null);
  const stoppedAtMs = useRef(0);

  // Unlike `useIsFocused`, this does not render the calling screen again while the next one opens.
  useFocusEffect(
    useCallback(() => {
      if (!isInForeground) return undefined;
      const canKeepFix = Date.now() - stoppedAtMs.current < FIX_RETENTION_MS;
      const watch = watchLocation(adapter, (next) =>
        setState((previous) => (canKeepFix && previous.fix && next.status === 'searching' ? previous : next)),
      );
      activeWatch.current = watch;
      return () => {
        stoppedAtMs.current = Date.now();
        watch.stop();
      };
    }, [adapter, isInForeground]),
  );

  async function enableLocation(): Promise<boolean> {
    try {
      if (state.status === 'disabled' || state.status === 'blocked') {
        await adapter.openSettings(state.status === 'disabled' ? 'service' : 'permission');
        return false;
      }
      const permission = await adapter.requestPermission();
      // The watch would otherwise read the permission only at its next poll.
      await activeWatch.current?.checkAccess();
      return permission === 'granted';
    } catch {
      showToast(t('location.settingsHint'), 'warning');
      return false;
    }
  }

  return { ...state, enableLocation };
}
