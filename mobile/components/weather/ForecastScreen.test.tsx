import { HOUR_MS, MINUTE_MS } from '@lajur/core/formats';
import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, restartApp, setConnected } from '@/test/launchApp';
import { pressControl } from '@/test/pressControl';
import { createTestDevice, readStarterRestArea } from '@/test/testDevice';
import { buildForecasts } from '../../../dev/testing/feedRecords';

const FIRST_STEP_MS = Date.parse('2027-01-08T07:00:00+07:00');
const REST_AREA_KM_57 = readStarterRestArea('japek.57a');

beforeEach(() => jest.useFakeTimers({ now: FIRST_STEP_MS + HOUR_MS }));

async function launchWithForecasts(forecasts, url = '/weather?road=japek') {
  const device = createTestDevice({ forecasts });
  await launchApp(device, url);
  return device;
}

async function restartOffline(device, nowMs) {
  await setConnected(device, false);
  jest.setSystemTime(nowMs);
  await restartApp(device, '/weather?road=japek');
}

const getReading = () => screen.getByTestId('current-reading');
const listStepLabels = () => screen.queryAllByRole('listitem').map((row) => row.props['aria-label']);

describe('steps', () => {
  test('are in the road’s time zone', async () => {
    await launchWithForecasts(
      buildForecasts(FIRST_STEP_MS, 12, { roadId: 'bali-mandara' }),
      '/weather?road=bali-mandara',
    );
    expect(screen.getByText('Next 24 hours · WITA')).toBeVisible();
    expect(listStepLabels()[0]).toBe('Now, 08:00, Cloudy, 20°, 30% chance of rain');
    expect(listStepLabels().at(-1)).toBe('Tomorrow, 05:00, Cloudy, 27°, 30% chance of rain');
  });

  test('advance while the screen is open', async () => {
    jest.setSystemTime(FIRST_STEP_MS + 3 * HOUR_MS - MINUTE_MS);
    await launchWithForecasts(buildForecasts(FIRST_STEP_MS, 12));
    expect(getReading()).toHaveTextContent(/20°/);
    await advanceTime(MINUTE_MS);
    expect(getReading()).toHaveTextContent(/21°/);
  });

  test('that start later are not labelled "Now"', async () => {
    await launchWithForecasts(buildForecasts(FIRST_STEP_MS + 3 * HOUR_MS, 12));
    expect(getReading()).toHaveTextContent(/^From 10:00 WIB/);
  });

  test('show no chance of rain when the source gives none', async () => {
    await launchWithForecasts(buildForecasts(FIRST_STEP_MS, 12, { rainProb: null }));
    expect(getReading()).toBeVisible();
    expect(screen.queryAllByText(/%/)).toEqual([]);
  });

  test('credit their source', async () => {
    await launchWithForecasts(buildForecasts(FIRST_STEP_MS, 12, { source: 'BMKG' }));
    expect(screen.getByText('Source: BMKG')).toBeVisible();
  });

  test('give advice for the first hazard', async () => {
    const fog = buildForecasts(FIRST_STEP_MS + 6 * HOUR_MS, 8, { condition: 'fog' });
    await launchWithForecasts([...buildForecasts(FIRST_STEP_MS, 2), ...fog]);
    expect(screen.getByText(/^From 13:00 WIB: fog/)).toBeVisible();
  });
});

describe('a saved forecast', () => {
  test('shows what is left, and says when it ends', async () => {
    const device = await launchWithForecasts(buildForecasts(FIRST_STEP_MS, 8));
    await restartOffline(device, FIRST_STEP_MS + 19 * HOUR_MS);
    expect(listStepLabels()).toHaveLength(2);
    expect(screen.getByText('The forecast only runs until 07:00 WIB.')).toBeVisible();
  });

  test('shows no reading once its last step has ended', async () => {
    const device = await launchWithForecasts(buildForecasts(FIRST_STEP_MS, 8));
    await restartOffline(device, FIRST_STEP_MS + 24 * HOUR_MS);
    expect(screen.getByText('The forecast has run out')).toBeVisible();
    expect(screen.queryByTestId('current-reading')).toBeNull();
  });
});

describe('a starred road', () => {
  test('has its forecast saved while only Home is open', async () => {
    const device = await launchWithForecasts([]);
    await pressControl('Star Jakarta–Cikampek');
    await restartApp(device, '/');
    device.service.publish({ forecasts: buildForecasts(FIRST_STEP_MS, 12) });
    await advanceTime(5 * MINUTE_MS);
    await restartOffline(device, Date.now());
    expect(listStepLabels()).toHaveLength(8);
  });

  test('stays on screen when its star is removed', async () => {
    const device = await launchWithForecasts([]);
    await pressControl('Star Jakarta–Cikampek');
    await restartApp(device, '/weather');
    await pressControl('Remove the star from Jakarta–Cikampek');
    expect(screen.getByLabelText('Star Jakarta–Cikampek')).toBeVisible();
  });

  test('is not shown as starred when the write fails', async () => {
    const device = await launchWithForecasts([]);
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Storage is full'));
    await pressControl('Star Jakarta–Cikampek');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Star Jakarta–Cikampek')).toBeVisible();
  });
});

test('opens on the road and segment that the driver is on', async () => {
  const device = createTestDevice({
    forecasts: [
      ...buildForecasts(FIRST_STEP_MS, 8, { segment: 'Bekasi', kmMarker: 15 }),
      ...buildForecasts(FIRST_STEP_MS, 8, { segment: 'Karawang', kmMarker: 55 }),
    ],
  });
  device.location.setFix(REST_AREA_KM_57);
  await launchApp(device, '/weather');
  await advanceTime();
  expect(getReading()).toHaveTextContent(/Now · Karawang/);
});

test('keeps the road picker for a road that was never loaded', async () => {
  const device = await launchWithForecasts([], '/');
  await restartOffline(device, Date.now());
  expect(screen.getByText('Connect once to load toll data')).toBeVisible();
  expect(screen.getByLabelText('Change road: Jakarta–Cikampek')).toBeVisible();
});

test('explains a link to an unknown road', async () => {
  await launchWithForecasts([], '/weather?road=unknown');
  expect(screen.getByText(/^The road in that link was not found/)).toBeVisible();
});
