/** A new complaint, optionally about the road in the `road` parameter. */
import { EMPTY_COMPLAINT_INPUT } from '@lajur/core/complaints';
import type { TollNetwork } from '@lajur/core/network';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useReference } from '@/lib/offline/ReferenceProvider';
import { ComplaintForm } from './form/ComplaintForm';

function NewComplaintForm({ network }: { network: TollNetwork }): ReactElement {
  const { road = '' } = useLocalSearchParams<{ road?: string }>();
  const [localId] = useState(() => randomUUID());
  const [initialInput] = useState({
    ...EMPTY_COMPLAINT_INPUT,
    roadId: network.roadsById.get(road)?.id ?? null,
  });
  return <ComplaintForm localId={localId} initialInput={initialInput} draftHref="/complaints" />;
}

export function NewComplaintScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('complaints.create')} testID="complaint-form-screen">
      <ContentBoundary state={useReference()}>
        {(network) => <NewComplaintForm network={network} />}
      </ContentBoundary>
    </Screen>
  );
}
