/** Marks a reply that the user has not read. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function NewReplyBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="rounded-full bg-amber px-2 py-0.5">
      <Text variant="tag" tone="on-amber">
        {t('complaints.newReply')}
      </Text>
    </View>
  );
}
