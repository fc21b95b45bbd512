/** A decorative icon. The control or row around it carries the accessible name. */
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const ICON_SPACING = 6;

interface IconProps {
  /** An array is drawn as one row in a single view, which keeps list rows cheap. */
  name: IconName | IconName[];
  tone?: ColorToken;
  size?: number;
}

export const Icon = memo(function Icon({ name, tone = 'foreground', size = 20 }: IconProps): ReactElement {
  const names = Array.isArray(name) ? name : [name];
  const style = {
    fontFamily: MaterialCommunityIcons.getFontFamily(),
    fontSize: size,
    color: usePalette()[tone],
    letterSpacing: names.length > 1 ? ICON_SPACING : 0,
  };
  return (
    <NativeText aria-hidden allowFontScaling={false} style={style}>
      {String.fromCodePoint(...names.map((iconName) => Number(MaterialCommunityIcons.glyphMap[iconName])))}
    </NativeText>
  );
});
