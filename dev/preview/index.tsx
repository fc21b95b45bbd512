/** The browser preview's entry point: injects stand-ins for what a browser lacks. */
import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { LajurApp } from '@/components/LajurApp';
import { deviceConnectivity } from '@/lib/adapters/deviceConnectivity';
import { deviceLocation } from '@/lib/adapters/deviceLocation';
import { devicePhotoPicker } from '@/lib/adapters/devicePhotoPicker';
import { createHttpContentApi } from '@/lib/api/httpContentApi';
import type { Adapters } from '@/lib/runtime/adapters';
import { createFakeContentService } from '../fake/fakeContentService';
import type { PreviewSettings } from '../runner/previewSettings';
import { browserExternalApps } from './browserExternalApps';
import { FrameArticleView, PreviewRemoteImage } from './browserNewsViews';
import { browserPhotoDirectory } from './browserPhotoDirectory';
import { LeafletMapCanvas } from './map/LeafletMapCanvas';

declare const previewSettings: PreviewSettings;

const adapters: Adapters = {
  contentApi:
    'serviceUrl' in previewSettings
      ? createHttpContentApi(previewSettings.serviceUrl)
      : createFakeContentService(previewSettings.fakeContent, { autoAdvanceMs: 15_000 }).api,
  storage: AsyncStorage,
  photoPicker: devicePhotoPicker,
  photoDirectory: browserPhotoDirectory,
  connectivity: deviceConnectivity,
  location: deviceLocation,
  MapCanvas: LeafletMapCanvas,
  ArticleView: FrameArticleView,
  RemoteImage: PreviewRemoteImage,
  externalApps: browserExternalApps,
};

registerRootComponent(() => <LajurApp adapters={adapters} />);
