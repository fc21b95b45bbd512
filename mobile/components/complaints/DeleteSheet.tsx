/** Asks before deleting a complaint, and says what happens to the operator's copy. */
import type { Complaint } from '@lajur/core/complaints';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useIsConnected } from '@/lib/hooks/useDeviceState';
import { useTranslation } from '@/lib/i18n/useTranslation';

interface DeleteSheetProps {
  complaint: Complaint;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeleteSheet({ complaint, onConfirm, onClose }: DeleteSheetProps): ReactElement {
  const { t } = useTranslation();
  const withdrawalKey = useIsConnected() ? 'remote' : 'offline';
  return (
    <ConfirmSheet
      title={t('complaints.deletion.title')}
      message={t(`complaints.deletion.${complaint.postedRevision === null ? 'local' : withdrawalKey}`)}
      confirmLabel={t('complaints.deletion.confirm')}
      confirmIcon="trash-can-outline"
      isDestructive
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
