/** The device's location, through expo-location. */
import type { GpsFix } from '@lajur/core/geo';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationAdapter, LocationPermission } from '@/lib/location/locationAdapter';

/** At toll road speed, an older fix is more than half a km behind. */
const MAX_CACHED_FIX_AGE_MS = 20_000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 3000,
  distanceInterval: 50,
  // By default Android opens a settings dialog, which would appear on every screen that reads the position.
  mayShowUserSettingsDialog: false,
};

function toPermission({ status, canAskAgain }: Location.LocationPermissionResponse): LocationPermission {
  return status === Location.PermissionStatus.DENIED && !canAskAgain ? 'blocked' : status;
}

function toFix({ coords }: Location.LocationObject): GpsFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    headingDeg: coords.heading,
    speedMps: coords.speed,
    accuracyM: coords.accuracy,
  };
}

export const deviceLocation: LocationAdapter = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  isServiceEnabled: () => Location.hasServicesEnabledAsync(),

  async watchPosition(listener) {
    const cachedLocation = await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_FIX_AGE_MS });
    if (cachedLocation) listener(toFix(cachedLocation));
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      listener(toFix(location)),
    );
    return () => subscription.remove();
  },

  // iOS lets an app open only its own settings page.
  openSettings: (page) =>
    page === 'service' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
