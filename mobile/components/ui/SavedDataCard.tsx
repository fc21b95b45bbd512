/** What the saved copy of the toll data holds, and when it was last confirmed. */
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatTimestamp } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { describeMissingData } from '@/lib/offline/describeMissingData';
import { useReference } from '@/lib/offline/ReferenceProvider';

function useSavedDataStatus(): string {
  const { t, language } = useTranslation();
  const { data, fetchedAtMs, isLoading } = useReference();
  const time = formatTimestamp(fetchedAtMs, useNowMs(), language);
  if (!data) return describeMissingData(isLoading, t);
  const roadCount = t('about.roadCount', { count: data.roads.length });
  return fetchedAtMs === 0 ? roadCount : `${roadCount} · ${t('about.updatedAt', { time })}`;
}

export function SavedDataCard(): ReactElement {
  const { t } = useTranslation();
  const state = useReference();
  const status = useSavedDataStatus();
  return (
    <Card>
      <ListRow
        leading={<TintedIcon name="database" tone={state.data ? 'success' : 'muted'} />}
        title={t('about.savedData')}
        subtitle={status}
        trailing={<RefreshButton state={state} />}
      />
    </Card>
  );
}
