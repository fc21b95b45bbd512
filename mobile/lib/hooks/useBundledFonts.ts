/** Loads the text and icon fonts from the app's assets. */
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { FONT_FAMILIES } from '@/constants/theme';

/** Returns true after a failure too: the app is usable in the system font. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: PlusJakartaSans_400Regular,
    [FONT_FAMILIES.semibold]: PlusJakartaSans_600SemiBold,
    [FONT_FAMILIES.bold]: PlusJakartaSans_700Bold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
