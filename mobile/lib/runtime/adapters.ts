/** Everything that the app's entry point injects: the service client and the device adapters. */
import type { ComponentType } from 'react';
import type { ContentApi } from '@/lib/api/contentApi';
import type { PhotoDirectory, PhotoPicker } from '@/lib/complaints/photoAdapters';
import type { LocationAdapter } from '@/lib/location/locationAdapter';
import type { MapCanvasProps } from '@/lib/map/mapCanvas';
import type { ArticleViewProps, RemoteImageProps } from '@/lib/news/newsAdapters';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

export interface Connectivity {
  isConnected(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface ExternalApps {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Adapters {
  contentApi: ContentApi;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  externalApps: ExternalApps;
  ArticleView: ComponentType<ArticleViewProps>;
  RemoteImage: ComponentType<RemoteImageProps>;
  location: LocationAdapter;
  photoPicker: PhotoPicker;
  photoDirectory: PhotoDirectory;
  /** Null in an Android build without a maps key, where mounting the map would crash. */
  MapCanvas: ComponentType<MapCanvasProps> | null;
}
