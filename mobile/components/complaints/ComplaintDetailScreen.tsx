/** One complaint: what was written, the operator's reply and the status history. */
import { isEditableStatus } from '@lajur/core/complaints';
import type { Complaint } from '@lajur/core/complaints';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineStrip } from '@/components/ui/OfflineStrip';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { URGENT_CATEGORIES } from '@/constants/complaints';
import { recordEvent } from '@/lib/complaints/complaintStore';
import { useComplaint, useComplaintServices } from '@/lib/complaints/useComplaints';
import { useRoadOperator } from '@/lib/complaints/useRoadOperator';
import { useStatusRefresh } from '@/lib/complaints/useStatusRefresh';
import { showToast } from '@/lib/feedback/toast';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { CallCentreCard } from './CallCentreCard';
import { CallNowNotice } from './CallNowNotice';
import { DeleteSheet } from './DeleteSheet';
import { DeliveryNotice } from './DeliveryNotice';
import { EditableActions } from './EditableActions';
import { HistorySection } from './HistorySection';
import { MissingComplaint } from './MissingComplaint';
import { ReplySection } from './ReplySection';
import { SubmissionCard } from './SubmissionCard';

function ComplaintDetail({ complaint }: { complaint: Complaint }): ReactElement {
  const { road } = useRoadOperator(complaint.roadId);
  const isDelivered = complaint.remoteId !== null;
  const isUnseenByStaff = !isDelivered || complaint.status === 'sent';
  return (
    <>
      {isUnseenByStaff && URGENT_CATEGORIES.has(complaint.category) && <CallNowNotice road={road} />}
      <SubmissionCard complaint={complaint} />
      <DeliveryNotice complaint={complaint} />
      {isEditableStatus(complaint.status) && <EditableActions complaint={complaint} />}
      {isDelivered && <ReplySection complaint={complaint} />}
      {!isDelivered && road && <CallCentreCard road={road} />}
      <HistorySection history={complaint.history} />
      {isDelivered && road && <CallCentreCard road={road} reference={complaint.reference} />}
    </>
  );
}

export function ComplaintDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { store } = useComplaintServices();
  const complaint = useComplaint(id);
  const state = useStatusRefresh(complaint ? [complaint] : []);
  const [deletionStep, setDeletionStep] = useState<'idle' | 'confirming' | 'confirmed'>('idle');

  async function deleteComplaint(): Promise<void> {
    setDeletionStep('confirmed');
    try {
      await recordEvent(store, id, { type: 'delete_requested' });
      router.dismissTo('/complaints');
    } catch {
      setDeletionStep('idle');
      showToast(t('common.saveFailed'), 'warning');
    }
  }

  const actions = complaint && (
    <>
      {state.data && <RefreshButton state={state} />}
      <IconButton
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => setDeletionStep('confirming')}
      />
    </>
  );

  return (
    <Screen title={t('complaints.detailTitle')} testID="complaint-screen" actions={actions}>
      <OfflineStrip state={state} />
      {complaint && (
        <ScrollBody onRefresh={state.refresh}>
          <ComplaintDetail complaint={complaint} />
        </ScrollBody>
      )}
      {!complaint && deletionStep !== 'confirmed' && <MissingComplaint />}
      {complaint && deletionStep === 'confirming' && (
        <DeleteSheet
          complaint={complaint}
          onConfirm={deleteComplaint}
          onClose={() => setDeletionStep('idle')}
        />
      )}
    </Screen>
  );
}
