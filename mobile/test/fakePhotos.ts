/** An in-memory photo picker and photo directory. */
import type { PhotoDirectory, PhotoPicker } from '@/lib/complaints/photoAdapters';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export function createJpegBlob(byteCount = 64): Blob {
  const bytes = new Uint8Array(byteCount);
  bytes.set(JPEG_SIGNATURE);
  return new Blob([bytes], { type: 'image/jpeg' });
}

export function createFakePhotos() {
  const storedFiles = new Map<string, Blob>();
  const temporaryFiles = new Map<string, Blob>();
  let temporaryFileCount = 0;

  function createTemporaryFile(content = createJpegBlob()): string {
    const uri = `file:///cache/${++temporaryFileCount}`;
    temporaryFiles.set(uri, content);
    return uri;
  }

  /** The user picks one photo, unless a test overrides `pickPhotos`. */
  const picker = {
    pickPhotos: jest.fn(async () => [createTemporaryFile()]),
    takePendingPhotos: jest.fn(async (): Promise<string[]> => []),
    openCameraSettings: jest.fn(async () => undefined),
    async encodePhoto(uri) {
      const content = temporaryFiles.get(uri);
      if (content?.type !== 'image/jpeg') throw new Error(`Cannot decode ${uri}`);
      return createTemporaryFile(content);
    },
  } satisfies PhotoPicker;

  const directory: PhotoDirectory = {
    async importPhoto(temporaryUri, photoName) {
      storedFiles.set(photoName, temporaryFiles.get(temporaryUri));
      temporaryFiles.delete(temporaryUri);
    },
    readPhoto: async (photoName) => storedFiles.get(photoName) ?? null,
    getPhotoUri: async (photoName) => (storedFiles.has(photoName) ? `file:///documents/${photoName}` : null),
    listPhotoNames: async () => [...storedFiles.keys()],
    deletePhoto: async (photoName) => void storedFiles.delete(photoName),
    deleteTemporaryFile: async (temporaryUri) => void temporaryFiles.delete(temporaryUri),
  };

  return { picker, directory, storedFiles, temporaryFiles, createTemporaryFile };
}
