/** The space between two cards of a virtualised list. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function CardGap(): ReactElement {
  return <View className="h-3" />;
}
