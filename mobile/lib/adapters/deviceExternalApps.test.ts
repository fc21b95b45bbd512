import { Linking, Platform, Share } from 'react-native';
import { deviceExternalApps } from './deviceExternalApps';

beforeEach(() => jest.mocked(Linking.openURL).mockReset());

test.each(['tel:14080', 'https://store.example/app', 'geo:-6.2,106.8'])(
  'passes %s to the system',
  async (url) => {
    await deviceExternalApps.openUrl(url);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  },
);

test('opens the dialler although canOpenURL denies it, as on Android 11', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);
  await deviceExternalApps.openUrl('tel:110');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:110');
});

test('treats a cancelled call prompt on iOS as handled', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));
  await expect(deviceExternalApps.openUrl('tel:110')).resolves.toBeUndefined();
  platform.restore();
});

test('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));
  await expect(deviceExternalApps.openUrl('tel:110')).rejects.toThrow('Unable to open URL');
});

test.each([
  'javascript:alert(1)',
  'javascript://x\nhttps://store.example',
  'intent://scan#Intent;scheme=https;end',
  'http://store.example',
  'file:///data/photo.jpg',
  'lajur://complaints/new',
  '',
])('opens nothing for %j', async (url) => {
  await expect(deviceExternalApps.openUrl(url)).rejects.toThrow('scheme');
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('passes text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await deviceExternalApps.shareText('Jakarta IC → Pasteur');
  expect(share).toHaveBeenCalledWith({ message: 'Jakarta IC → Pasteur' });
});
