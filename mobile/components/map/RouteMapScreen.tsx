/** "Show on map" for a fare: the route highlighted and framed, with its entry, exit and gates. */
import { findRoute } from '@lajur/core/fares';
import type { Route } from '@lajur/core/fares';
import { formatDistance } from '@lajur/core/formats';
import { getBounds } from '@lajur/core/geo';
import { buildRouteOverlay } from '@lajur/core/map';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '@/components/roads/MissingRecord';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/lib/i18n/LanguageProvider';
import { useReference, useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { HomeBarSpacer } from './HomeBarSpacer';
import { TollMap } from './TollMap';

function RouteMap({ route }: { route: Route }): ReactElement {
  const network = useTollNetwork();
  const language = useLanguage();
  const { coordinates, layers } = useMemo(() => buildRouteOverlay(network, route), [network, route]);
  const roadNames = new Set(route.legs.map((leg) => leg.road.name));
  return (
    <TollMap
      homeBounds={getBounds(coordinates)}
      layers={layers}
      highlight={{ coordinates, tone: 'info' }}
      summary={
        <ListRow
          leading={<IconWell name="map-marker-path" tone="info" />}
          title={`${route.entryGate.name} → ${route.exitGate.name}`}
          subtitle={[...roadNames].join(' · ')}
          trailing={
            <Text variant="strong" tabular>
              {formatDistance(route.distanceKm, language)}
            </Text>
          }
        />
      }
    />
  );
}

export function RouteMapScreen(): ReactElement {
  const { t } = useTranslation();
  const {
    entry = '',
    exit = '',
    roads = '',
  } = useLocalSearchParams<{ entry?: string; exit?: string; roads?: string }>();
  const reference = useReference();
  const network = useTollNetwork();
  const route = useMemo(
    () => findRoute(network, { entryGateId: entry, exitGateId: exit, roadIds: String(roads).split(',') }),
    [network, entry, exit, roads],
  );
  return (
    <Screen title={t('map.routeTitle')} testID="route-map-screen">
      <ContentBoundary state={reference}>
        {() => (route ? <RouteMap route={route} /> : <MissingRecord title={t('map.routeNotFound')} />)}
      </ContentBoundary>
      <HomeBarSpacer />
    </Screen>
  );
}
