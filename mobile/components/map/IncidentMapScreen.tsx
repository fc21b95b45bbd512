/** "Show on map" for a live item: its pin, and its km range highlighted on the road. */
import { getBounds, expandBounds, sliceRoad } from '@lajur/core/geo';
import { getIncidentSites, getGateSites } from '@lajur/core/map';
import type { PinLayer } from '@lajur/core/map';
import type { LiveItem } from '@lajur/core/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useLiveFeed } from '@/lib/live/useLiveFeed';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { BottomInsetSpacer } from './BottomInsetSpacer';
import { IncidentSummary } from './IncidentSummary';
import { TollMap } from './TollMap';

/** Shown around the incident, so that the exits before it are in view. */
const CONTEXT_KM = 5;

function IncidentMap({ item }: { item: LiveItem }): ReactElement {
  const network = useTollNetwork();
  const road = network.roadsById.get(item.roadId);
  const coordinates = road ? sliceRoad(network, road, item.kmFrom, item.kmTo) : [];
  const bounds = getBounds(coordinates);
  const layers: PinLayer[] = [
    { kind: 'gate', sites: getGateSites(network) },
    { kind: 'incident', sites: getIncidentSites(network, [item]) },
  ];
  return (
    <TollMap
      homeBounds={bounds && expandBounds(bounds, CONTEXT_KM)}
      layers={layers}
      highlight={{ coordinates, tone: 'danger' }}
      summary={<IncidentSummary liveItemId={item.id} />}
    />
  );
}

export function IncidentMapScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const feed = useLiveFeed();
  const item = feed.data?.find((candidate) => candidate.id === id);
  return (
    <Screen title={t('map.incidentTitle')} testID="incident-map-screen">
      <ContentBoundary state={feed}>
        {() =>
          item ? <IncidentMap key={item.id} item={item} /> : <MissingRecord title={t('map.incidentEnded')} />
        }
      </ContentBoundary>
      <BottomInsetSpacer />
    </Screen>
  );
}
