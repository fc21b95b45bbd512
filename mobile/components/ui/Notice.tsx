/** An inline message: an explanation, a warning or an error. */
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { TintedView } from './TintedView';

interface NoticeProps {
  message: string;
  tone?: 'info' | 'warning' | 'danger';
  icon?: IconName;
}

const DEFAULT_ICONS = {
  info: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

/** `children` are actions, shown under the message. */
export function Notice({
  message,
  tone = 'info',
  icon,
  children,
}: PropsWithChildren<NoticeProps>): ReactElement {
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <TintedView tone={tone} className="gap-3 rounded-card p-3">
      <View className="flex-row gap-2.5">
        <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={tone} size={18} />
        <Text variant="caption" className="flex-1" role={tone === 'danger' ? 'alert' : undefined}>
          {message}
        </Text>
      </View>
      {children}
    </TintedView>
  );
}
