import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));

const NATIVE_LOCATION = {
  coords: { latitude: -6.35, longitude: 107.28, heading: 95, speed: 24, accuracy: 8 },
};
const EXPECTED_FIX = { lat: -6.35, lng: 107.28, headingDeg: 95, speedMps: 24, accuracyM: 8 };

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('reads the status %s with canAskAgain %s as %s', async (status, canAskAgain, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ status, canAskAgain });
  expect(await deviceLocation.getPermission()).toBe(expected);
});

test('passes on the position, course, speed and accuracy of each update', async () => {
  const listener = jest.fn();
  await deviceLocation.watchPosition(listener);
  const [, emitLocation] = Location.watchPositionAsync.mock.lastCall;
  emitLocation(NATIVE_LOCATION);
  expect(listener.mock.calls).toEqual([[EXPECTED_FIX]]);
});

test('starts with a recent cached fix', async () => {
  const listener = jest.fn();
  Location.getLastKnownPositionAsync.mockResolvedValueOnce(NATIVE_LOCATION);
  await deviceLocation.watchPosition(listener);
  expect(listener).toHaveBeenCalledWith(EXPECTED_FIX);
});

test('does not let Android open its settings dialog', async () => {
  await deviceLocation.watchPosition(jest.fn());
  expect(Location.watchPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

test('removes the native subscription when the watch stops', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValueOnce({ remove });
  const stopWatching = await deviceLocation.watchPosition(jest.fn());
  stopWatching();
  expect(remove).toHaveBeenCalledTimes(1);
});

test("opens the location switch on Android and the app's settings on iOS", async () => {
  await deviceLocation.openSettings('service');
  expect(Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalledTimes(1);
});
