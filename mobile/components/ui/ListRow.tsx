/** A row in a card or list. With `onPress` the whole row is one button, so `trailing` must hold no control. */
import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron, and wraps under the title when large text leaves no space. */
  trailing?: ReactNode;
  /** Draws a divider above the row. */
  hasDivider?: boolean;
  onPress?: () => void;
  accessibleName?: string;
  className?: string;
}

/** `children` are shown under the subtitle. */
export function ListRow(props: PropsWithChildren<ListRowProps>): ReactElement {
  const { title, subtitle, leading, trailing, hasDivider, onPress, accessibleName, className, children } =
    props;
  const rowClasses = clsx(
    'min-h-14 flex-row items-center gap-3 px-4 py-3',
    hasDivider && 'border-t border-line',
    className,
  );
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-1/2">
          <Text variant="strong">{title}</Text>
          {subtitle ? (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
      {onPress && trailing === undefined && <Icon name="chevron-right" tone="muted" />}
    </>
  );

  if (!onPress) return <View className={rowClasses}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => onPress()}
      className={clsx(rowClasses, 'active:bg-raised')}
    >
      {content}
    </Pressable>
  );
}
