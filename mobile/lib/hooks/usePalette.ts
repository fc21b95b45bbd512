/** Selects the theme from the device setting. */
import { useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/theme';
import type { Palette, ThemeName } from '@/constants/theme';

export function useThemeName(): ThemeName {
  return useColorScheme() === 'light' ? 'light' : 'dark';
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}
