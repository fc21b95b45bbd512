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
