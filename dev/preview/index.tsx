/** The browser preview's entry point: hands in stand-ins for what a browser lacks. */
import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { LajurApp } from '@/components/LajurApp';
import { deviceConnectivity } from '@/lib/adapters/deviceConnectivity';
import { deviceLocation } from '@/lib/adapters/deviceLocation';
import { createHttpContentApi } from '@/lib/api/httpContentApi';
import type { Adapters } from '@/lib/runtime/adapters';
import { createFakeContentService } from '../fake/fakeContentService';
import type { PreviewSettings } from '../runner/previewSettings';
import { browserExternalApps } from './browserExternalApps';

declare const previewSettings: PreviewSettings;

const adapters: Adapters = {
  contentApi:
    'serviceUrl' in previewSettings
      ? createHttpContentApi(previewSettings.serviceUrl)
      : createFakeContentService(previewSettings.fakeContent).api,
  storage: AsyncStorage,
  connectivity: deviceConnectivity,
  location: deviceLocation,
  MapCanvas: null,
  externalApps: browserExternalApps,
};

registerRootComponent(() => <LajurApp adapters={adapters} />);
