import { DAY_MS } from '@lajur/core/formats';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { advanceTime, launchApp, restartApp, setConnected } from '@/test/launchApp';
import { pressControl } from '@/test/pressControl';
import { createTestDevice, readStarterContent } from '@/test/testDevice';
import { buildLiveItem, MINIMAL_CONTENT } from '../../../dev/testing/minimalContent';

const TRIP_QUERY = 'entry=japek.jakarta-ic&exit=padaleunyi.pasteur';
const CLOSURE = buildLiveItem({ roadId: 'japek', kmFrom: 40, kmTo: 41, direction: 'A', severity: 'closure' });

async function saveTrip(device = createTestDevice()) {
  await launchApp(device, `/trip?${TRIP_QUERY}`);
  await pressControl('Save trip');
  return device;
}

describe('a saved trip', () => {
  test('keeps its route and class across an offline restart', async () => {
    const device = createTestDevice();
    await launchApp(device, '/trip?entry=jagorawi.bogor&exit=sedyatmo.cengkareng&class=II');
    await pressControl('via JORR S', 'radio');
    await pressControl('Save trip');
    await setConnected(device, false);
    await restartApp(device);
    await pressControl('Bogor → Cengkareng');
    expect(screen.getByRole('radio', { name: 'via JORR S' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Class II' })).toBeChecked();
  });

  test('is not saved twice', async () => {
    await saveTrip();
    await pressControl('Saved');
    expect(
      within(screen.getByTestId('saved-trips-screen')).getAllByText('Jakarta IC → Pasteur'),
    ).toHaveLength(1);
  });

  test('with all classes also counts as saved for class I', async () => {
    await saveTrip();
    await pressControl(/^Class I$/, 'radio');
    expect(screen.getByRole('button', { name: 'Saved' })).toBeVisible();
  });

  test('is not shown as saved when the write fails', async () => {
    const device = createTestDevice();
    device.storage.shouldRejectWrite = () => true;
    await saveTrip(device);
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save trip' })).toBeEnabled();
  });

  test('stays when its deletion fails', async () => {
    const device = await saveTrip();
    await pressControl('Saved');
    device.storage.shouldRejectWrite = () => true;
    await pressControl('Delete Jakarta IC → Pasteur');
    await pressControl('Delete');
    expect(screen.getByText('Could not delete. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Jakarta IC → Pasteur' })).toBeOnTheScreen();
  });

  test('with a removed gate is marked and can be deleted', async () => {
    const device = await saveTrip();
    device.service.publish({ gates: readStarterContent().gates.filter((gate) => gate.name !== 'Pasteur') });
    jest.setSystemTime(Date.now() + 2 * DAY_MS);
    await restartApp(device, '/saved-trips');
    expect(screen.getByText('A gate of this trip is no longer listed')).toBeOnTheScreen();
    await pressControl('Delete Jakarta IC → Removed gate');
    await pressControl('Delete');
    expect(screen.getByText('No saved trips yet')).toBeOnTheScreen();
  });
});

describe('a closure on the route', () => {
  test('shows on the fare result', async () => {
    await launchApp(createTestDevice({ liveItems: [CLOSURE] }), `/trip?${TRIP_QUERY}`);
    expect(screen.getByText(/^Closure on this route: Jakarta–Cikampek KM 40–41/)).toBeVisible();
  });

  test('shows on the saved trip at Home until it expires', async () => {
    const expiresAt = new Date(Date.now() + 120_000).toISOString();
    await restartApp(await saveTrip(createTestDevice({ liveItems: [{ ...CLOSURE, expiresAt }] })));
    expect(screen.getByText('Closure on the route')).toBeVisible();
    await advanceTime(120_000);
    expect(screen.queryByText('Closure on the route')).toBeNull();
  });
});

describe('along the route', () => {
  const SHEET_URL = `/along-route?${TRIP_QUERY}`;

  function listPlates() {
    return within(screen.getByTestId('leg-japek'))
      .getAllByText(/^\d+ [AB]$/)
      .map((plate) => plate.props.children);
  }

  test('gives the balance for one way and for the return trip', async () => {
    await launchApp(createTestDevice(), SHEET_URL);
    expect(screen.getByTestId('trip-balance')).toHaveTextContent(
      /Rp 75\.500Use the same card.*Round tripRp 151\.000/,
    );
  });

  test('filters the stops by facility', async () => {
    await launchApp(createTestDevice(), SHEET_URL);
    expect(listPlates()).toContain('33 A');
    await pressControl('Fuel', 'checkbox');
    expect(listPlates()).toEqual(['19 A', '39 A', '57 A']);
  });

  test('marks the last fuel before the longest stretch without any', async () => {
    const restAreas = readStarterContent().restAreas.filter((restArea) => restArea.roadId === 'japek');
    await launchApp(createTestDevice({ restAreas }), SHEET_URL);
    expect(screen.getByRole('button', { name: '57 A' })).toHaveTextContent(/Last fuel for \d+ km/);
  });

  test("asks before calling a road's operator", async () => {
    const device = createTestDevice();
    await launchApp(device, SHEET_URL);
    fireEvent.press(within(screen.getByTestId('leg-japek')).getByText('14080'));
    await pressControl('Call');
    expect(device.externalApps.openUrl).toHaveBeenCalledWith('tel:14080');
  });

  test('credits the source of its weather', async () => {
    const forecast = { ...MINIMAL_CONTENT.forecasts[0], roadId: 'japek', time: new Date().toISOString() };
    await launchApp(createTestDevice({ forecasts: [forecast] }), SHEET_URL);
    expect(screen.getByText('Weather source: BMKG')).toBeOnTheScreen();
  });

  test('does not show "no reports" when the feed never loaded', async () => {
    const device = createTestDevice();
    device.adapters.contentApi.fetchLive = () => Promise.reject(new Error('Network request failed'));
    await launchApp(device, SHEET_URL);
    expect(screen.getByText('Traffic reports have not been loaded')).toBeOnTheScreen();
  });
});
