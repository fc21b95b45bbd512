/** Saves what the user types and attaches, and keeps the photo directory consistent with the store. */
import { COMPLAINT_LIMITS, createDraft, isEmptyDraft } from '@lajur/core/complaints';
import type { Complaint, ComplaintInput } from '@lajur/core/complaints';
import { randomUUID } from 'expo-crypto';
import { createSerialQueue } from '@/lib/storage/serialQueue';
import { recordEvent } from './complaintStore';
import type { ComplaintStore } from './complaintStore';
import { CameraPermissionError } from './photoAdapters';
import type { PhotoDirectory, PhotoPicker, PhotoSource } from './photoAdapters';

const { maxPhotoBytes, maxPhotoCount } = COMPLAINT_LIMITS;

export type PhotoError =
  'camera_denied' | 'picker_failed' | 'invalid_image' | 'too_large' | 'too_many' | 'save_failed';

export interface DraftEditor {
  /** Creates the draft on the first call. Rejects if the write fails. */
  saveInput(localId: string, input: ComplaintInput): Promise<void>;
  /** Saves `input`, opens the picker and attaches every usable photo. Resolves to the first error, if any. */
  addPhotos(localId: string, input: ComplaintInput, source: PhotoSource): Promise<PhotoError | null>;
  /** Rejects if the write fails. */
  removePhoto(localId: string, photoName: string): Promise<void>;
  /** Attaches the photos of a picker that was open when the app was killed. Resolves to that complaint's `localId`. */
  recoverPendingPhotos(): Promise<string | null>;
  /** Removes empty drafts, and photo files that no complaint refers to. The store must be loaded. */
  removeOrphans(): Promise<void>;
}

function findLastPickerOwner(complaints: readonly Complaint[]): Complaint | undefined {
  return complaints
    .flatMap((complaint) =>
      complaint.pickerOpenedAt === null
        ? []
        : [{ complaint, openedAtMs: Date.parse(complaint.pickerOpenedAt) }],
    )
    .sort((left, right) => right.openedAtMs - left.openedAtMs)[0]?.complaint;
}

export function createDraftEditor(
  store: ComplaintStore,
  photoPicker: PhotoPicker,
  photoDirectory: PhotoDirectory,
): DraftEditor {
  const enqueueInput = createSerialQueue();
  // A file is unreferenced between its import and its `photo_added` event, so `removeOrphans` shares this queue.
  const enqueueFileTask = createSerialQueue();
  /** The drafts of this launch, which may be empty while their picker is open. */
  const editedIds = new Set<string>();

  function saveInput(localId: string, input: ComplaintInput): Promise<void> {
    editedIds.add(localId);
    return enqueueInput(async () => {
      const complaint = await recordEvent(store, localId, { type: 'input_edited', input });
      if (!complaint) await store.save(createDraft(localId, input, Date.now()));
    });
  }

  async function storePhoto(
    localId: string,
    pickedUri: string,
    photoName: string,
  ): Promise<PhotoError | null> {
    const encodedUri = await photoPicker.encodePhoto(pickedUri).catch(() => null);
    if (encodedUri === null) return 'invalid_image';
    try {
      await photoDirectory.importPhoto(encodedUri, photoName);
      const photo = await photoDirectory.readPhoto(photoName);
      if (!photo) return 'save_failed';
      if (photo.size > maxPhotoBytes) return 'too_large';
      const complaint = await recordEvent(store, localId, { type: 'photo_added', photoName });
      return complaint?.photos.includes(photoName) ? null : 'too_many';
    } catch {
      return 'save_failed';
    }
  }

  async function attachPhotos(
    { localId, photos }: Complaint,
    pickedUris: string[],
  ): Promise<PhotoError | null> {
    const freeSlotCount = maxPhotoCount - photos.length;
    let firstError: PhotoError | null = null;
    for (const pickedUri of pickedUris.slice(0, freeSlotCount)) {
      const photoName = `${randomUUID()}.jpg`;
      const error = await enqueueFileTask(() => storePhoto(localId, pickedUri, photoName));
      if (error) await deletePhotos([photoName]);
      firstError ??= error;
    }
    // The picker's copies are full size and still hold their GPS metadata.
    await Promise.allSettled(pickedUris.map((uri) => photoDirectory.deleteTemporaryFile(uri)));
    return firstError ?? (pickedUris.length > freeSlotCount ? 'too_many' : null);
  }

  /** Never rejects. A file that stays is an orphan at the next launch. */
  async function deletePhotos(photoNames: string[]): Promise<void> {
    await Promise.allSettled(photoNames.map((photoName) => photoDirectory.deletePhoto(photoName)));
  }

  async function deleteOrphanPhotos(): Promise<void> {
    const photoNames = await photoDirectory.listPhotoNames();
    const { records, hasUnreadableRows } = store.state.getState();
    // An unreadable row may refer to any of the files.
    if (hasUnreadableRows) return;
    const referencedNames = new Set(records.flatMap((complaint) => complaint.photos));
    await deletePhotos(photoNames.filter((photoName) => !referencedNames.has(photoName)));
  }

  return {
    saveInput,

    async addPhotos(localId, input, source) {
      const complaint = await saveInput(localId, input)
        .then(() => recordEvent(store, localId, { type: 'picker_opened' }))
        .catch(() => undefined);
      if (!complaint) return 'save_failed';
      try {
        const pickedUris = await photoPicker.pickPhotos(source, maxPhotoCount - complaint.photos.length);
        return await attachPhotos(complaint, pickedUris);
      } catch (error) {
        return error instanceof CameraPermissionError ? 'camera_denied' : 'picker_failed';
      }
    },

    async removePhoto(localId, photoName) {
      const complaint = await recordEvent(store, localId, { type: 'photo_removed', photoName });
      if (!complaint?.photos.includes(photoName)) await deletePhotos([photoName]);
    },

    async recoverPendingPhotos() {
      const owner = findLastPickerOwner(store.state.getState().records);
      const pickedUris = await photoPicker.takePendingPhotos();
      if (!owner || pickedUris.length === 0) return null;
      await attachPhotos(owner, pickedUris);
      return owner.localId;
    },

    async removeOrphans() {
      const emptyDrafts = store.state
        .getState()
        .records.filter((complaint) => isEmptyDraft(complaint) && !editedIds.has(complaint.localId));
      await Promise.all(emptyDrafts.map(({ localId }) => store.remove(localId)));
      await enqueueFileTask(deleteOrphanPhotos);
    },
  };
}
