/** One complaint in the list. */
import type { Complaint } from '@lajur/core/complaints';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTimestampFormat } from '@/lib/complaints/useTimestampFormat';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { ComplaintHeading } from './ComplaintHeading';
import { NewReplyBadge } from './NewReplyBadge';

export function ComplaintCard({ complaint }: { complaint: Complaint }): ReactElement {
  const { t } = useTranslation();
  const formatInstant = useTimestampFormat();
  const { localId, photos, updatedAt, hasUnreadReply } = complaint;
  const description = complaint.description.trim();
  return (
    <Pressable
      role="button"
      testID="complaint-card"
      onPress={() => router.navigate(`/complaints/${localId}`)}
      className="rounded-card bg-card active:bg-raised"
    >
      <ComplaintHeading complaint={complaint} />
      <View className="gap-1.5 px-4 pb-3">
        {description ? <Text numberOfLines={2}>{description}</Text> : null}
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="caption" tone="muted">
            {formatInstant(updatedAt)}
            {photos.length > 0 && ` · ${t('complaints.photoCount', { count: photos.length })}`}
          </Text>
          {hasUnreadReply && <NewReplyBadge />}
        </View>
      </View>
    </Pressable>
  );
}
