/** The native app's configuration. Any build is a release unless `LAJUR_BUILD=development`. */
import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';

export interface BuildSettings {
  serviceUrl: string;
  hasAndroidMapsKey: boolean;
}

const APPLICATION_ID = 'id.lajur.app';
const DARK_BACKGROUND = '#130d08';
const LIGHT_BACKGROUND = '#f7f1e7';

const PERMISSION_REASONS = {
  id: {
    NSLocationWhenInUseUsageDescription:
      'Lokasi dipakai untuk mencari rest area terdekat dan ruas yang sedang Anda lalui. Lokasi tidak dikirim ke mana pun.',
    NSMotionUsageDescription: 'Lajur tidak membaca data gerak.',
    NSCameraUsageDescription: 'Kamera dipakai untuk melampirkan foto pada pengaduan.',
    NSPhotoLibraryUsageDescription: 'Galeri dipakai untuk melampirkan foto pada pengaduan.',
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location finds the nearest rest area and the road you are on. It never leaves your phone.',
    NSMotionUsageDescription: 'Lajur does not read motion data.',
    NSCameraUsageDescription: 'The camera attaches a photo to a complaint.',
    NSPhotoLibraryUsageDescription: 'Your library attaches a photo to a complaint.',
  },
};

const isRelease = process.env.LAJUR_BUILD !== 'development';
const serviceUrl = process.env.LAJUR_SERVICE_URL ?? (isRelease ? '' : 'http://localhost:3000');
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const isIosOnly = process.env.LAJUR_PLATFORM === 'ios';

if (isRelease && !(URL.canParse(serviceUrl) && serviceUrl.startsWith('https://'))) {
  throw new Error(`A release build needs an https URL in LAJUR_SERVICE_URL; received "${serviceUrl}".`);
}
if (isRelease && !isIosOnly && !androidMapsKey) {
  throw new Error(
    'An Android release build needs GOOGLE_MAPS_ANDROID_API_KEY. For iOS alone, set LAJUR_PLATFORM=ios.',
  );
}

const config: ExpoConfig = {
  name: 'Lajur',
  slug: 'lajur',
  scheme: 'lajur',
  version,
  platforms: isIosOnly ? ['ios'] : ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { id: { ios: PERMISSION_REASONS.id }, en: { ios: PERMISSION_REASONS.en } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'id', LSApplicationQueriesSchemes: ['tel'] },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      ...(isRelease ? ['android.permission.SYSTEM_ALERT_WINDOW'] : []),
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: !isRelease }],
    ['expo-localization', { supportedLocales: ['id', 'en'] }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 220,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_REASONS.id.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never requested, but the module links CoreMotion and the App Store rejects a binary without this text.
        motionUsagePermission: PERMISSION_REASONS.id.NSMotionUsageDescription,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_REASONS.id.NSCameraUsageDescription,
        photosPermission: PERMISSION_REASONS.id.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
  extra: { serviceUrl, hasAndroidMapsKey: Boolean(androidMapsKey) } satisfies BuildSettings,
};

// Android caps AsyncStorage at 6 MB by default, and a refresh briefly holds two copies of the reference data.
export default withGradleProperties(config, (gradleConfig) => {
  const key = 'AsyncStorage_db_size_in_MB';
  gradleConfig.modResults = gradleConfig.modResults.filter(
    (item) => item.type !== 'property' || item.key !== key,
  );
  gradleConfig.modResults.push({ type: 'property', key, value: '64' });
  return gradleConfig;
});
