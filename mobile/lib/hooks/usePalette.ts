/** Selects the theme from the device setting. */
import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '@/constants/theme';
import type { Palette, ThemeName } from '@/constants/theme';

/** Provided by `ThemeScope`, so that each icon does not subscribe to the device setting itself. */
export const PaletteContext = createContext(PALETTES.dark);

export function useThemeName(): ThemeName {
  return useColorScheme() === 'light' ? 'light' : 'dark';
}

export function usePalette(): Palette {
  return use(PaletteContext);
}
