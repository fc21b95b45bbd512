/** Narrows the feed to one road. Its picker lists the roads that have reports first. */
import { groupBy } from '@lajur/core/network';
import type { LiveItem, Road } from '@lajur/core/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { RoadPickerSheet } from '@/components/ui/RoadPickerSheet';
import { LIVE_KIND_ICONS } from '@/constants/live';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';

interface RoadFilterChipProps {
  /** The unfiltered feed. */
  items: readonly LiveItem[];
  road: Road | undefined;
  onChange: (road?: Road) => void;
}

function RoadFilterSheet({
  items,
  road,
  onChange,
  onClose,
}: RoadFilterChipProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const itemsByRoadId = groupBy(items, (item) => item.roadId);
  return (
    <RoadPickerSheet
      roads={useTollNetwork().roads}
      selectedRoadId={road?.id}
      pinnedRoads={Array.from(itemsByRoadId, ([roadId, [firstItem]]) => ({
        roadId,
        icon: LIVE_KIND_ICONS[firstItem?.kind ?? 'other'],
      }))}
      describeRoad={({ id }) => {
        const roadItems = itemsByRoadId.get(id);
        return roadItems && t('live.reportCount', { count: roadItems.length });
      }}
      onSelect={onChange}
      onSelectAll={() => onChange()}
      onClose={onClose}
    />
  );
}

export function RoadFilterChip(props: RoadFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = props.road?.name ?? t('common.roadPicker.allRoads');
  return (
    <>
      <Chip
        role="button"
        label={label}
        accessibleName={t('live.filter', { road: label })}
        isSelected={props.road !== undefined}
        onPress={() => setIsPickerOpen(true)}
        className="max-w-full"
      />
      {isPickerOpen && <RoadFilterSheet {...props} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
