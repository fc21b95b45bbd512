/** What the app needs from the device's location service. */
import type { GpsFix } from '@lajur/core/geo';

/** `blocked` is a denial that only the system settings can reverse. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface LocationAdapter {
  /** Never prompts. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Resolves to false when location is disabled for the whole device. */
  isServiceEnabled(): Promise<boolean>;
  /** Never prompts. Resolves to the function that stops watching. */
  watchPosition(listener: (fix: GpsFix) => void): Promise<() => void>;
  openSettings(page: 'permission' | 'service'): Promise<void>;
}
