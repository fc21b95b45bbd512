import { screen } from '@testing-library/react-native';
import { launchApp } from '@/test/launchApp';
import { createTestDevice } from '@/test/testDevice';

const TILE_LABELS = [
  'Fare',
  'Rest Areas',
  'Map',
  'Complaints',
  'Live',
  'News',
  'Call Centre',
  'Related Apps',
  'Weather',
];

test('shows the nine tiles', async () => {
  await launchApp(createTestDevice());
  for (const label of TILE_LABELS)
    expect(screen.getByTestId('home-screen')).toHaveTextContent(label, { exact: false });
});

test.each(['id', 'in', 'jv', 'de'])('uses Indonesian for device language %s', async (languageCode) => {
  await launchApp(createTestDevice(), '/', languageCode);
  expect(screen.getByText('Info dan tarif jalan tol')).toBeVisible();
});

test('shows the road, the next rest area and the number to call while driving', async () => {
  const device = createTestDevice();
  device.location.setFix({ lat: -6.3595, lng: 107.335, headingDeg: 110, speedMps: 25 });
  await launchApp(device);
  expect(screen.getByTestId('on-road-card')).toHaveTextContent(/Jakarta–Cikampek.*57 A.*14080/);
});

test('shows no road without location permission', async () => {
  await launchApp(createTestDevice());
  expect(screen.queryByTestId('on-road-card')).toBeNull();
});
