/** The real outbox and store on a simulated phone that can be killed. It needs `installFakeTimers`. */
import type { Complaint, ComplaintEvent, ComplaintInput } from '@lajur/core/complaints';
import { COMPLAINT_RECORDS, recordEvent } from '@/lib/complaints/complaintStore';
import { startOutbox } from '@/lib/complaints/outbox';
import type { OutboxResult } from '@/lib/complaints/outbox';
import { createRecordStore } from '@/lib/storage/recordStore';
import { createFakeContentService } from '../../dev/fake/fakeContentService';
import { buildComplaint } from '../../dev/testing/localComplaints';
import { MINIMAL_CONTENT } from '../../dev/testing/minimalContent';
import { createFakePhotos, createJpegBlob } from './fakePhotos';
import { createMemoryStorage } from './memoryStorage';

export function installFakeTimers(): void {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
}

/** Advances the fake clock, then lets every promise that can settle do so. */
export async function advanceClock(durationMs = 0): Promise<void> {
  jest.advanceTimersByTime(durationMs);
  // A tick that is requested from a microtask runs after the microtask queue is empty.
  await Promise.resolve();
  await new Promise((resolve) => process.nextTick(resolve));
}

/** Returns `adapter` with methods that never run or settle once `shouldRun` returns false. */
function guardMethods<Adapter extends object>(adapter: Adapter, shouldRun: () => boolean): Adapter {
  return new Proxy(adapter, {
    get:
      (target, method) =>
      (...args) =>
        shouldRun() ? target[method](...args) : new Promise(() => undefined),
  });
}

export function createOutboxDevice() {
  const service = createFakeContentService(MINIMAL_CONTENT);
  const storage = createMemoryStorage();
  const photos = createFakePhotos();
  const results: { result: OutboxResult; localId: string }[] = [];
  let isConnected = true;
  let app = launchApp();

  function launchApp() {
    const lifetime = { remainingCallCount: Infinity };
    const shouldRun = () => lifetime.remainingCallCount-- > 0;
    const store = createRecordStore(guardMethods(storage, shouldRun), COMPLAINT_RECORDS);
    void store.load();
    const outbox = startOutbox({
      store,
      contentApi: guardMethods(service.api, shouldRun),
      photoDirectory: guardMethods(photos.directory, shouldRun),
      isConnected: () => isConnected,
      onResult: (result, localId) => shouldRun() && results.push({ result, localId }),
    });
    return { lifetime, store, outbox };
  }

  async function dispatchEvent(localId: string, event: ComplaintEvent): Promise<void> {
    await recordEvent(app.store, localId, event);
    await advanceClock();
  }

  async function saveDraft(input: Partial<ComplaintInput> = {}, photoNames: string[] = []): Promise<string> {
    const draft = buildComplaint(
      input,
      photoNames.map((photoName) => ({ type: 'photo_added', photoName })),
    );
    await app.store.save(draft);
    for (const photoName of photoNames) photos.storedFiles.set(photoName, createJpegBlob());
    return draft.localId;
  }

  return {
    service,
    storage,
    photos,
    results,
    dispatchEvent,
    saveDraft,
    getStore: () => app.store,
    isConnected: () => isConnected,
    countPosts: () => service.calls.filter((method) => method === 'postComplaint').length,

    async sendComplaint(input: Partial<ComplaintInput> = {}, photoNames: string[] = []): Promise<string> {
      const localId = await saveDraft(input, photoNames);
      await dispatchEvent(localId, { type: 'send_requested' });
      return localId;
    },

    /** Reads the stored row, and not the store's copy in memory. */
    readComplaint(localId: string): Complaint | null {
      return JSON.parse(storage.rows.get(`${COMPLAINT_RECORDS.keyPrefix}.${localId}`) ?? 'null');
    },

    async setConnected(nextIsConnected: boolean): Promise<void> {
      isConnected = nextIsConnected;
      app.outbox.flush();
      await advanceClock();
    },

    /** Kills the app after it has made `callCount` more calls to storage, the service or the screen. */
    scheduleKill(callCount: number): void {
      app.lifetime.remainingCallCount = Math.min(app.lifetime.remainingCallCount, callCount);
    },
    isKilled: () => app.lifetime.remainingCallCount <= 0,
    isKillScheduled: () => app.lifetime.remainingCallCount !== Infinity,

    async restartApp(): Promise<void> {
      app.lifetime.remainingCallCount = 0;
      app.outbox.stop();
      app = launchApp();
      await advanceClock();
    },
  };
}

export type OutboxDevice = ReturnType<typeof createOutboxDevice>;
