import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { advanceTime, launchApp } from '@/test/launchApp';
import { pressControl } from '@/test/pressControl';
import { createTestDevice, readStarterRestArea } from '@/test/testDevice';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const REST_AREA_KM_57 = readStarterRestArea('japek.57a');

async function launchAndSearch(query, content = {}) {
  const device = createTestDevice(content);
  await launchApp(device, '/call-centre');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime();
  return device;
}

test('dials an operator’s digits only after the confirmation', async () => {
  const device = await launchAndSearch('cipali');
  await pressControl(/^Cipali/);
  expect(device.externalApps.openUrl).not.toHaveBeenCalled();
  await pressControl('Call');
  expect(device.externalApps.openUrl).toHaveBeenCalledWith('tel:02607600600');
});

test('copies the number when the device has no dialler', async () => {
  const device = await launchAndSearch('cipali');
  device.externalApps.openUrl.mockRejectedValue(new Error('No activity found to handle the intent'));
  await pressControl(/^Cipali/);
  await pressControl('Call');
  await pressControl('Copy number');
  expect(setStringAsync).toHaveBeenCalledWith('(0260) 7600600');
});

test('names a further line that has a purpose of its own', async () => {
  const line = { operatorId: 'lms', roadIds: [] };
  const callCentres = [
    { ...line, id: 'general', label: 'Astra Tol', number: '111' },
    { ...line, id: 'towing', label: 'Derek', number: '222' },
  ];
  await launchAndSearch('cipali', { callCentres });
  expect(screen.getByText('Derek · 222')).toBeVisible();
});

test('shows a notice when a road has no number', async () => {
  await launchAndSearch('kataraja');
  expect(screen.getByText('No call centre number is recorded for this road.')).toBeVisible();
});

test('offers the emergency numbers when a search finds nothing', async () => {
  await launchAndSearch('ambulance');
  expect(screen.getByLabelText('Call Ambulance, 119')).toBeVisible();
});

test.each([
  ['Police', '110'],
  ['Ambulance', '119'],
  ['Rescue', '115'],
])('calls %s when nothing was ever loaded', async (label, number) => {
  const device = createTestDevice();
  device.setConnected(false);
  await launchApp(device, '/call-centre');
  await pressControl(`Call ${label}, ${number}`);
  await pressControl('Call');
  expect(device.externalApps.openUrl).toHaveBeenCalledWith(`tel:${number}`);
});

test('never asks for the location permission', async () => {
  const device = createTestDevice();
  const requestPermission = jest.spyOn(device.location, 'requestPermission');
  await launchApp(device, '/call-centre');
  expect(requestPermission).not.toHaveBeenCalled();
});

describe('with location already allowed', () => {
  beforeEach(async () => {
    const device = createTestDevice();
    device.location.setFix(REST_AREA_KM_57);
    await launchApp(device, '/call-centre');
  });

  test('shows the current road with its km and number', () => {
    expect(screen.getByTestId('current-road')).toHaveTextContent(/Jakarta–Cikampek, about KM 57.*14080/);
  });

  test('gives the position to read out in an emergency call', async () => {
    await pressControl('towards Cikampek', 'radio');
    await pressControl('Call Ambulance, 119');
    expect(screen.getByText(/Jakarta–Cikampek, about KM 57, towards Cikampek\./)).toBeVisible();
  });
});
