/** The selected road with its star, and one-tap chips for the starred and current roads. */
import type { Road } from '@lajur/core/schemas';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RadioChipGroup } from '@/components/ui/RadioChipGroup';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { StarButton } from './StarButton';

export interface RoadShortcut {
  road: Road;
  icon: IconName;
}

interface RoadShortcutChipsProps {
  road: Road;
  shortcuts: readonly RoadShortcut[];
  onSelect: (roadId: string) => void;
}

function RoadShortcutChips({ road, shortcuts, onSelect }: RoadShortcutChipsProps): ReactElement | null {
  const { t } = useTranslation();
  if (shortcuts.every((shortcut) => shortcut.road.id === road.id)) return null;
  return (
    <RadioChipGroup
      label={t('weather.shortcuts')}
      options={shortcuts.map(({ road: { id, name }, icon }) => ({ value: id, label: name, icon }))}
      selectedValue={road.id}
      onSelect={onSelect}
    />
  );
}

interface RoadSelectorProps extends RoadShortcutChipsProps {
  onOpenPicker: () => void;
}

/** `children` are further rows of the card. */
export function RoadSelector(props: PropsWithChildren<RoadSelectorProps>): ReactElement {
  const { road, shortcuts, onSelect, onOpenPicker, children } = props;
  const { t } = useTranslation();
  return (
    <>
      <RoadShortcutChips road={road} shortcuts={shortcuts} onSelect={onSelect} />
      <Card>
        <View className="flex-row items-center pr-3">
          <ListRow
            title={road.name}
            accessibleName={t('weather.changeRoad', { road: road.name })}
            leading={<Icon name="highway" tone="accent" size={22} />}
            trailing={<Icon name="chevron-down" tone="muted" />}
            onPress={onOpenPicker}
            className="min-h-16 flex-1"
          />
          <StarButton road={road} />
        </View>
        {children}
      </Card>
    </>
  );
}
