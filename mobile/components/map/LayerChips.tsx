/** The switches for the map's layers, each with its count. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { toggleLayer, useLayerStore } from '@/lib/map/layerStore';
import type { SwitchableLayer } from '@/lib/map/layerStore';

const LAYER_ICONS = { gate: 'boom-gate', restArea: 'coffee', incident: 'alert' } as const;

export function LayerChips({ layers }: { layers: readonly SwitchableLayer[] }): ReactElement {
  const { t } = useTranslation();
  const isShown = useLayerStore();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-4">
      {layers.map(({ kind, sites }) => (
        <Chip
          key={kind}
          role="checkbox"
          icon={LAYER_ICONS[kind]}
          label={t(`map.layer.${kind}`)}
          count={sites.length}
          isSelected={isShown[kind]}
          onPress={() => toggleLayer(kind)}
        />
      ))}
    </ScrollView>
  );
}
