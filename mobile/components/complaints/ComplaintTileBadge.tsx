/** Shows on Home's tile that a complaint has a new reply or has not been sent. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { STATUS_STYLES } from '@/constants/complaints';
import { useComplaints } from '@/lib/complaints/useComplaints';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { NewReplyBadge } from './NewReplyBadge';

/** In order of urgency. */
const UNSENT_STATUSES = ['failed', 'queued'] as const;

export function ComplaintTileBadge(): ReactElement | null {
  const { t } = useTranslation();
  const complaints = useComplaints();
  if (complaints.some((complaint) => complaint.hasUnreadReply)) {
    return (
      <View className="-my-1.5">
        <NewReplyBadge />
      </View>
    );
  }

  const status = UNSENT_STATUSES.find((unsent) =>
    complaints.some((complaint) => complaint.status === unsent),
  );
  if (!status) return null;
  return (
    <Text variant="tag" tone={STATUS_STYLES[status].tone} className="-mt-2 text-center">
      {t(`complaints.statuses.${status}`)}
    </Text>
  );
}
