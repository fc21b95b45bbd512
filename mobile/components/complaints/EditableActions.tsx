/** Edit, and Send or Retry, for a draft or failed complaint. */
import { isValidInput } from '@lajur/core/complaints';
import type { Complaint } from '@lajur/core/complaints';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { recordEvent } from '@/lib/complaints/complaintStore';
import { useComplaintServices } from '@/lib/complaints/useComplaints';
import { useRoadOperator } from '@/lib/complaints/useRoadOperator';
import { showToast } from '@/lib/feedback/toast';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { PrivacyNotice } from './PrivacyNotice';

export function EditableActions({ complaint }: { complaint: Complaint }): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useComplaintServices();
  const { localId, roadId, status, failure } = complaint;
  const { operator } = useRoadOperator(roadId);
  if (failure?.code === 'withdrawn') return null;

  const canSend = isValidInput(complaint) && operator?.complaintsEnabled !== false;

  function sendComplaint(): void {
    recordEvent(store, localId, { type: 'send_requested' }).catch(() =>
      showToast(t('common.saveFailed'), 'warning'),
    );
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t('complaints.edit')}
          icon="pencil"
          variant={canSend ? 'secondary' : 'primary'}
          onPress={() => router.navigate(`/complaints/${localId}/edit`)}
          className="min-w-[40%] grow"
        />
        {canSend && (
          <Button
            label={t(status === 'draft' ? 'complaints.send' : 'complaints.retry')}
            icon="send"
            onPress={sendComplaint}
            className="min-w-[40%] grow"
          />
        )}
      </View>
      {canSend && <PrivacyNotice operator={operator} />}
    </>
  );
}
