/** Shows the complaint's recipient and retention period beside Send. */
import { COMPLAINT_LIMITS } from '@lajur/core/complaints';
import type { Operator } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function PrivacyNotice({ operator }: { operator?: Operator }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2.5">
      <Icon name="shield-lock-outline" tone="muted" size={18} />
      <Text variant="caption" tone="muted" className="flex-1">
        {t('complaintForm.privacy', {
          operator: operator?.name ?? t('complaintForm.anyOperator'),
          retentionDays: COMPLAINT_LIMITS.retentionDays,
        })}
      </Text>
    </View>
  );
}
