/** The scrolling body of a screen whose content is short enough to mount at once. */
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useScrollProps } from '@/lib/hooks/useScrollProps';

interface ScrollBodyProps {
  onRefresh?: () => Promise<unknown>;
}

export function ScrollBody({ onRefresh, children }: PropsWithChildren<ScrollBodyProps>): ReactElement {
  return (
    <ScrollView {...useScrollProps(onRefresh)}>
      <View className="gap-3">{children}</View>
    </ScrollView>
  );
}
