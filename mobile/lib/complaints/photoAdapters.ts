/** The device features behind complaint photos. */
export type PhotoSource = 'camera' | 'library';

export class CameraPermissionError extends Error {}

/** Every URI that it returns names a temporary file. */
export interface PhotoPicker {
  /** Resolves to no URIs on cancel, and can exceed `maxCount`. Rejects with `CameraPermissionError` on a denial. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]>;
  /** Returns, once, the result of a picker that was open when Android killed the app. */
  takePendingPhotos(): Promise<string[]>;
  /** Returns the URI of an upright JPEG copy that has no metadata and is within the pixel limit. */
  encodePhoto(uri: string): Promise<string>;
  openCameraSettings(): Promise<void>;
}

/** Permanent storage for photos, addressed by file name. */
export interface PhotoDirectory {
  importPhoto(temporaryUri: string, photoName: string): Promise<void>;
  /** Resolves to null if the file is missing. */
  readPhoto(photoName: string): Promise<Blob | null>;
  /** Resolves to a URI that is valid until the app restarts, or to null if the file is missing. */
  getPhotoUri(photoName: string): Promise<string | null>;
  listPhotoNames(): Promise<string[]>;
  /** Does nothing if the file is missing. */
  deletePhoto(photoName: string): Promise<void>;
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
}
