import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lajur/core/formats';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { advanceTime, launchApp, setAppState, setConnected } from '@/test/launchApp';
import { createTestDevice } from '@/test/testDevice';
import { buildTimedLiveItem } from '../../../dev/testing/feedRecords';

const NOW_MS = Date.parse('2027-01-08T09:00:00+07:00');

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));

async function launchWithItems(liveItems, url = '/live') {
  const device = createTestDevice({ liveItems });
  await launchApp(device, url);
  return device;
}

describe('an item', () => {
  test('is readable without a tap', async () => {
    const times = { postedMs: NOW_MS - 38 * MINUTE_MS, expiryMs: NOW_MS + 2 * HOUR_MS };
    await launchWithItems([
      buildTimedLiveItem('flood', {
        ...times,
        kind: 'flooding',
        severity: 'closure',
        direction: 'B',
        kmFrom: 25,
        kmTo: 24,
      }),
    ]);
    expect(screen.getByLabelText('KM 25 B')).toBeVisible();
    for (const text of [
      'Flooding',
      'Road closed',
      'Jakarta–Cikampek · towards Jakarta',
      'flood',
      'KM 25–24 · 38 min ago · until 11:00 WIB',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('gives its end in the road’s time zone, with the date on another day', async () => {
    const expiryMs = Date.parse('2027-01-08T23:30:00+07:00');
    await launchWithItems([buildTimedLiveItem('works', { roadId: 'bali-mandara', expiryMs })]);
    expect(screen.getByText(/until 9 Jan, 00:30 WITA/)).toBeVisible();
  });

  test('is shown for a road that the saved reference data lacks', async () => {
    await launchWithItems([buildTimedLiveItem('works', { roadId: 'opened-today' })]);
    expect(screen.getByText('Road not loaded yet · both directions')).toBeVisible();
  });

  test('is shown for a kind that only a newer service defines', async () => {
    await launchWithItems([buildTimedLiveItem('landslide', { kind: 'other' })]);
    expect(screen.getByText('Other incident')).toBeVisible();
  });
});

describe('expiry', () => {
  test.each([
    ['online', true],
    ['offline', false],
  ])('removes an item within the second, %s', async (_name, isConnected) => {
    const device = await launchWithItems([buildTimedLiveItem('works', { expiryMs: NOW_MS + 90_000 })]);
    await setConnected(device, isConnected);
    await advanceTime(NOW_MS + 89_500 - Date.now());
    expect(screen.getByText('works')).toBeVisible();
    await advanceTime(500);
    expect(screen.queryByText('works')).toBeNull();
  });

  test('removes an item on return from the background, where no timer ran', async () => {
    const device = await launchWithItems([buildTimedLiveItem('works', { expiryMs: NOW_MS + HOUR_MS })]);
    await setConnected(device, false);
    await setAppState('background');
    jest.setSystemTime(NOW_MS + 2 * HOUR_MS);
    await setAppState('active');
    expect(screen.queryByText('works')).toBeNull();
  });

  test('keeps an item whose expiry exceeds the longest timer delay', async () => {
    await launchWithItems([buildTimedLiveItem('works', { expiryMs: NOW_MS + 60 * DAY_MS })]);
    await advanceTime(2 * MINUTE_MS);
    expect(screen.getByText('works')).toBeVisible();
  });
});

test('a pull fetches new items', async () => {
  const device = await launchWithItems([]);
  device.service.publish({ liveItems: [buildTimedLiveItem('works')] });
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
  expect(screen.getByText('works')).toBeVisible();
});

test('a link to an unknown road shows every road', async () => {
  await launchWithItems([buildTimedLiveItem('works')], '/live?road=unknown');
  expect(screen.getByText('All roads')).toBeVisible();
  expect(screen.getByText('works')).toBeVisible();
});

describe('Home’s banner', () => {
  const items = [
    buildTimedLiveItem('older-closure', { severity: 'closure', postedMs: NOW_MS - HOUR_MS }),
    buildTimedLiveItem('newer-works', { postedMs: NOW_MS - MINUTE_MS, expiryMs: NOW_MS + MINUTE_MS }),
    buildTimedLiveItem('expired', { postedMs: NOW_MS - 2, expiryMs: NOW_MS - 1 }),
  ];

  test('shows the newest unexpired item, not the closure', async () => {
    await launchWithItems(items, '/');
    expect(screen.getByTestId('live-banner')).toHaveTextContent(/newer-works/);
  });

  test('moves to the next item when its own expires', async () => {
    await launchWithItems(items, '/');
    await advanceTime(MINUTE_MS);
    expect(screen.getByTestId('live-banner')).toHaveTextContent(/older-closure/);
  });

  test('says "no reports" with the time of an empty feed', async () => {
    await launchWithItems([], '/');
    expect(screen.getByTestId('live-banner')).toHaveTextContent(/No reports as of \d\d:\d\d/);
  });

  test('does not say "no reports" for a feed that was never loaded', async () => {
    const device = createTestDevice();
    device.setConnected(false);
    await launchApp(device);
    expect(screen.getByTestId('live-banner')).toHaveTextContent(/Reports not loaded yet/);
  });
});
