/** The operator's reply. Showing it marks it as read. */
import type { Complaint } from '@lajur/core/complaints';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Text } from '@/components/ui/Text';
import { recordEvent } from '@/lib/complaints/complaintStore';
import { useComplaintServices } from '@/lib/complaints/useComplaints';
import { useRoadOperator } from '@/lib/complaints/useRoadOperator';
import { useTimestampFormat } from '@/lib/complaints/useTimestampFormat';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function ReplySection({ complaint }: { complaint: Complaint }): ReactElement {
  const { localId, roadId, reply, hasUnreadReply, history } = complaint;
  const { t } = useTranslation();
  const { store } = useComplaintServices();
  const { operator } = useRoadOperator(roadId);
  const formatInstant = useTimestampFormat();
  const isFocused = useIsFocused();
  const answeredAt = history.find(({ status }) => status === 'answered')?.at;

  useEffect(() => {
    // If the write fails, the reply stays marked as new.
    if (isFocused && hasUnreadReply)
      recordEvent(store, localId, { type: 'reply_read' }).catch(() => undefined);
  }, [store, localId, isFocused, hasUnreadReply]);

  return (
    <>
      <GroupLabel label={t('complaints.reply')} />
      <Card className="gap-1 p-4">
        {reply === null ? (
          <Text tone="muted">{t('complaints.awaitingReply')}</Text>
        ) : (
          <>
            <View className="absolute inset-y-0 left-0 w-[3px] bg-amber" />
            <Text selectable>{reply}</Text>
            <Text variant="caption" tone="muted">
              {[operator?.name, answeredAt && formatInstant(answeredAt)].filter(Boolean).join(' · ')}
            </Text>
          </>
        )}
      </Card>
    </>
  );
}
