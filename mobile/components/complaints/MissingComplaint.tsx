/** Shown while the complaints load, and for a link to a complaint that this phone does not have. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PlaceholderRows } from '@/components/ui/PlaceholderRows';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAreComplaintsLoaded } from '@/lib/complaints/useComplaints';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function MissingComplaint(): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useAreComplaintsLoaded();
  return (
    <ScrollBody>
      {isLoaded ? (
        <EmptyState icon="message-off-outline" title={t('complaints.missing')}>
          <Button
            label={t('complaints.showList')}
            variant="secondary"
            onPress={() => router.dismissTo('/complaints')}
          />
        </EmptyState>
      ) : (
        <PlaceholderRows rowCount={2} />
      )}
    </ScrollBody>
  );
}
