/** The searchable list from which every screen picks a road. It is open while it is mounted. */
import { searchRoads } from '@lajur/core/network';
import type { Road } from '@lajur/core/schemas';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { playHaptic } from '@/lib/feedback/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

interface RoadPickerSheetProps {
  roads: readonly Road[];
  selectedRoadId?: string | null;
  /** Roads listed first, in this order, each with the icon that shows the reason. */
  pinnedRoads?: readonly { roadId: string; icon: IconName }[];
  describeRoad?: (road: Road) => string | undefined;
  /** The sheet calls `onClose` after either selection callback. */
  onSelect: (road: Road) => void;
  /** Adds an "All roads" row. */
  onSelectAll?: () => void;
  onClose: () => void;
}

export function RoadPickerSheet(props: RoadPickerSheetProps): ReactElement {
  const { roads, selectedRoadId, pinnedRoads = [], describeRoad, onSelect, onSelectAll, onClose } = props;
  const { t } = useTranslation();
  const { gatesByRoadId } = useTollNetwork();
  const [query, setQuery] = useState('');

  function getPinRank(road: Road): number {
    const index = pinnedRoads.findIndex((pin) => pin.roadId === road.id);
    return index === -1 ? pinnedRoads.length : index;
  }

  function renderOption(road: Road | null, onPress: () => void): ReactElement {
    const pin = road && pinnedRoads[getPinRank(road)];
    const isSelected = (road?.id ?? null) === (selectedRoadId ?? null);
    return (
      <ListRow
        title={road?.name ?? t('common.roadPicker.allRoads')}
        subtitle={road ? (describeRoad?.(road) ?? road.network) : undefined}
        leading={pin && <Icon name={pin.icon} tone="accent" />}
        trailing={isSelected && <Icon name="check" tone="accent" />}
        hasDivider
        onPress={() => {
          playHaptic('selection');
          onPress();
          onClose();
        }}
      />
    );
  }

  return (
    <Sheet title={t('common.roadPicker.title')} onClose={onClose} isTall>
      <View className="px-4 pb-3">
        <SearchField label={t('common.roadPicker.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={searchRoads(roads, query, gatesByRoadId).sort(
          (left, right) => getPinRank(left) - getPinRank(right),
        )}
        keyExtractor={(road) => road.id}
        renderItem={({ item }) => renderOption(item, () => onSelect(item))}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={onSelectAll && query === '' ? renderOption(null, onSelectAll) : null}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('common.roadPicker.noMatch')}
            hint={t('common.roadPicker.noMatchHint')}
          />
        }
      />
    </Sheet>
  );
}
