import { COMPLAINT_LIMITS, EMPTY_COMPLAINT_INPUT } from '@lajur/core/complaints';
import { createRecordStore } from '@/lib/storage/recordStore';
import { createFakePhotos, createJpegBlob } from '@/test/fakePhotos';
import { createMemoryStorage } from '@/test/memoryStorage';
import { VALID_INPUT } from '../../../dev/testing/localComplaints';
import { COMPLAINT_RECORDS } from './complaintStore';
import { createDraftEditor } from './draftEditor';

const LOCAL_ID = '0b1f6f0e-5b0c-4c55-9c1e-3f0d6a1b2c3d';
const OTHER_LOCAL_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

let storage;
let photos;
let store;
let editor;

async function restartEditor() {
  store = createRecordStore(storage, COMPLAINT_RECORDS);
  editor = createDraftEditor(store, photos.picker, photos.directory);
  await store.load();
}

function getDraft() {
  return store.state.getState().records.find(({ localId }) => localId === LOCAL_ID);
}

function pickFiles(...contents: Blob[]) {
  photos.picker.pickPhotos.mockResolvedValueOnce(
    contents.map((content) => photos.createTemporaryFile(content)),
  );
  return editor.addPhotos(LOCAL_ID, VALID_INPUT, 'library');
}

beforeEach(() => {
  storage = createMemoryStorage();
  photos = createFakePhotos();
  return restartEditor();
});

test('the last of several overlapping saves is stored', async () => {
  await Promise.all(
    ['a', 'ab', 'abc'].map((description) => editor.saveInput(LOCAL_ID, { ...VALID_INPUT, description })),
  );
  await restartEditor();
  expect(getDraft().description).toBe('abc');
});

describe('addPhotos', () => {
  test('saves the draft before the picker opens', async () => {
    let draftAtOpening;
    photos.picker.pickPhotos.mockImplementationOnce(async () => {
      draftAtOpening = getDraft();
      return [];
    });
    await editor.addPhotos(LOCAL_ID, VALID_INPUT, 'camera');
    expect(draftAtOpening).toMatchObject(VALID_INPUT);
  });

  test('attaches three photos when the picker returns four', async () => {
    expect(await pickFiles(...Array(4).fill(createJpegBlob()))).toBe('too_many');
    expect([getDraft().photos.length, photos.storedFiles.size]).toEqual([3, 3]);
  });

  test('rejects a photo over the size limit and keeps no file of it', async () => {
    expect(await pickFiles(createJpegBlob(COMPLAINT_LIMITS.maxPhotoBytes + 1))).toBe('too_large');
    expect(photos.storedFiles.size).toBe(0);
  });

  test('attaches the readable photos beside an unreadable one', async () => {
    expect(await pickFiles(new Blob(['text']), createJpegBlob())).toBe('invalid_image');
    expect(getDraft().photos).toHaveLength(1);
  });

  test('keeps no file when the draft cannot record it', async () => {
    storage.shouldRejectWrite = (_key, value) => value.includes('.jpg');
    expect(await pickFiles(createJpegBlob())).toBe('save_failed');
    expect(photos.storedFiles.size).toBe(0);
  });

  test("deletes the picker's temporary copies", async () => {
    await pickFiles(createJpegBlob(), new Blob(['text']));
    expect(photos.temporaryFiles.size).toBe(0);
  });
});

test('removePhoto deletes the file', async () => {
  await pickFiles(createJpegBlob());
  await editor.removePhoto(LOCAL_ID, getDraft().photos[0]);
  expect([getDraft().photos, photos.storedFiles.size]).toEqual([[], 0]);
});

test('recoverPendingPhotos attaches the result to the draft that opened the picker', async () => {
  await pickFiles();
  await editor.saveInput(OTHER_LOCAL_ID, VALID_INPUT);
  await restartEditor();
  photos.picker.takePendingPhotos.mockResolvedValueOnce([photos.createTemporaryFile()]);
  expect(await editor.recoverPendingPhotos()).toBe(LOCAL_ID);
  expect(getDraft().photos).toHaveLength(1);
});

describe('removeOrphans', () => {
  test('deletes only the files that no complaint refers to', async () => {
    await pickFiles(createJpegBlob());
    photos.storedFiles.set('orphan.jpg', createJpegBlob());
    await editor.removeOrphans();
    expect([...photos.storedFiles.keys()]).toEqual(getDraft().photos);
  });

  test('deletes no file while a complaint is unreadable', async () => {
    await pickFiles(createJpegBlob());
    storage.rows.set(`${COMPLAINT_RECORDS.keyPrefix}.${LOCAL_ID}`, '{"localId":');
    await restartEditor();
    await editor.removeOrphans();
    expect(photos.storedFiles.size).toBe(1);
  });

  test('removes an empty draft of an earlier launch', async () => {
    await editor.saveInput(LOCAL_ID, EMPTY_COMPLAINT_INPUT);
    await restartEditor();
    await editor.removeOrphans();
    expect(storage.rows.size).toBe(0);
  });
});
