/** Renders the loading, never-loaded and offline states of a screen around its data. */
import { useEffect, useEffectEvent } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { ContentState } from '@/lib/offline/useContentQuery';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { OfflineStrip } from './OfflineStrip';
import { PlaceholderRows } from './PlaceholderRows';
import { ScrollBody } from './ScrollBody';

interface ContentBoundaryProps<Data> {
  state: ContentState<Data>;
  children: (data: Data) => ReactNode;
  /** Shown above the loading and never-loaded states, for controls that work without the data. */
  fallbackHeader?: ReactNode;
}

export function ContentBoundary<Data>({
  state,
  children,
  fallbackHeader,
}: ContentBoundaryProps<Data>): ReactElement {
  const { t } = useTranslation();
  // Opening a screen retries a failed first load, ahead of the scheduled retry.
  const retryFirstLoad = useEffectEvent(() => {
    if (state.data === undefined) void state.refresh();
  });
  useEffect(() => retryFirstLoad(), []);

  if (state.data !== undefined) {
    return (
      <>
        <OfflineStrip state={state} />
        {children(state.data)}
      </>
    );
  }
  return (
    <ScrollBody>
      {fallbackHeader}
      {state.isLoading ? (
        <PlaceholderRows />
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title={t('common.neverLoaded')}
          hint={t('common.neverLoadedHint')}
        >
          <Button
            label={t('common.retry')}
            icon="refresh"
            isBusy={state.isRefreshing}
            onPress={state.refresh}
          />
        </EmptyState>
      )}
    </ScrollBody>
  );
}
