/** "Show on map" for a fare: the route highlighted and framed, with its entry, exit and gates. */
import { findRoute } from '@lajur/core/fares';
import type { Route } from '@lajur/core/fares';
import { formatDistance } from '@lajur/core/formats';
import { getBounds } from '@lajur/core/geo';
import { buildRouteOverlay } from '@lajur/core/map';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { ListRow } from '@/components/ui/ListRow';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useReference, useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { parseTripParams } from '@/lib/trips/tripParams';
import { formatGatePair } from '@/lib/trips/tripText';
import { BottomInsetSpacer } from './BottomInsetSpacer';
import { TollMap } from './TollMap';

function RouteMap({ route }: { route: Route }): ReactElement {
  const network = useTollNetwork();
  const { language } = useTranslation();
  const { coordinates, layers } = useMemo(() => buildRouteOverlay(network, route), [network, route]);
  const roadNames = new Set(route.legs.map((leg) => leg.road.name));
  return (
    <TollMap
      homeBounds={getBounds(coordinates)}
      layers={layers}
      highlight={{ coordinates, tone: 'info' }}
      summary={
        <ListRow
          leading={<TintedIcon name="map-marker-path" tone="info" />}
          title={formatGatePair(route.entryGate, route.exitGate)}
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
  const reference = useReference();
  const route = findRoute(useTollNetwork(), parseTripParams(useLocalSearchParams()));
  return (
    <Screen title={t('map.routeTitle')} testID="route-map-screen">
      <ContentBoundary state={reference}>
        {() =>
          route ? (
            <RouteMap key={`${route.entryGate.id} ${route.exitGate.id}`} route={route} />
          ) : (
            <MissingRecord title={t('map.routeNotFound')} />
          )
        }
      </ContentBoundary>
      <BottomInsetSpacer />
    </Screen>
  );
}
