/** A live item as a row of a card that already names its road and direction. */
import type { LiveItem } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KmPlate } from '@/components/ui/KmPlate';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { openIncidentMap } from '@/lib/live/openIncidentMap';
import { useLiveItemLabels } from '@/lib/live/useLiveItemLabels';
import { SeverityBadge } from './SeverityBadge';

export function LiveItemRow({ item, hasDivider }: { item: LiveItem; hasDivider?: boolean }): ReactElement {
  const labels = useLiveItemLabels(item);
  return (
    <ListRow
      leading={<KmPlate kmMarker={item.kmFrom} direction={item.direction} />}
      title={labels.kind}
      trailing={null}
      hasDivider={hasDivider}
      onPress={() => openIncidentMap(item)}
    >
      <Text variant="caption">{item.text}</Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">
        <SeverityBadge severity={item.severity} />
        <Text variant="caption" tone="muted" className="shrink">
          {labels.details}
        </Text>
      </View>
    </ListRow>
  );
}
