/** The props that every scrolling screen body shares: gutters, home-bar clearance and pull to refresh. */
import { useMemo, useState } from 'react';
import { RefreshControl } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/constants/theme';
import { usePalette } from './usePalette';

type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl'
>;

/** Spread the result on a `ScrollView` or `FlashList`. */
export function useScrollProps(onRefresh?: () => Promise<unknown>): ScrollProps {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  // Tracked apart from the query, so a scheduled refresh does not show the spinner.
  const [isPulling, setIsPulling] = useState(false);
  const contentContainerStyle = useMemo(
    () => ({ padding: GUTTER, paddingBottom: GUTTER + bottom }),
    [bottom],
  );

  return {
    contentContainerStyle,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isPulling}
        tintColor={palette.accent}
        colors={[palette.accent]}
        progressBackgroundColor={palette.raised}
        onRefresh={() => {
          setIsPulling(true);
          void onRefresh().finally(() => setIsPulling(false));
        }}
      />
    ),
  };
}
