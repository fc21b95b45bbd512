/** The roadside kilometre plate: green for a point on the road, blue for a rest area. */
import type { Direction } from '@lajur/core/schemas';
import { clsx } from 'clsx';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const MAX_PLATE_FONT_SCALE = 1.4;

interface KmPlateProps {
  kmMarker: number;
  direction?: Direction;
  kind?: 'road' | 'restArea';
}

export const KmPlate = memo(function KmPlate({
  kmMarker,
  direction = 'both',
  kind = 'road',
}: KmPlateProps): ReactElement {
  const marker = `${Math.floor(kmMarker)}${direction === 'both' ? '' : ` ${direction}`}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`KM ${marker}`}
      className={clsx(
        'min-w-[58px] items-center rounded-lg border border-on-plate px-1.5 pb-0.5 pt-1',
        kind === 'road' ? 'bg-plate-road' : 'bg-plate-rest',
      )}
    >
      <Text variant="tag" tone="on-plate" className="-mb-1" maxFontSizeMultiplier={MAX_PLATE_FONT_SCALE}>
        KM
      </Text>
      <Text variant="strong" tone="on-plate" maxFontSizeMultiplier={MAX_PLATE_FONT_SCALE}>
        {marker}
      </Text>
    </View>
  );
});
