/** One row's part of a card whose rows a virtualised list mounts separately. */
import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

interface CardSliceProps {
  index: number;
  rowCount: number;
}

export function CardSlice({ index, rowCount, children }: PropsWithChildren<CardSliceProps>): ReactElement {
  const edgeClasses = [
    index === 0 ? 'rounded-t-card' : 'border-t border-line',
    index === rowCount - 1 && 'rounded-b-card',
  ];
  return <View className={clsx('overflow-hidden bg-card', edgeClasses)}>{children}</View>;
}
