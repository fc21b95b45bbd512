/** The delivery state of a complaint that has no `remoteId` yet. */
import { MAX_POST_COUNT } from '@lajur/core/complaints';
import type { Complaint } from '@lajur/core/complaints';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { describeFailure } from '@/lib/complaints/errorMessages';
import { useRoadOperator } from '@/lib/complaints/useRoadOperator';
import { useIsConnected } from '@/lib/hooks/useDeviceState';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function DeliveryNotice({ complaint }: { complaint: Complaint }): ReactElement | null {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { operator } = useRoadOperator(complaint.roadId);
  const { status, remoteId, failure, failedPostTimes } = complaint;

  if (remoteId !== null) return null;
  if (operator?.complaintsEnabled === false) {
    return <Notice tone="warning" message={t('complaints.call.only', { operator: operator.name })} />;
  }
  if (failure) return <Notice tone="danger" message={describeFailure(t, failure)} />;
  if (status === 'draft') return <Notice message={t('complaints.delivery.draft')} />;
  if (!isConnected) return <Notice icon="cloud-off-outline" message={t('complaints.delivery.offline')} />;
  if (failedPostTimes.length === 0)
    return <Notice icon="cloud-upload-outline" message={t('complaints.delivery.sending')} />;
  return (
    <Notice
      tone="warning"
      icon="timer-sand"
      message={t('complaints.delivery.retrying', { attempt: failedPostTimes.length, total: MAX_POST_COUNT })}
    />
  );
}
