/** The offline copy, tested through Home with the real query client and caches. */
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lajur/core/formats';
import { screen } from '@testing-library/react-native';
import { z } from 'zod';
import { CACHE_KEYS } from '@/constants/storage';
import { createRuntime } from '@/lib/runtime/createRuntime';
import { advanceTime, launchApp, restartApp, setAppState, setConnected } from '@/test/launchApp';
import { createTestDevice, readStarterContent } from '@/test/testDevice';
import { createReferenceCache } from './referenceCache';

const START_TIME = '2027-01-08T08:15:00+07:00';
const OFFLINE_TODAY = 'Offline – showing saved data from 08:15';
const NEVER_LOADED = 'Connect once to load toll data';
const LIVE_ITEM = {
  id: 'works',
  roadId: 'japek',
  kmFrom: 57,
  kmTo: 57,
  kind: 'roadworks',
  text: 'Left lane closed',
  severity: 'info',
  postedAt: START_TIME,
  expiresAt: null,
};

let device;

function countCalls(method) {
  return device.service.calls.filter((call) => call === method).length;
}

function publishWithoutRelatedApps() {
  device.service.publish({ relatedApps: [] });
}

async function readSavedRelatedApps() {
  return (await createReferenceCache(device.storage).load()).snapshot.reference.relatedApps;
}

function listReferenceWrites() {
  return device.storage.writtenKeys.filter((key) => key.startsWith(CACHE_KEYS.reference));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(START_TIME) });
  device = createTestDevice({ liveItems: [LIVE_ITEM] });
  await launchApp(device);
  device.storage.writtenKeys.length = 0;
});

describe('refresh periods', () => {
  test('live items are refreshed every 5 minutes', async () => {
    await advanceTime(5 * MINUTE_MS - 1000);
    expect(countCalls('fetchLive')).toBe(1);
    await advanceTime(1000);
    expect(countCalls('fetchLive')).toBe(2);
  });

  test('nothing is polled in the background', async () => {
    await setAppState('background');
    device.service.calls.length = 0;
    await advanceTime(HOUR_MS);
    expect(device.service.calls).toEqual([]);
  });

  test('live items are refreshed on return to the app', async () => {
    await setAppState('background');
    await setAppState('active');
    expect(countCalls('fetchLive')).toBe(2);
  });

  test('reference data is refreshed 24 hours after it was fetched, across a restart', async () => {
    jest.setSystemTime(Date.parse(START_TIME) + DAY_MS - MINUTE_MS);
    await restartApp(device);
    expect(countCalls('fetchReference')).toBe(1);
    await advanceTime(MINUTE_MS);
    expect(countCalls('fetchReference')).toBe(2);
  });

  test('news is refreshed each time it is opened', async () => {
    await restartApp(device, '/news');
    await restartApp(device, '/news');
    expect(countCalls('fetchNews')).toBe(2);
  });
});

describe('the offline strip', () => {
  test('gives the time of the data when the network is lost', async () => {
    await setConnected(device, false);
    expect(screen.getByText(OFFLINE_TODAY)).toBeVisible();
  });

  test('disappears on reconnect', async () => {
    device.setConnected(false);
    await restartApp(device);
    await setConnected(device, true);
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  test.each([{ isUnreachable: true }, { status: 403 }, { status: 503 }])(
    'appears for service fault %j',
    async (fault) => {
      device.service.setFault(fault);
      await restartApp(device);
      expect(screen.getByText(OFFLINE_TODAY)).toBeVisible();
    },
  );

  test('gives the date after 30 days offline', async () => {
    device.setConnected(false);
    jest.setSystemTime(Date.parse(START_TIME) + 30 * DAY_MS);
    await restartApp(device);
    expect(screen.getByText('Offline – showing saved data from 8 Jan, 08:15')).toBeVisible();
  });

  test('disappears when the device misses its reconnect event', async () => {
    await setConnected(device, false);
    device.service.setFault({});
    device.adapters.connectivity.isConnected = async () => true;
    await advanceTime(15_000);
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});

describe('the saved copy', () => {
  test('is on screen while a slow refresh is pending', async () => {
    device.service.setFault({ delayMs: 9000 });
    await restartApp(device);
    expect(screen.getByText(/Left lane closed/)).toBeVisible();
  });

  test('survives 30 days of failed refreshes and restarts', async () => {
    device.setConnected(false);
    for (const dayCount of [2, 25, 30]) {
      jest.setSystemTime(Date.parse(START_TIME) + dayCount * DAY_MS);
      await restartApp(device);
    }
    expect(screen.getByText(/Left lane closed/)).toBeVisible();
    expect(await readSavedRelatedApps()).toEqual(readStarterContent().relatedApps);
  });

  test('is not rewritten by a daily refresh without changes', async () => {
    jest.setSystemTime(Date.parse(START_TIME) + DAY_MS + MINUTE_MS);
    await restartApp(device);
    expect(device.storage.writtenKeys).toContain(CACHE_KEYS.referenceMeta);
    expect(listReferenceWrites()).toEqual([]);
  });

  test('is not rewritten by a live refresh', async () => {
    device.service.publish({ liveItems: [] });
    await advanceTime(5 * MINUTE_MS);
    expect(device.storage.writtenKeys).toContain(CACHE_KEYS.feeds);
    expect(listReferenceWrites()).toEqual([]);
  });

  test('is replaced by a daily refresh with changes', async () => {
    publishWithoutRelatedApps();
    jest.setSystemTime(Date.parse(START_TIME) + 2 * DAY_MS);
    await restartApp(device);
    expect(await readSavedRelatedApps()).toEqual([]);
  });

  test('is kept when storage is too full for its replacement', async () => {
    publishWithoutRelatedApps();
    device.storage.shouldRejectWrite = (_key, value) => value !== null;
    jest.setSystemTime(Date.parse(START_TIME) + 2 * DAY_MS);
    await restartApp(device);
    expect(await readSavedRelatedApps()).toEqual(readStarterContent().relatedApps);
  });
});

describe('a corrupt cache', () => {
  beforeEach(() => {
    for (const [key, row] of device.storage.rows) device.storage.rows.set(key, row.slice(0, row.length / 2));
  });

  test('asks for a connection while offline', async () => {
    device.setConnected(false);
    await restartApp(device);
    expect(screen.getByText(NEVER_LOADED)).toBeVisible();
  });

  test('is downloaded again while online', async () => {
    await restartApp(device);
    expect(await readSavedRelatedApps()).toEqual(readStarterContent().relatedApps);
  });

  test('removes no record of the user', async () => {
    device.storage.rows.set('lajur.favourites.v1.japek', '{"roadId":"japek"}');
    await restartApp(device);
    expect(device.storage.rows.get('lajur.favourites.v1.japek')).toBe('{"roadId":"japek"}');
  });
});

test('cached feeds are evicted to free space for a record of the user', async () => {
  const runtime = await createRuntime(device.adapters);
  device.storage.shouldRejectWrite = (_key, value) =>
    value !== null && device.storage.rows.has(CACHE_KEYS.feeds);
  await runtime.getRecordStore({ keyPrefix: 'notes', schema: z.string(), getId: () => 'first' }).save('text');
  expect(device.storage.rows.get('notes.first')).toBe('"text"');
});
