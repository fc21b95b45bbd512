/** A road with its operator and status. It opens the road's detail. */
import type { Road } from '@lajur/core/schemas';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { RoadStatusBadge } from './RoadStatusBadge';

export function RoadRow({
  road,
  hasDivider,
  children,
}: PropsWithChildren<{ road: Road; hasDivider?: boolean }>): ReactElement {
  return (
    <ListRow
      title={road.name}
      subtitle={useTollNetwork().operatorsById.get(road.operatorId)?.name}
      trailing={
        <View className="flex-row items-center gap-1">
          <RoadStatusBadge status={road.status} />
          <Icon name="chevron-right" tone="muted" />
        </View>
      }
      hasDivider={hasDivider}
      onPress={() => router.push(`/roads/${road.id}`)}
    >
      {children}
    </ListRow>
  );
}
