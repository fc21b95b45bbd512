/** The scrolling body of a screen whose content is short enough to mount at once. */
import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useScrollProps } from '@/lib/hooks/useScrollProps';

interface ScrollBodyProps {
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
}

export function ScrollBody({ onRefresh, ref, children }: PropsWithChildren<ScrollBodyProps>): ReactElement {
  return (
    <ScrollView ref={ref} {...useScrollProps(onRefresh)}>
      <View className="gap-3">{children}</View>
    </ScrollView>
  );
}
