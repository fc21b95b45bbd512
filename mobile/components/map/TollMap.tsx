/** A map that fills its screen. Without a map adapter or a known position, it shows `summary` and says why. */
import type { Bounds } from '@lajur/core/geo';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useAdapters } from '@/lib/runtime/context';
import { MapSurface } from './MapSurface';
import type { MapContent } from './MapSurface';

interface TollMapProps extends MapContent {
  homeBounds: Bounds | null;
  /** The height of `header`, which framing keeps clear. */
  topInsetPx?: number;
}

export function TollMap({ homeBounds, topInsetPx = 0, ...content }: TollMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapCanvas } = useAdapters();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden screen can report a zero size.
    if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
  }

  if (!MapCanvas || !homeBounds) {
    return (
      <ScrollBody>
        <Notice message={t(MapCanvas ? 'map.noPosition' : 'map.unavailable')} />
        <Card>{content.summary}</Card>
      </ScrollBody>
    );
  }
  return (
    <View testID="toll-map" className="flex-1 overflow-hidden" onLayout={handleLayout}>
      {layout && (
        <MapSurface
          {...content}
          MapCanvas={MapCanvas}
          homeBounds={homeBounds}
          frame={{ widthPx: layout.width, heightPx: layout.height, topInsetPx }}
        />
      )}
    </View>
  );
}
