import { MINUTE_MS } from '@lajur/core/formats';
import { act, screen } from '@testing-library/react-native';
import { FIX_TIMEOUT_MS } from '@/lib/location/watchLocation';
import { advanceTime, launchApp, restartApp, setAppState } from '@/test/launchApp';
import { pressControl } from '@/test/pressControl';
import { createTestDevice } from '@/test/testDevice';

const JAPEK_KM_47 = { lat: -6.3513, lng: 107.271 };
const EASTBOUND = { ...JAPEK_KM_47, headingDeg: 90, speedMps: 25 };
const JAYAPURA = { lat: -2.53, lng: 140.7 };

async function openRestAreas({ fix, ...locationState } = {}, url = '/rest-areas') {
  const device = createTestDevice();
  if (fix) device.location.setFix(fix);
  Object.assign(device.location, locationState);
  await launchApp(device, url);
  return device;
}

function listPlates(count) {
  return screen
    .getAllByLabelText(/^KM \d+/)
    .slice(0, count)
    .map((plate) => plate.props['aria-label']);
}

describe('with a position', () => {
  test('lists the nearest rest areas first', async () => {
    await openRestAreas({ fix: JAPEK_KM_47 });
    expect(listPlates(3)).toEqual(['KM 50 A', 'KM 52 B', 'KM 42 B']);
  });

  test('names the road, the approximate km, the direction and the operator', async () => {
    await openRestAreas({ fix: EASTBOUND });
    expect(screen.getByText('Jakarta–Cikampek, about KM 47')).toBeVisible();
    expect(screen.getByText('towards Cikampek · Jasamarga Transjawa Tol')).toBeVisible();
  });

  test.each([
    ['KM 52 B', /Other side/],
    ['KM 39 A', /Passed/],
  ])('marks %s with %s at driving speed', async (plate, expected) => {
    await openRestAreas({ fix: EASTBOUND });
    expect(screen.getByRole('button', { name: plate })).toHaveTextContent(expected);
  });

  test('marks nothing while the direction is unknown', async () => {
    await openRestAreas({ fix: { ...EASTBOUND, speedMps: 1 } });
    expect(screen.queryAllByText('Other side')).toEqual([]);
  });

  test('lets a stationary driver pick the direction', async () => {
    await openRestAreas({ fix: JAPEK_KM_47 });
    await pressControl('towards Jakarta', 'radio');
    expect(screen.getByRole('button', { name: 'KM 50 A' })).toHaveTextContent(/Other side/);
  });

  test('keeps the measured direction in a jam', async () => {
    const device = await openRestAreas({ fix: EASTBOUND });
    act(() => device.location.setFix({ ...JAPEK_KM_47, speedMps: 0 }));
    expect(screen.getByRole('button', { name: 'KM 52 B' })).toHaveTextContent(/Other side/);
  });

  test('asks for the direction again after a long stop', async () => {
    await openRestAreas({ fix: JAPEK_KM_47 });
    await pressControl('towards Jakarta', 'radio');
    await advanceTime(31 * MINUTE_MS);
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Which way are you going?')).toBeVisible();
  });

  test('lets the driver choose between roads that run close together', async () => {
    await openRestAreas({ fix: EASTBOUND });
    await pressControl('Layang MBZ', 'radio');
    expect(screen.getByText(/^Layang MBZ, about KM/)).toBeVisible();
  });

  test('filters by facility and by "ahead on my side"', async () => {
    await openRestAreas({ fix: EASTBOUND });
    await pressControl('Ahead on my side', 'checkbox');
    await pressControl('Fuel', 'checkbox');
    const nearbyPlates = ['KM 39 A', 'KM 42 B', 'KM 50 A', 'KM 57 A'];
    expect(nearbyPlates.filter((plate) => screen.queryByLabelText(plate))).toEqual(['KM 57 A']);
  });

  test('stops watching in the background', async () => {
    const device = await openRestAreas({ fix: JAPEK_KM_47 });
    await setAppState('background');
    expect(device.location.countWatchers()).toBe(0);
  });

  test('stops watching under another screen', async () => {
    const device = await openRestAreas({ fix: JAPEK_KM_47 });
    await pressControl('KM 50 A');
    expect(device.location.countWatchers()).toBe(0);
  });
});

describe('without a usable position', () => {
  test.each([
    ['a denial', { permission: 'denied' }, /not allowed to use your location/],
    ['GPS off', { permission: 'granted', isEnabled: false }, /GPS\) is turned off/],
    ['no fix', { permission: 'granted' }, /No GPS signal/],
    ['nothing within 100 km', { fix: JAYAPURA }, /no rest area within 100 km/],
  ])('%s shows the road picker, with the reason', async (_title, locationState, expectedReason) => {
    await openRestAreas(locationState);
    await advanceTime(FIX_TIMEOUT_MS);
    expect(screen.getByText(expectedReason)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Cipali' })).toBeVisible();
  });

  test('prompts once, on a press, and not again after a denial and a restart', async () => {
    const device = await openRestAreas({ promptResult: 'denied' });
    await pressControl('Allow location');
    await restartApp(device, '/rest-areas');
    expect(device.location.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('lists the nearest as soon as location is allowed', async () => {
    await openRestAreas({ fix: JAPEK_KM_47, permission: 'undetermined' });
    await pressControl('Cipali');
    await pressControl('Allow location');
    expect(listPlates(1)).toEqual(['KM 50 A']);
  });

  test('keeps the picked road after a second denial', async () => {
    await openRestAreas({ permission: 'denied', promptResult: 'blocked' });
    await pressControl('Cipali');
    await pressControl('Turn on location');
    expect(listPlates(1)).toEqual(['KM 86 A']);
  });

  test('opens the system settings when the permission is blocked', async () => {
    const device = await openRestAreas({ permission: 'blocked' });
    await pressControl('Open settings');
    expect(device.location.openSettings).toHaveBeenCalledWith('permission');
  });
});

describe('detail', () => {
  test('passes the position to the maps app', async () => {
    const device = await openRestAreas({}, '/rest-areas/japek.57a');
    await pressControl('Navigate');
    expect(device.externalApps.openUrl).toHaveBeenCalledWith(expect.stringContaining('-6.36844,107.3606'));
  });

  test.each([
    ['japek.50a', /Not available/],
    ['bakter.20a', /Unknown/],
  ])('shows the unlisted fuel of %s as %s', async (id, expected) => {
    await openRestAreas({}, `/rest-areas/${id}`);
    expect(screen.getByTestId('facility-fuel')).toHaveTextContent(expected);
  });

  test('explains an unknown id', async () => {
    await openRestAreas({}, '/rest-areas/unknown');
    expect(screen.getByText('This rest area is no longer listed')).toBeVisible();
  });
});
