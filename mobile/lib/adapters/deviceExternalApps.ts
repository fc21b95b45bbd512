/** `ExternalApps` on expo-linking and the system share sheet. */
import { canOpenURL, openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';
import type { ExternalApps } from '@/lib/runtime/adapters';

const ALLOWED_URL_PATTERN = /^(https:\/\/|tel:|geo:)/i;

export const deviceExternalApps: ExternalApps = {
  async openUrl(url) {
    if (!ALLOWED_URL_PATTERN.test(url)) throw new Error('url must use the https, tel or geo scheme');
    try {
      // canOpenURL is not consulted first: it returns false for tel: on Android 11 and later.
      await openURL(url);
    } catch (error) {
      // iOS also rejects when the user cancels the system's call prompt.
      const isCancelledCall = Platform.OS === 'ios' && url.startsWith('tel:') && (await canOpenURL(url));
      if (!isCancelledCall) throw error;
    }
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
