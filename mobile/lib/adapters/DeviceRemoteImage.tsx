/** A remote image on expo-image, whose disk cache keeps it for offline use. */
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RemoteImageProps } from '@/lib/news/newsAdapters';

export function DeviceRemoteImage({ url }: RemoteImageProps): ReactElement {
  // The recycling key clears the previous row's image when a list reuses this view.
  return (
    <Image source={{ uri: url }} recyclingKey={url} contentFit="cover" style={StyleSheet.absoluteFill} />
  );
}
