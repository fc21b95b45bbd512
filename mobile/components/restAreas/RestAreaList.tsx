/** A filterable list of rest areas. `children` come above the filters. */
import { filterRestAreas } from '@lajur/core/geo';
import type { ListedRestArea, RestAreaFilter, Travel } from '@lajur/core/geo';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CardListItem } from '@/components/ui/CardListItem';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useScrollProps } from '@/lib/hooks/useScrollProps';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { RestAreaFilters } from './RestAreaFilters';
import { RestAreaRow } from './RestAreaRow';

const NO_FILTER: RestAreaFilter = { facilities: [], isAheadOnly: false };

interface RestAreaListProps {
  rows: readonly ListedRestArea[];
  travel: Travel | null;
  footnote: string;
}

export function RestAreaList({
  rows,
  travel,
  footnote,
  children,
}: PropsWithChildren<RestAreaListProps>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_FILTER);
  const hasDirection = Boolean(travel?.direction);
  const aheadLabel = t(travel?.kmMarker === null ? 'restAreas.mySideOnly' : 'restAreas.aheadOnly');
  const shownRows = filterRestAreas(rows, { ...filter, isAheadOnly: filter.isAheadOnly && hasDirection });
  return (
    <FlashList
      {...useScrollProps()}
      testID="rest-area-list"
      data={shownRows}
      keyExtractor={(row) => row.restArea.id}
      renderItem={({ item, index }) => (
        <CardListItem index={index} rowCount={shownRows.length}>
          <RestAreaRow {...item} showsRoad={item.restArea.roadId !== travel?.road.id} />
        </CardListItem>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {children}
          <RestAreaFilters
            filter={filter}
            aheadLabel={hasDirection ? aheadLabel : null}
            onChange={setFilter}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="filter-off-outline"
          title={t('restAreas.noMatch')}
          hint={t('restAreas.noMatchHint')}
        >
          <Button
            label={t('restAreas.clearFilters')}
            variant="secondary"
            onPress={() => setFilter(NO_FILTER)}
          />
        </EmptyState>
      }
      ListFooterComponent={
        <Text variant="caption" tone="muted" className="pt-3">
          {footnote}
        </Text>
      }
    />
  );
}
