/** Stands in for the phone's document directory with IndexedDB, which survives a page reload. */
import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoDirectory } from '@/lib/complaints/photoAdapters';

const photoStore = createStore('lajur-preview', 'complaint-photos');

async function readPhoto(photoName: string): Promise<Blob | null> {
  return (await get<Blob>(photoName, photoStore)) ?? null;
}

export const browserPhotoDirectory: PhotoDirectory = {
  async importPhoto(temporaryUri, photoName) {
    const response = await fetch(temporaryUri);
    await set(photoName, await response.blob(), photoStore);
    URL.revokeObjectURL(temporaryUri);
  },
  readPhoto,
  async getPhotoUri(photoName) {
    const photo = await readPhoto(photoName);
    return photo && URL.createObjectURL(photo);
  },
  listPhotoNames: () => keys<string>(photoStore),
  deletePhoto: (photoName) => del(photoName, photoStore),
  deleteTemporaryFile: async (temporaryUri) => URL.revokeObjectURL(temporaryUri),
};
