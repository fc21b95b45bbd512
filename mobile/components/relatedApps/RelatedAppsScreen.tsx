/** Related Apps: other apps for toll road users. */
import type { RelatedApp } from '@lajur/core/schemas';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { CardGap } from '@/components/ui/CardGap';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { Screen } from '@/components/ui/Screen';
import { useScrollProps } from '@/lib/hooks/useScrollProps';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useReference } from '@/lib/offline/ReferenceProvider';
import { RelatedAppCard } from './RelatedAppCard';

function renderApp({ item }: { item: RelatedApp }): ReactElement {
  return <RelatedAppCard app={item} />;
}

export function RelatedAppsScreen(): ReactElement {
  const { t } = useTranslation();
  const state = useReference();
  const scrollProps = useScrollProps(state.refresh);
  return (
    <Screen
      title={t('home.sections.relatedApps')}
      testID="related-apps-screen"
      actions={<RefreshButton state={state} />}
    >
      <ContentBoundary state={state}>
        {({ relatedApps }) => (
          <FlashList
            {...scrollProps}
            data={relatedApps}
            keyExtractor={(app) => app.id}
            renderItem={renderApp}
            ItemSeparatorComponent={CardGap}
            ListEmptyComponent={
              <EmptyState icon="apps" title={t('relatedApps.empty')} hint={t('relatedApps.emptyHint')} />
            }
          />
        )}
      </ContentBoundary>
    </Screen>
  );
}
