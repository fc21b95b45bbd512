/** Asks before an action that leaves the app or deletes something. It is open while it is mounted. */
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  confirmIcon?: IconName;
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet(props: PropsWithChildren<ConfirmSheetProps>): ReactElement {
  const { title, message, confirmLabel, confirmIcon, isDestructive, onConfirm, onClose, children } = props;
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView alwaysBounceVertical={false}>
        <View className="gap-3 px-4 pb-4">
          {children}
          {message ? <Text tone="muted">{message}</Text> : null}
          <Button
            label={confirmLabel}
            icon={confirmIcon}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
            className="mt-2"
          />
          <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
        </View>
      </ScrollView>
    </Sheet>
  );
}
