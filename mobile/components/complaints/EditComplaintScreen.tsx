/** The form for the draft or failed complaint in the `id` parameter. */
import { getComplaintInput, isEditableStatus } from '@lajur/core/complaints';
import type { Complaint } from '@lajur/core/complaints';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { Screen } from '@/components/ui/Screen';
import { useComplaint } from '@/lib/complaints/useComplaints';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useReference } from '@/lib/offline/ReferenceProvider';
import { ComplaintForm } from './form/ComplaintForm';
import { MissingComplaint } from './MissingComplaint';

function EditComplaintForm({ complaint }: { complaint: Complaint }): ReactElement {
  // The form changes the stored complaint, so it starts from the complaint as it was on opening.
  const [initialInput] = useState(() => getComplaintInput(complaint));
  const [wasEditable] = useState(() => isEditableStatus(complaint.status));
  const detailHref = `/complaints/${complaint.localId}` as const;
  if (!wasEditable) return <Redirect href={detailHref} />;
  return <ComplaintForm localId={complaint.localId} initialInput={initialInput} draftHref={detailHref} />;
}

export function EditComplaintScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const complaint = useComplaint(id);
  const reference = useReference();
  return (
    <Screen title={t('complaintForm.editTitle')} testID="complaint-form-screen">
      {complaint ? (
        <ContentBoundary state={reference}>
          {() => <EditComplaintForm key={id} complaint={complaint} />}
        </ContentBoundary>
      ) : (
        <MissingComplaint />
      )}
    </Screen>
  );
}
