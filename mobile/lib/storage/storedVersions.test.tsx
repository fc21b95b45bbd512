/** Every later version must open these rows. Never edit a fixture: add a migration and a new fixture. */
import { packReference } from '@lajur/core/network';
import { screen } from '@testing-library/react-native';
import { createReferenceCache } from '@/lib/offline/referenceCache';
import { createJpegBlob } from '@/test/fakePhotos';
import storageV1 from '@/test/fixtures/storageV1.json';
import { launchApp, setConnected } from '@/test/launchApp';
import { createMemoryStorage } from '@/test/memoryStorage';
import { createTestDevice } from '@/test/testDevice';
import { MINIMAL_CONTENT } from '../../../dev/testing/minimalContent';

async function launchOffline(url) {
  jest.useFakeTimers({ now: Date.parse('2027-01-08T09:00:00+07:00') });
  const device = createTestDevice(MINIMAL_CONTENT, { storage: createMemoryStorage(storageV1) });
  device.photos.storedFiles.set('pothole.jpg', createJpegBlob());
  device.setConnected(false);
  await launchApp(device, url);
  return device;
}

describe('storage format 1', () => {
  test('its reference data loads whole', async () => {
    const { snapshot } = await createReferenceCache(createMemoryStorage(storageV1)).load();
    expect(snapshot.reference).toEqual(packReference(MINIMAL_CONTENT));
  });

  test.each([
    ['live item', '/live', 'Perbaikan lajur 1'],
    ['article', '/news', 'Ruas baru dibuka'],
    ['saved trip', '/saved-trips', 'Rp 12.500'],
    ["starred road's forecast", '/weather', '27°'],
    ['incomplete draft', '/complaints', 'Belum selesai 🚗'],
  ])('its %s opens offline', async (_name, url, expectedText) => {
    await launchOffline(url);
    expect(screen.getAllByText(expectedText)[0]).toBeVisible();
  });

  test('its complaints keep their statuses', async () => {
    await launchOffline('/complaints');
    for (const status of ['Draft', 'Queued', 'Failed', 'Answered'])
      expect(screen.getByText(status)).toBeVisible();
  });

  test('its queued complaint is sent with its photo', async () => {
    const device = await launchOffline('/');
    const postComplaint = jest.spyOn(device.service.api, 'postComplaint');
    await setConnected(device, true);
    expect(postComplaint.mock.calls).toEqual([
      [expect.objectContaining({ description: 'Lubang di lajur kiri setelah gerbang.' }), [expect.any(Blob)]],
    ]);
  });
});
