/** The map screens on the real react-native-maps adapter, with only its native half stubbed. */
import { MINUTE_MS } from '@lajur/core/formats';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image, Platform } from 'react-native';
import MapView from 'react-native-maps';
import { PALETTES } from '@/constants/theme';
import { selectDeviceMapCanvas } from '@/lib/adapters/DeviceMapCanvas';
import { advanceTime, launchApp } from '@/test/launchApp';
import { pressControl } from '@/test/pressControl';
import { createTestDevice } from '@/test/testDevice';

const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
const AROUND_KM_57 = { latitude: -6.368, longitude: 107.345, latitudeDelta: 0.1, longitudeDelta: 0.05 };

function buildAccident() {
  return {
    id: 'accident',
    roadId: 'japek',
    kmFrom: 57,
    kmTo: 54,
    kind: 'accident',
    severity: 'warning',
    text: 'Right lane closed',
    postedAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + 10 * MINUTE_MS).toISOString(),
  };
}

async function openScreen(url, MapCanvas = selectDeviceMapCanvas(true)) {
  const device = createTestDevice({ liveItems: [buildAccident()] }, { MapCanvas });
  await launchApp(device, url);
  return device;
}

async function openMap(url = '/map') {
  const device = await openScreen(url);
  fireEvent(screen.getByTestId('toll-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 780 } },
  });
  fireEvent(screen.getByTestId('map-canvas'), 'mapReady');
  await advanceTime();
  return device;
}

async function openMapAtKm57() {
  await openMap();
  fireEvent(screen.getByTestId('map-canvas'), 'regionChangeComplete', {
    nativeEvent: { region: AROUND_KM_57 },
  });
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

beforeEach(() => {
  jest.useRealTimers();
  animateToRegion.mockClear();
});

describe('lines', () => {
  test.each([
    ['japek', 'success'],
    ['bocimi', 'accent'],
    ['japeksel', 'muted'],
  ])('colours %s by its status', async (roadId, tone) => {
    await openMap();
    expect(screen.getByTestId(`map-line-road-${roadId}`)).toHaveProp('strokeColor', PALETTES.light[tone]);
  });

  test('makes lines tappable, which Android needs', async () => {
    await openMap();
    expect(screen.getByTestId('map-line-road-japek')).toHaveProp('tappable', true);
  });

  test('shows the operator, reports and call centre of a tapped road', async () => {
    await openMap();
    await pressElement(screen.getByTestId('map-line-road-japek'));
    expect(screen.getByTestId('map-card')).toHaveTextContent(/Jasamarga Transjawa Tol.*1 report.*14080/);
  });

  test("navigates from a tapped road to its detail, with the road's live items", async () => {
    await openMap();
    await pressElement(screen.getByTestId('map-line-road-japek'));
    await pressElement(screen.getByText('Jakarta–Cikampek'));
    expect(screen.getByTestId('road-screen')).toHaveTextContent(/Right lane closed/);
  });
});

describe('pins', () => {
  test('draws every pin as an image that does not track view changes', async () => {
    await openMap();
    for (const pin of screen.getAllByTestId(/^map-pin-/)) {
      const imageSource = Platform.OS === 'ios' ? pin.findByType(Image).props.source : pin.props.image;
      expect([imageSource, pin.props.tracksViewChanges]).toEqual([expect.anything(), false]);
    }
  });

  test('removes only the layer that is toggled off', async () => {
    await openMapAtKm57();
    await pressControl('Rest areas', 'checkbox');
    const pinTestIds = new Set(screen.getAllByTestId(/^map-pin-/).map((pin) => pin.props.testID));
    expect([...pinTestIds]).toEqual(['map-pin-gate', 'map-pin-incident']);
  });

  test('zooms in on a tapped cluster', async () => {
    await openMap();
    const { initialRegion } = screen.getByTestId('map-canvas').props;
    await pressElement(screen.getAllByLabelText(/toll gates, zoom in/)[0]);
    expect(animateToRegion.mock.lastCall[0].longitudeDelta).toBeLessThan(initialRegion.longitudeDelta / 2);
  });

  test("navigates from a rest area's pin to its detail", async () => {
    await openMapAtKm57();
    await pressElement(screen.getByLabelText('Rest Area KM 57 A'));
    await pressElement(screen.getByText('Rest Area KM 57 A'));
    expect(screen).toHavePathname('/rest-areas/japek.57a');
  });

  test('offers Navigate for a tapped gate', async () => {
    await openMapAtKm57();
    await pressElement(screen.getByLabelText('Karawang Timur toll gate'));
    expect(screen.getByRole('button', { name: 'Navigate to Karawang Timur' })).toBeVisible();
  });

  test('removes the card of an incident when it expires', async () => {
    await openMapAtKm57();
    await pressElement(screen.getByTestId('map-pin-incident'));
    expect(screen.getByTestId('map-card')).toHaveTextContent(/Right lane closed/);
    await advanceTime(11 * MINUTE_MS);
    expect(screen.queryByTestId('map-card')).toBeNull();
  });
});

describe('the locate button, once location is allowed', () => {
  beforeEach(async () => {
    const device = await openMap();
    await pressControl('My position');
    device.location.setFix({ lat: -6.36844, lng: 107.3606 });
    await pressControl('Allow location');
  });

  test('moves the camera to the driver', () => {
    expect(animateToRegion.mock.lastCall[0].longitude).toBeCloseTo(107.3606);
  });

  test('shows the road and km', () => {
    expect(screen.getByTestId('map-card')).toHaveTextContent(/Probably Jakarta–Cikampek, about KM 57/);
  });

  test('marks an uncertain position as uncertain in the call confirmation', async () => {
    await pressControl(/^Call .*14080$/);
    expect(screen.getByText(/^You are probably on Jakarta–Cikampek, about KM 57/)).toBeVisible();
  });
});

describe('show on map', () => {
  test("frames the whole of a fare's route", async () => {
    await openMap('/route-map?entry=japek.jakarta-ic&exit=padaleunyi.pasteur');
    const region = screen.getByTestId('map-canvas').props.initialRegion;
    for (const { latitude, longitude } of screen.getByTestId('map-line-highlight').props.coordinates) {
      expect(Math.abs(latitude - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
      expect(Math.abs(longitude - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
    }
  });

  test('pins a live item at its km', async () => {
    await openMap('/incident-map?id=accident');
    expect(screen.getByTestId('map-pin-incident').props.coordinate.longitude).toBeCloseTo(107.3606, 3);
  });

  test.each([
    ['/route-map?entry=unknown', 'This route was not found'],
    ['/incident-map?id=unknown', 'This report has ended'],
    ['/roads/unknown', 'This road is no longer listed'],
  ])('explains the stale link %s', async (url, expected) => {
    await openScreen(url);
    expect(screen.getByText(expected)).toBeVisible();
  });
});

describe('without an Android maps key', () => {
  test('only iOS has a map', () => {
    expect(selectDeviceMapCanvas(false) !== null).toBe(Platform.OS === 'ios');
  });

  test('the road list replaces the map', async () => {
    await openScreen('/map', null);
    await pressElement(screen.getByText('Bali Mandara'));
    expect(screen).toHavePathname('/roads/bali-mandara');
  });

  test('a live item is shown with the reason that there is no map', async () => {
    await openScreen('/incident-map?id=accident', null);
    expect(screen.getByTestId('incident-map-screen')).toHaveTextContent(/not available.*Right lane closed/);
  });
});
