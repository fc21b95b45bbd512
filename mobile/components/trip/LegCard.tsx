/** One road of the trip sheet: its direction, weather and number, then its stops in driving order. */
import type { RouteLeg } from '@lajur/core/fares';
import { formatDistance } from '@lajur/core/formats';
import { listRoadContacts, toKmMarker } from '@lajur/core/network';
import type { RoadContact } from '@lajur/core/network';
import type { TripSheet, TripStop } from '@lajur/core/trips';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LiveItemRow } from '@/components/live/LiveItemRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PillButton } from '@/components/ui/PillButton';
import { Text } from '@/components/ui/Text';
import { WeatherPill } from '@/components/weather/WeatherPill';
import { promptCall } from '@/lib/feedback/callPrompt';
import { useRoadLabels } from '@/lib/hooks/useRoadLabels';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { RestStopRow } from './RestStopRow';

interface LegCardProps extends Pick<TripSheet, 'longestGaps'> {
  leg: RouteLeg;
  stops: readonly TripStop[];
}

function CallPill({ contact }: { contact: RoadContact }): ReactElement {
  const { t } = useTranslation();
  return (
    <PillButton
      accessibleName={t('roads.call', { label: contact.label, number: contact.number })}
      onPress={() => promptCall(contact)}
    >
      <Icon name="phone" tone="accent" size={16} />
      <Text variant="label" tone="accent" className="shrink">
        {contact.number}
      </Text>
    </PillButton>
  );
}

export function LegCard({ leg, stops, longestGaps }: LegCardProps): ReactElement {
  const { language } = useTranslation();
  const { describeDirection } = useRoadLabels();
  const { road } = leg;
  const [contact] = listRoadContacts(useTollNetwork(), road);
  return (
    <Card testID={`leg-${road.id}`} className="mt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2.5">
        <View className="shrink">
          <Text variant="strong" role="heading" aria-level={2}>
            {road.name}
          </Text>
          <Text variant="caption" tone="muted">
            {`${describeDirection(road, leg.direction)} · ${formatDistance(leg.distanceKm, language)}`}
          </Text>
        </View>
        <View className="shrink flex-row flex-wrap gap-x-2">
          <WeatherPill road={road} kmMarker={toKmMarker(road, (leg.fromChainageKm + leg.toChainageKm) / 2)} />
          {contact && <CallPill contact={contact} />}
        </View>
      </View>
      {stops.map((stop) =>
        stop.kind === 'restArea' ? (
          <RestStopRow key={`restArea ${stop.restArea.id}`} stop={stop} longestGaps={longestGaps} />
        ) : (
          <LiveItemRow key={`liveItem ${stop.liveItem.id}`} item={stop.liveItem} hasDivider />
        ),
      )}
    </Card>
  );
}
