/** The shipped entry point: injects the real service client and the device's adapters. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { LajurApp } from '@/components/LajurApp';
import { DeviceArticleView } from '@/lib/adapters/DeviceArticleView';
import { deviceConnectivity } from '@/lib/adapters/deviceConnectivity';
import { deviceExternalApps } from '@/lib/adapters/deviceExternalApps';
import { deviceLocation } from '@/lib/adapters/deviceLocation';
import { selectDeviceMapCanvas } from '@/lib/adapters/DeviceMapCanvas';
import { devicePhotoDirectory } from '@/lib/adapters/devicePhotoDirectory';
import { devicePhotoPicker } from '@/lib/adapters/devicePhotoPicker';
import { DeviceRemoteImage } from '@/lib/adapters/DeviceRemoteImage';
import { createHttpContentApi } from '@/lib/api/httpContentApi';
import type { Adapters } from '@/lib/runtime/adapters';
import type { BuildSettings } from './app.config';

const buildSettings = Constants.expoConfig?.extra as BuildSettings;

const adapters: Adapters = {
  contentApi: createHttpContentApi(buildSettings.serviceUrl),
  storage: AsyncStorage,
  connectivity: deviceConnectivity,
  location: deviceLocation,
  photoPicker: devicePhotoPicker,
  photoDirectory: devicePhotoDirectory,
  MapCanvas: selectDeviceMapCanvas(buildSettings.hasAndroidMapsKey),
  ArticleView: DeviceArticleView,
  RemoteImage: DeviceRemoteImage,
  externalApps: deviceExternalApps,
};

registerRootComponent(() => <LajurApp adapters={adapters} />);
