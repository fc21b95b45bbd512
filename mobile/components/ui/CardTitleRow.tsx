/** The first row of a card: icon, title, and trailing `children` such as a freshness pill. */
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

export function CardTitleRow({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: IconName; title: string }>): ReactElement {
  return (
    <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-4 py-2.5">
      <View className="shrink flex-row items-center gap-2.5">
        <Icon name={icon} />
        <Text variant="strong" role="heading" aria-level={2} className="shrink">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
