/** Home's offline strip, or the request to connect when toll data was never loaded. */
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { OfflineStrip } from '@/components/ui/OfflineStrip';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useLiveQuery } from '@/lib/offline/feedQueries';
import { useReference } from '@/lib/offline/ReferenceProvider';

export function HomeOfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  const reference = useReference();
  const live = useLiveQuery();

  if (reference.isLoading) return null;
  if (reference.data === undefined) {
    return (
      <Notice tone="warning" icon="cloud-download-outline" message={t('common.neverLoaded')}>
        <Button
          label={t('common.retry')}
          size="compact"
          isBusy={reference.isRefreshing}
          onPress={() => Promise.all([reference.refresh(), live.refresh()])}
        />
      </Notice>
    );
  }

  // The banner is the only part of Home that becomes stale within a day.
  const state = live.data === undefined ? reference : live;
  if (!state.isOffline) return null;
  return (
    <Card>
      <OfflineStrip state={state} />
    </Card>
  );
}
