/** A still map with a rest area's pin, for the top of its detail. */
import { getBoundsAround } from '@lajur/core/geo';
import { buildMapScene } from '@lajur/core/map';
import type { RestArea } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePalette, useThemeName } from '@/lib/hooks/usePalette';
import { toCanvasLines, toPlainPin } from '@/lib/map/mapDrawing';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { useAdapters } from '@/lib/runtime/context';

const VIEW_RADIUS_KM = 1.5;

export function RestAreaMap({ restArea }: { restArea: RestArea }): ReactElement | null {
  const { MapCanvas } = useAdapters();
  const { roads } = useTollNetwork();
  const { width } = useWindowDimensions();
  const palette = usePalette();
  const themeName = useThemeName();
  if (!MapCanvas) return null;

  const bounds = getBoundsAround(restArea, VIEW_RADIUS_KM);
  const { lines } = buildMapScene(roads, [], { bounds, widthPx: width });
  return (
    // The map ignores touches, so a drag over it scrolls the screen.
    <View className="h-44" pointerEvents="none" aria-hidden>
      <MapCanvas
        initialBounds={bounds}
        themeName={themeName}
        lines={toCanvasLines(lines, palette, null)}
        pins={[toPlainPin('restArea', restArea)]}
      />
    </View>
  );
}
