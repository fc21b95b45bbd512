/** What the colours of the lines mean. */
import { roadStatusSchema } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { ROAD_STATUS_TONES } from '@/lib/map/mapDrawing';

export function MapLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="mx-4 flex-row flex-wrap gap-x-3 self-start rounded-card bg-bar px-2.5 py-1 shadow-md">
      {roadStatusSchema.options.map((status) => (
        <View key={status} className="flex-row items-center gap-1">
          <Icon
            name={status === 'construction' ? 'dots-horizontal' : 'minus-thick'}
            tone={ROAD_STATUS_TONES[status]}
            size={18}
          />
          <Text variant="tag" tone="muted">
            {t(`roads.status.${status}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
