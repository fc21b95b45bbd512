import { createFakeLocation } from '@/test/fakeLocation';
import { ACCESS_POLL_MS, FIX_TIMEOUT_MS, watchLocation } from './watchLocation';

const FIX = { lat: -6.35, lng: 107.28 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startWatch(overrides = {}) {
  const adapter = Object.assign(createFakeLocation(), { permission: 'granted' }, overrides);
  const statuses = [];
  const { stop: stopWatching } = watchLocation(adapter, ({ status }) => statuses.push(status));
  await jest.advanceTimersByTimeAsync(0);
  return { adapter, statuses, stopWatching };
}

test('reports a fix that arrives after the timeout', async () => {
  const { adapter, statuses } = await startWatch();
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
  adapter.setFix(FIX);
  expect(statuses).toEqual(['searching', 'noFix', 'located']);
});

test('does not time out after a fix', async () => {
  const { adapter, statuses } = await startWatch();
  adapter.setFix(FIX);
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
  expect(statuses).toEqual(['searching', 'located']);
});

test('drops the fix when location is disabled', async () => {
  const { adapter, statuses } = await startWatch();
  adapter.setFix(FIX);
  adapter.isEnabled = false;
  await jest.advanceTimersByTimeAsync(ACCESS_POLL_MS);
  expect(statuses.at(-1)).toBe('disabled');
});

test('starts searching when location is enabled', async () => {
  const { adapter, statuses } = await startWatch({ isEnabled: false });
  adapter.isEnabled = true;
  await jest.advanceTimersByTimeAsync(ACCESS_POLL_MS);
  expect(statuses).toEqual(['disabled', 'searching']);
});

test('reports no fix when watchPosition rejects', async () => {
  const { statuses } = await startWatch({
    watchPosition: () => Promise.reject(new Error('Provider unavailable')),
  });
  expect(statuses).toEqual(['searching', 'noFix']);
});

test('removes a subscription that starts after the watch has stopped', async () => {
  const unsubscribe = jest.fn();
  const watchPosition = () => new Promise((resolve) => setTimeout(resolve, 100, unsubscribe));
  const { stopWatching } = await startWatch({ watchPosition });
  stopWatching();
  await jest.advanceTimersByTimeAsync(100);
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
