/** A view whose background is `tone` at low opacity. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { usePalette } from '@/lib/hooks/usePalette';
import type { Tone } from './Text';

/** 12% opacity, which keeps text of the same tone above a contrast of 4.5. */
const TINT_ALPHA_HEX = '1f';

export function TintedView({ tone, ...props }: Omit<ViewProps, 'style'> & { tone: Tone }): ReactElement {
  return <View style={{ backgroundColor: usePalette()[tone] + TINT_ALPHA_HEX }} {...props} />;
}
