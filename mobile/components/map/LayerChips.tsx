/** The toggles for the map's layers. The count is under the label, so that all three fit a narrow phone. */
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { playHaptic } from '@/lib/feedback/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { toggleLayer, useLayerStore } from '@/lib/map/layerStore';
import type { ToggleableLayer } from '@/lib/map/layerStore';

const LAYER_ICONS = { gate: 'boom-gate', restArea: 'coffee', incident: 'alert' } as const;

function LayerChip({ kind, sites }: ToggleableLayer): ReactElement {
  const { t } = useTranslation();
  const isShown = useLayerStore((state) => state[kind]);
  const tone = isShown ? 'on-amber' : 'foreground';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isShown}
      onPress={() => {
        playHaptic('selection');
        toggleLayer(kind);
      }}
      className={clsx(
        'min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-full px-2.5 py-1 shadow-md active:opacity-70',
        isShown ? 'bg-amber' : 'bg-bar',
      )}
    >
      <Icon name={LAYER_ICONS[kind]} tone={tone} size={18} />
      <View>
        <Text variant="label" tone={tone}>
          {t(`map.layer.${kind}`)}
        </Text>
        <Text variant="tag" tone={tone} className="-mt-0.5">
          {sites.length}
        </Text>
      </View>
    </Pressable>
  );
}

export function LayerChips({ layers }: { layers: readonly ToggleableLayer[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2 px-4" pointerEvents="box-none">
      {layers.map((layer) => (
        <LayerChip key={layer.kind} {...layer} />
      ))}
    </View>
  );
}
