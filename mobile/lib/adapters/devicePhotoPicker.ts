/** The system camera and photo library, and the JPEG encoder. */
import { COMPLAINT_LIMITS } from '@lajur/core/complaints';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageRef } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { ImagePickerResult } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { CameraPermissionError } from '@/lib/complaints/photoAdapters';
import type { PhotoPicker } from '@/lib/complaints/photoAdapters';

const { maxPhotoSidePx, photoQuality } = COMPLAINT_LIMITS;

function listAssetUris(result: ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    if (source === 'library') {
      // The system picker needs no library permission.
      return listAssetUris(
        await launchImageLibraryAsync({
          mediaTypes: ['images'],
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
        }),
      );
    }
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new CameraPermissionError('The camera permission was denied');
    return listAssetUris(await launchCameraAsync({ mediaTypes: ['images'] }));
  },

  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listAssetUris(result) : [];
  },

  async encodePhoto(uri) {
    const context = ImageManipulator.manipulate(uri);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      // The size comes from the decoded image, because the picker can report a width and height of 0.
      original = await context.renderAsync();
      const { width, height } = original;
      if (Math.max(width, height) > maxPhotoSidePx) {
        resized = await context
          .resize(width >= height ? { width: maxPhotoSidePx } : { height: maxPhotoSidePx })
          .renderAsync();
      }
      const result = await (resized ?? original).saveAsync({
        format: SaveFormat.JPEG,
        compress: photoQuality,
      });
      return result.uri;
    } finally {
      // A decoded camera photo holds about 50 MB of native memory until it is released.
      for (const sharedObject of [resized, original, context]) sharedObject?.release();
    }
  },

  openCameraSettings: openSettings,
};
