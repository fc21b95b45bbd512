/** Defines the colour variables that Tailwind classes read. Each native window needs one. */
import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { PALETTES } from '@/constants/theme';
import type { Palette } from '@/constants/theme';
import { PaletteContext, useThemeName } from '@/lib/hooks/usePalette';

function toColorVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([token, color]) => [`--color-${token}`, color])),
  );
}

const COLOR_VARIABLES = { light: toColorVariables(PALETTES.light), dark: toColorVariables(PALETTES.dark) };

export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const themeName = useThemeName();
  return (
    <View className="flex-1" style={COLOR_VARIABLES[themeName]}>
      <PaletteContext value={PALETTES[themeName]}>{children}</PaletteContext>
    </View>
  );
}
