/** Keeps a map's card and its provider's logo above the home bar on a screen without tabs. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function BottomInsetSpacer(): ReactElement {
  return <View className="bg-bar" style={{ height: useSafeAreaInsets().bottom }} />;
}
