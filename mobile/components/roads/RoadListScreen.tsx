/** Every road as a list: the way to a road's detail with a screen reader, or without a map. */
import type { ReactElement } from 'react';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useReference } from '@/lib/offline/ReferenceProvider';
import { RoadRow } from './RoadRow';
import { RoadSearchList } from './RoadSearchList';

export function RoadListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('roads.listTitle')} testID="road-list-screen">
      <ContentBoundary state={useReference()}>
        {({ roads }) => <RoadSearchList roads={roads} renderRoad={(road) => <RoadRow road={road} />} />}
      </ContentBoundary>
    </Screen>
  );
}
