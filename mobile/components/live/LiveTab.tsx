/** Live: the feed of road conditions, optionally for the road in the `road` parameter. */
import type { LiveItem, Road } from '@lajur/core/schemas';
import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CardGap } from '@/components/ui/CardGap';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { FreshnessPill } from '@/components/ui/FreshnessPill';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { Screen } from '@/components/ui/Screen';
import { useScrollProps } from '@/lib/hooks/useScrollProps';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useLiveFeed } from '@/lib/live/useLiveFeed';
import { useNoReportsText } from '@/lib/live/useNoReportsText';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import type { ContentState } from '@/lib/offline/useContentQuery';
import { LiveItemCard } from './LiveItemCard';
import { RoadFilterChip } from './RoadFilterChip';

function setRoadFilter(road?: Road): void {
  router.setParams({ road: road?.id ?? '' });
}

function renderItemCard({ item }: { item: LiveItem }): ReactElement {
  return <LiveItemCard item={item} />;
}

function NoReports({ fetchedAtMs, isFiltered }: { fetchedAtMs: number; isFiltered: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="access-point" title={useNoReportsText(fetchedAtMs)} hint={t('live.noReportsHint')}>
      {isFiltered && <Button label={t('live.showAllRoads')} variant="secondary" onPress={setRoadFilter} />}
    </EmptyState>
  );
}

function LiveList({
  items,
  state,
}: {
  items: readonly LiveItem[];
  state: ContentState<unknown>;
}): ReactElement {
  const { road: roadId = '' } = useLocalSearchParams<{ road?: string }>();
  const road = useTollNetwork().roadsById.get(roadId);
  const shownItems = useMemo(
    () => (road ? items.filter((item) => item.roadId === road.id) : items),
    [items, road],
  );
  return (
    <FlashList
      // Another road's list starts at its top.
      key={road?.id}
      {...useScrollProps(state.refresh)}
      data={shownItems}
      keyExtractor={(item) => item.id}
      renderItem={renderItemCard}
      ItemSeparatorComponent={CardGap}
      // Otherwise a new closure would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="flex-row flex-wrap items-center justify-between gap-2 pb-3">
          <RoadFilterChip items={items} road={road} onChange={setRoadFilter} />
          <FreshnessPill state={state} />
        </View>
      }
      ListEmptyComponent={<NoReports fetchedAtMs={state.fetchedAtMs} isFiltered={road !== undefined} />}
    />
  );
}

export function LiveTab(): ReactElement {
  const { t } = useTranslation();
  const state = useLiveFeed();
  return (
    <Screen title={t('live.title')} testID="live-screen" actions={<RefreshButton state={state} />}>
      <ContentBoundary state={state}>{(items) => <LiveList items={items} state={state} />}</ContentBoundary>
    </Screen>
  );
}
