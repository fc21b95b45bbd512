/** The surface that groups rows or holds padded content. */
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={clsx('overflow-hidden rounded-card bg-card', className)} {...props} />;
}
