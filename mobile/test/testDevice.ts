/** A simulated phone and content service: the adapters to inject, and controls for the test. */
import { readFileSync } from 'node:fs';
import type { Content } from '@lajur/core/schemas';
import { act } from '@testing-library/react-native';
import type { Adapters } from '@/lib/runtime/adapters';
import { createFakeContentService } from '../../dev/fake/fakeContentService';
import { createFakeLocation } from './fakeLocation';
import { createFakePhotos } from './fakePhotos';
import { fakeNewsViews } from './fakeNewsViews';
import { createMemoryStorage } from './memoryStorage';

/** The real starter content, with no live items, news or forecasts. */
export function readStarterContent(): Content {
  return JSON.parse(readFileSync(process.env.STARTER_CONTENT_FILE, 'utf8'));
}

export function readStarterRestArea(restAreaId: string) {
  return readStarterContent().restAreas.find(({ id }) => id === restAreaId);
}

export function buildOperatorsWithoutComplaints() {
  return readStarterContent().operators.map((operator) => ({ ...operator, complaintsEnabled: false }));
}

export function createTestDevice(content: Partial<Content> = {}, adapterOverrides: Partial<Adapters> = {}) {
  const service = createFakeContentService({ ...readStarterContent(), ...content });
  const storage = createMemoryStorage();
  const location = createFakeLocation();
  const photos = createFakePhotos();
  const externalApps = { openUrl: jest.fn(async () => undefined), shareText: jest.fn(async () => undefined) };
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  const adapters: Adapters = {
    contentApi: service.api,
    storage,
    externalApps,
    location,
    photoPicker: photos.picker,
    photoDirectory: photos.directory,
    MapCanvas: null,
    ...fakeNewsViews,
    connectivity: {
      isConnected: async () => isConnected,
      subscribe(listener) {
        connectivityListeners.add(listener);
        return () => connectivityListeners.delete(listener);
      },
    },
    ...adapterOverrides,
  };

  /** Also makes the service unreachable or reachable. */
  function setConnected(nextIsConnected: boolean): void {
    isConnected = nextIsConnected;
    service.setFault({ isUnreachable: !isConnected });
    for (const listener of connectivityListeners) act(() => listener(isConnected));
  }

  return { adapters, service, storage, location, photos, externalApps, setConnected };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
