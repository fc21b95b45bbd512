/** `ExternalApps` on expo-linking and the system share sheet. */
import { openURL } from 'expo-linking';
import { Share } from 'react-native';
import type { ExternalApps } from '@/lib/runtime/adapters';

const ALLOWED_URL_PATTERN = /^(https:\/\/|tel:|geo:)/i;

export const deviceExternalApps: ExternalApps = {
  async openUrl(url) {
    if (!ALLOWED_URL_PATTERN.test(url)) throw new Error('url must use the https, tel or geo scheme');
    // canOpenURL is not consulted: it returns false for tel: on Android 11 and later.
    await openURL(url);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
