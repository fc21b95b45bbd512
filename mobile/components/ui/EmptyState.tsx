/** Explains why there is nothing to show. `children` are the actions to take next. */
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { TintedView } from './TintedView';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
}

export function EmptyState({
  icon,
  title,
  hint,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <View className="items-center gap-2 px-6 py-12">
      <TintedView tone="accent" className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full">
        <Icon name={icon} tone="accent" size={34} />
      </TintedView>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {hint ? (
        <Text tone="muted" className="text-center">
          {hint}
        </Text>
      ) : null}
      {children ? <View className="mt-4 min-w-48 max-w-full gap-3">{children}</View> : null}
    </View>
  );
}
