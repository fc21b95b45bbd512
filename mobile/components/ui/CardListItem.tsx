/** One row's part of a card whose rows a virtualised list mounts separately. */
import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

interface CardListItemProps {
  index: number;
  rowCount: number;
}

export function CardListItem({
  index,
  rowCount,
  children,
}: PropsWithChildren<CardListItemProps>): ReactElement {
  const edgeClasses = [
    index === 0 ? 'rounded-t-card' : 'border-t border-line',
    index === rowCount - 1 && 'rounded-b-card',
  ];
  return <View className={clsx('overflow-hidden bg-card', edgeClasses)}>{children}</View>;
}
