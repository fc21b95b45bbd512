/** A screen body that lists roads under a search field. `children` come above the field. */
import { searchRoads } from '@lajur/core/network';
import type { Road } from '@lajur/core/schemas';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { CardListItem } from '@/components/ui/CardListItem';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useScrollProps } from '@/lib/hooks/useScrollProps';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';

interface RoadSearchListProps {
  roads: readonly Road[];
  renderRoad: (road: Road) => ReactElement;
}

export function RoadSearchList({
  roads,
  renderRoad,
  children,
}: PropsWithChildren<RoadSearchListProps>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { gatesByRoadId } = useTollNetwork();
  const matches = useMemo(() => searchRoads(roads, query, gatesByRoadId), [roads, query, gatesByRoadId]);
  return (
    <FlashList
      {...useScrollProps()}
      data={matches}
      keyExtractor={(road) => road.id}
      renderItem={({ item, index }) => (
        <CardListItem index={index} rowCount={matches.length}>
          {renderRoad(item)}
        </CardListItem>
      )}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {children}
          <SearchField label={t('common.roadPicker.search')} value={query} onChangeText={setQuery} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t('common.roadPicker.noMatch')}
          hint={t('common.roadPicker.noMatchHint')}
        />
      }
    />
  );
}
