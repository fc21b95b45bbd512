/** Complaint photos in the app's document directory, which the system never clears. */
import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoDirectory } from '@/lib/complaints/photoAdapters';

function getDirectory(): Directory {
  return new Directory(Paths.document, 'complaint-photos');
}

function findPhotoFile(photoName: string): File | null {
  const file = new File(getDirectory(), photoName);
  return file.exists ? file : null;
}

export const devicePhotoDirectory: PhotoDirectory = {
  async importPhoto(temporaryUri, photoName) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    await new File(temporaryUri).move(new File(directory, photoName));
  },

  // Expo's fetch takes this `File` as a form part, and rejects React Native's `{ uri }` parts.
  readPhoto: async (photoName) => findPhotoFile(photoName),

  getPhotoUri: async (photoName) => findPhotoFile(photoName)?.uri ?? null,

  async listPhotoNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  deletePhoto: async (photoName) => findPhotoFile(photoName)?.delete(),

  async deleteTemporaryFile(temporaryUri) {
    // A URI outside the cache directory could be the user's original.
    if (temporaryUri.startsWith(Paths.cache.uri)) new File(temporaryUri).delete();
  },
};
