/** The whole network on a full-screen map, under its layer chips and legend. */
import { getRoadsBounds } from '@lajur/core/geo';
import { getDensestBounds, getIncidentSites, getGateSites } from '@lajur/core/map';
import { router } from 'expo-router';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineStrip } from '@/components/ui/OfflineStrip';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useLiveItems } from '@/lib/live/useLiveFeed';
import { useLayerStore } from '@/lib/map/layerStore';
import type { ToggleableLayer } from '@/lib/map/layerStore';
import { useReference, useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { LayerChips } from './LayerChips';
import { MapLegend } from './MapLegend';
import { TollMap } from './TollMap';

const CONTROLS_HEIGHT_PX = 96;
const INDONESIA_BOUNDS = { west: 95, south: -11, east: 141, north: 6 };

export function NetworkMap(): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const reference = useReference();
  const network = useTollNetwork();
  const liveItems = useLiveItems();
  const isShown = useLayerStore();
  const homeBounds = useMemo(() => getRoadsBounds(network.roads), [network]);
  const openingBounds = useMemo(() => getDensestBounds(getGateSites(network)), [network]);
  const layers = useMemo(
    (): ToggleableLayer[] => [
      { kind: 'gate', sites: getGateSites(network) },
      { kind: 'restArea', sites: network.restAreas },
      { kind: 'incident', sites: getIncidentSites(network, liveItems) },
    ],
    [network, liveItems],
  );
  const shownLayers = useMemo(() => layers.filter(({ kind }) => isShown[kind]), [layers, isShown]);

  return (
    <TollMap
      homeBounds={homeBounds ?? INDONESIA_BOUNDS}
      openingBounds={openingBounds}
      layers={shownLayers}
      topInsetPx={top + CONTROLS_HEIGHT_PX}
      header={
        <View className="gap-2" style={{ paddingTop: top }} pointerEvents="box-none">
          <View className="pb-1">
            <OfflineStrip state={reference} />
          </View>
          <LayerChips layers={layers} />
          <MapLegend />
        </View>
      }
      extraButton={
        <IconButton
          variant="floating"
          icon="format-list-bulleted"
          label={t('roads.listTitle')}
          onPress={() => router.push('/roads')}
        />
      }
    />
  );
}
