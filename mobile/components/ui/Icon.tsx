/** A decorative icon. The control or row around it carries the accessible name. */
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { ColorToken } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  tone?: ColorToken;
  size?: number;
}

export function Icon({ name, tone = 'foreground', size = 20 }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
