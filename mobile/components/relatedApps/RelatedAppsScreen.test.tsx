import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime, launchApp } from '@/test/launchApp';
import { createTestDevice } from '@/test/testDevice';

const APP = {
  id: 'travoy',
  name: 'Travoy',
  description: 'Trip planner',
  operatorId: 'jasa-marga',
  storeUrlAndroid: 'https://store.example/android',
  storeUrlIos: 'https://store.example/ios',
};

async function launchAndPressApp(overrides = {}) {
  const device = createTestDevice({ relatedApps: [{ ...APP, ...overrides }] });
  await launchApp(device, '/related-apps');
  fireEvent.press(screen.getByText('Travoy'));
  await advanceTime();
  return device;
}

const queryConfirmButton = () =>
  screen.queryByText(Platform.OS === 'ios' ? 'Open App Store' : 'Open Google Play');

test('shows an app’s name, operator and description', async () => {
  await launchApp(createTestDevice({ relatedApps: [APP] }), '/related-apps');
  expect(screen.getByTestId('related-app')).toHaveTextContent(/Travoy.*Jasa Marga.*Trip planner/);
});

test('opens this platform’s store page only after the confirmation', async () => {
  const device = await launchAndPressApp();
  expect(device.externalApps.openUrl).not.toHaveBeenCalled();
  fireEvent.press(queryConfirmButton());
  expect(device.externalApps.openUrl).toHaveBeenCalledWith(`https://store.example/${Platform.OS}`);
});

test('shows an error when the store cannot be opened', async () => {
  const device = await launchAndPressApp();
  device.externalApps.openUrl.mockRejectedValue(new Error('No activity found to handle the intent'));
  fireEvent.press(queryConfirmButton());
  await advanceTime();
  expect(screen.getByText(/cannot be opened on this device/)).toBeOnTheScreen();
});

test.each(['', 'javascript:alert(1)', 'intent://scan#Intent;end', 'tel:110'])(
  'offers nothing to open for the store URL "%s"',
  async (url) => {
    await launchAndPressApp({ storeUrlAndroid: url, storeUrlIos: url });
    expect(screen.getByText(/^Not available in/)).toBeVisible();
    expect(queryConfirmButton()).toBeNull();
  },
);
