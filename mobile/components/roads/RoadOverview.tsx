/** The top card of a road's detail: operator, status, size and call centre numbers. */
import { formatDistance, formatKmRange } from '@lajur/core/formats';
import { getBounds } from '@lajur/core/geo';
import { listRoadContacts, listTollGates } from '@lajur/core/network';
import type { Road } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StaticMap } from '@/components/map/StaticMap';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { ROAD_STATUS_TONES } from '@/lib/map/mapDrawing';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { ContactRow } from './ContactRow';
import { RoadStatusBadge } from './RoadStatusBadge';

function StatTile({ label, value }: { label: string; value: string | number }): ReactElement {
  return (
    <View accessible className="min-w-[30%] grow rounded-card bg-raised px-3 py-2.5">
      <Text variant="tag" tone="muted">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </View>
  );
}

export function RoadOverview({ road }: { road: Road }): ReactElement {
  const { t, language } = useTranslation();
  const network = useTollNetwork();
  const { coordinates } = road.geometry;
  const contacts = listRoadContacts(network, road);
  const gates = listTollGates(network, road);
  return (
    <Card>
      <StaticMap
        target={getBounds(coordinates)}
        highlight={{ coordinates, tone: ROAD_STATUS_TONES[road.status] }}
      />
      <View className="gap-3 p-4">
        <View>
          <Text variant="title" role="heading" aria-level={2}>
            {road.name}
          </Text>
          <Text tone="muted">{network.operatorsById.get(road.operatorId)?.name}</Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <RoadStatusBadge status={road.status} />
          {road.kmStart !== undefined && road.kmEnd !== undefined && (
            <Badge label={formatKmRange(road.kmStart, road.kmEnd, language)} />
          )}
          {road.network ? <Badge label={road.network} /> : null}
        </View>
        <View className="flex-row flex-wrap gap-2">
          <StatTile label={t('roads.length')} value={formatDistance(road.lengthKm, language)} />
          <StatTile label={t('roads.gates')} value={gates.length} />
          <StatTile
            label={t('roads.restAreas')}
            value={network.restAreasByRoadId.get(road.id)?.length ?? 0}
          />
        </View>
      </View>
      {contacts.map((contact) => (
        <ContactRow key={contact.number} contact={contact} />
      ))}
      {contacts.length === 0 && (
        <ListRow
          leading={<Icon name="phone-off" tone="muted" size={22} />}
          title={t('roads.callCentre')}
          subtitle={t('roads.noNumber')}
          hasDivider
        />
      )}
    </Card>
  );
}
