/** The real photo adapters. Only the libraries' native modules are stubbed. */
import { File, Paths } from 'expo-file-system';
import { CameraPermissionError } from '@/lib/complaints/photoAdapters';
import { devicePhotoDirectory } from './devicePhotoDirectory';

const nativePicker = {
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
};
const nativeManipulator = { manipulate: jest.fn() };

// The libraries look up their native modules when they load, so the stubs are registered first.
Object.assign(globalThis.expo.modules, {
  ExponentImagePicker: nativePicker,
  ExpoImageManipulator: nativeManipulator,
});
const { devicePhotoPicker } = jest.requireActual('./devicePhotoPicker');

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/picked.heic' }] };

function stubImage(width: number, height: number) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/encoded.jpg' })),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(() => context), renderAsync: async () => image, release: jest.fn() };
  nativeManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

function writeFile(directory, name: string) {
  const file = new File(directory, name);
  file.write(new Uint8Array([0xff, 0xd8, 0xff]));
  return file;
}

describe('devicePhotoPicker', () => {
  test('limits a library selection to images and to the free slots', async () => {
    nativePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
    expect(await devicePhotoPicker.pickPhotos('library', 2)).toEqual(['file:///cache/picked.heic']);
    expect(nativePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 2,
    });
  });

  test('returns no photo when the camera is cancelled', async () => {
    nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    nativePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await devicePhotoPicker.pickPhotos('camera', 3)).toEqual([]);
  });

  test('rejects when the camera permission is denied', async () => {
    nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await expect(devicePhotoPicker.pickPhotos('camera', 3)).rejects.toThrow(CameraPermissionError);
  });

  test.each([
    [PICKED_RESULT, ['file:///cache/picked.heic']],
    [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed' }, []],
    [null, []],
  ])('reads the pending result %j', async (pendingResult, expectedUris) => {
    nativePicker.getPendingResultAsync.mockResolvedValue(pendingResult);
    expect(await devicePhotoPicker.takePendingPhotos()).toEqual(expectedUris);
  });

  test.each([
    [4000, 3000, [[{ width: 1600 }]]],
    [1200, 4000, [[{ height: 1600 }]]],
    [1600, 1600, []],
    [640, 480, []],
  ])('limits the longer side of %i by %i pixels without enlarging', async (width, height, expectedCalls) => {
    const { context } = stubImage(width, height);
    await devicePhotoPicker.encodePhoto('file:///cache/picked.heic');
    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  test('re-encodes even a small photo as JPEG at quality 0.7', async () => {
    const { image } = stubImage(640, 480);
    expect(await devicePhotoPicker.encodePhoto('file:///cache/picked.heic')).toBe(
      'file:///cache/encoded.jpg',
    );
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  });

  test('releases the decoded image when encoding fails', async () => {
    const { image } = stubImage(640, 480);
    image.saveAsync.mockRejectedValue(new Error('No space left on device'));
    await expect(devicePhotoPicker.encodePhoto('file:///cache/picked.heic')).rejects.toThrow('No space');
    expect(image.release).toHaveBeenCalled();
  });
});

describe('devicePhotoDirectory', () => {
  afterEach(async () => {
    for (const photoName of await devicePhotoDirectory.listPhotoNames())
      await devicePhotoDirectory.deletePhoto(photoName);
  });

  test('moves a photo from the cache into the document directory', async () => {
    const { uri } = writeFile(Paths.cache, 'encoded.jpg');
    await devicePhotoDirectory.importPhoto(uri, 'a.jpg');
    expect(await devicePhotoDirectory.getPhotoUri('a.jpg')).toBe(
      `${Paths.document.uri}complaint-photos/a.jpg`,
    );
    expect(new File(uri).exists).toBe(false);
  });

  test("reads a photo with the name, size and bytes that Expo's fetch needs for a form part", async () => {
    await devicePhotoDirectory.importPhoto(writeFile(Paths.cache, 'encoded.jpg').uri, 'a.jpg');
    const photo = await devicePhotoDirectory.readPhoto('a.jpg');
    expect([photo.name, photo.size, [...(await photo.bytes())]]).toEqual(['a.jpg', 3, [0xff, 0xd8, 0xff]]);
  });

  test('lists the photos that were not deleted', async () => {
    for (const photoName of ['a.jpg', 'b.jpg'])
      await devicePhotoDirectory.importPhoto(writeFile(Paths.cache, photoName).uri, photoName);
    await devicePhotoDirectory.deletePhoto('a.jpg');
    expect(await devicePhotoDirectory.listPhotoNames()).toEqual(['b.jpg']);
  });

  test('reads a missing photo as null', async () => {
    expect(await devicePhotoDirectory.readPhoto('missing.jpg')).toBeNull();
  });

  test('deletes a temporary file only inside the cache directory', async () => {
    const files = [writeFile(Paths.cache, 'picked.jpg'), writeFile(Paths.document, 'original.jpg')];
    for (const { uri } of files) await devicePhotoDirectory.deleteTemporaryFile(uri);
    expect(files.map((file) => file.exists)).toEqual([false, true]);
  });
});
