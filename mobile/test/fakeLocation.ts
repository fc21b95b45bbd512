/** A `LocationAdapter` that a test controls. It starts with the permission never asked for. */
import type { GpsFix } from '@lajur/core/geo';
import type { LocationPermission } from '@/lib/location/locationAdapter';

export function createFakeLocation() {
  const listeners = new Set<(fix: GpsFix) => void>();
  let currentFix: GpsFix | undefined;

  const location = {
    permission: 'undetermined' as LocationPermission,
    /** The result of the permission prompt. */
    promptResult: 'granted' as LocationPermission,
    isEnabled: true,
    countWatchers: () => listeners.size,
    /** Also grants the permission. Wrap it in `act` while the app is rendered. */
    setFix(fix: GpsFix) {
      location.permission = 'granted';
      currentFix = fix;
      listeners.forEach((listener) => listener(fix));
    },

    getPermission: async () => location.permission,
    requestPermission: jest.fn(async (): Promise<LocationPermission> => {
      location.permission = location.promptResult;
      return location.permission;
    }),
    isServiceEnabled: async () => location.isEnabled,
    async watchPosition(listener: (fix: GpsFix) => void) {
      listeners.add(listener);
      if (currentFix) listener(currentFix);
      return () => listeners.delete(listener);
    },
    openSettings: jest.fn(async () => undefined),
  };
  return location;
}
