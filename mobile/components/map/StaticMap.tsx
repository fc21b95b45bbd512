/** A small map for the top of a detail screen. It ignores touches, so a drag over it scrolls the screen. */
import type { Bounds } from '@lajur/core/geo';
import { buildMapScene, fitBoundsToFrame } from '@lajur/core/map';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GUTTER } from '@/constants/theme';
import { usePalette, useThemeName } from '@/lib/hooks/usePalette';
import type { CanvasPin } from '@/lib/map/mapCanvas';
import { toCanvasLines } from '@/lib/map/mapDrawing';
import type { MapHighlight } from '@/lib/map/mapDrawing';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { useAdapters } from '@/lib/runtime/context';

const HEIGHT_PX = 176;

interface StaticMapProps {
  target: Bounds | null;
  pins?: readonly CanvasPin[];
  highlight?: MapHighlight;
}

export function StaticMap({ target, pins = [], highlight }: StaticMapProps): ReactElement | null {
  const { MapCanvas } = useAdapters();
  const { roads } = useTollNetwork();
  const widthPx = useWindowDimensions().width - 2 * GUTTER;
  const palette = usePalette();
  const themeName = useThemeName();
  if (!MapCanvas || !target) return null;

  const bounds = fitBoundsToFrame(target, { widthPx, heightPx: HEIGHT_PX, topInsetPx: 0, bottomInsetPx: 0 });
  const lines = toCanvasLines(buildMapScene(roads, [], { bounds, widthPx }).lines, palette, null, highlight);
  return (
    <View style={{ height: HEIGHT_PX }} pointerEvents="none" aria-hidden>
      <MapCanvas initialBounds={bounds} themeName={themeName} lines={lines} pins={pins} />
    </View>
  );
}
