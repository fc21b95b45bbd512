/** An inline message: an explanation, a warning or an error. */
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Tint } from './Tint';

interface NoticeProps {
  message: string;
  tone?: 'info' | 'good' | 'caution' | 'bad';
  icon?: IconName;
}

const DEFAULT_ICONS = {
  info: 'information-outline',
  good: 'check-circle-outline',
  caution: 'alert-outline',
  bad: 'alert-circle-outline',
} as const;

/** `children` are actions, shown under the message. */
export function Notice({
  message,
  tone = 'info',
  icon,
  children,
}: PropsWithChildren<NoticeProps>): ReactElement {
  useAnnouncement(tone === 'bad' ? message : undefined);
  return (
    <Tint tone={tone} className="gap-3 rounded-card p-3">
      <View className="flex-row gap-2.5">
        <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={tone} size={18} />
        <Text variant="caption" className="flex-1" role={tone === 'bad' ? 'alert' : undefined}>
          {message}
        </Text>
      </View>
      {children}
    </Tint>
  );
}
