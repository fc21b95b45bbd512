/** The shortest route and the other routes, each with its distance and fare. It needs at least two to render. */
import { hasRoadIds, listRoutes, listViaRoads, priceRoute } from '@lajur/core/fares';
import { formatDistance } from '@lajur/core/formats';
import { router } from 'expo-router';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CardTitleRow } from '@/components/ui/CardTitleRow';
import { Text } from '@/components/ui/Text';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { getDisplayClass } from '@/lib/trips/tripParams';
import type { PricedTrip } from '@/lib/trips/tripParams';
import { FareAmount } from './FareAmount';
import { OptionRow } from './OptionRow';

export function RoutesCard({ trip, fare }: PricedTrip): ReactElement | null {
  const { t, language } = useTranslation();
  const network = useTollNetwork();
  const nowMs = useNowMs();
  const { entryGateId, exitGateId } = trip;
  const offeredRoutes = useMemo(
    () => listRoutes(network, { entryGateId, exitGateId }),
    [network, entryGateId, exitGateId],
  );
  // After the network has grown, a saved route can be drivable and no longer among those offered.
  const isOffered = offeredRoutes.some((route) => hasRoadIds(route, fare.route.roadIds));
  const routes = isOffered ? offeredRoutes : [...offeredRoutes, fare.route];
  if (routes.length < 2) return null;

  const options = routes.map((route) => ({
    route,
    totalIdr: priceRoute(network, route, nowMs).totals[getDisplayClass(trip)],
  }));
  const knownTotals = options.flatMap(({ totalIdr }) => totalIdr ?? []);
  const cheapestIdr = new Set(knownTotals).size > 1 ? Math.min(...knownTotals) : undefined;
  const shortestKm = Math.min(...routes.map((route) => route.distanceKm));

  return (
    <Card>
      <CardTitleRow icon="routes" title={t('fare.routes')} />
      <View role="radiogroup" aria-label={t('fare.routes')}>
        {options.map(({ route, totalIdr }) => {
          const roads = route.roadIds.join(',');
          const isSelected = hasRoadIds(route, fare.route.roadIds);
          const viaNames = listViaRoads(route, routes).map((road) => road.name);
          return (
            <OptionRow
              key={roads}
              isSelected={isSelected}
              amount={<FareAmount amountIdr={totalIdr} />}
              onSelect={() => router.setParams({ roads })}
            >
              <Text variant="strong" tone={isSelected ? 'accent' : 'foreground'}>
                {t('fare.via', { roads: viaNames.join(', ') })}
              </Text>
              <View className="min-h-6 flex-row flex-wrap items-center gap-x-2 gap-y-1">
                <Text variant="caption" tone="muted">
                  {formatDistance(route.distanceKm, language)}
                </Text>
                {route.distanceKm === shortestKm && <Badge label={t('fare.shortest')} tone="info" />}
                {totalIdr === cheapestIdr && <Badge label={t('fare.cheapest')} tone="success" />}
              </View>
            </OptionRow>
          );
        })}
      </View>
    </Card>
  );
}
