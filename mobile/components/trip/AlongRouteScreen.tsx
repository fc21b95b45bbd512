/** One sheet for the whole trip: the balance, fuel and charging, then road by road in driving order. */
import type { RestAreaFilter } from '@lajur/core/geo';
import { buildTripSheet, filterSections } from '@lajur/core/trips';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ClosureNotices, FareChangeNotices } from '@/components/fare/FareNotices';
import { TripScreen } from '@/components/fare/TripScreen';
import { RestAreaFilters } from '@/components/restAreas/RestAreaFilters';
import { FreshnessPill } from '@/components/ui/FreshnessPill';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { useScrollProps } from '@/lib/hooks/useScrollProps';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useLiveFeed } from '@/lib/live/useLiveFeed';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import type { ContentState } from '@/lib/offline/useContentQuery';
import type { PricedTrip } from '@/lib/trips/tripParams';
import { BalanceCard } from './BalanceCard';
import { EnergyGapsCard } from './EnergyGapsCard';
import { LegCard } from './LegCard';
import { RouteWeatherCredit } from './RouteWeatherCredit';

const MIN_REFUELLING_TRIP_KM = 20;

function ReportSummary({
  liveFeed,
  count,
}: {
  liveFeed: ContentState<unknown>;
  count: number;
}): ReactElement {
  const { t } = useTranslation();
  const emptyText = t(liveFeed.data ? 'trip.noReports' : 'trip.reportsNotLoaded');
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 pt-3">
      <Text variant="label" tone="muted" className="shrink">
        {count > 0 ? t('trip.reportCount', { count }) : emptyText}
      </Text>
      <FreshnessPill state={liveFeed} />
    </View>
  );
}

function TripSheetList({ trip, fare }: PricedTrip): ReactElement {
  const { t } = useTranslation();
  const network = useTollNetwork();
  const liveFeed = useLiveFeed();
  const nowMs = useNowMs();
  const [filter, setFilter] = useState<RestAreaFilter>({ facilities: [], isAheadOnly: false });
  const sheet = useMemo(
    () => buildTripSheet(network, fare, liveFeed.data ?? [], nowMs),
    [network, fare, liveFeed.data, nowMs],
  );
  const sections = filterSections(sheet.sections, filter.facilities);
  const stops = sections.flatMap((section) => section.stops);
  const reportCount = stops.filter((stop) => stop.kind === 'liveItem').length;
  const hasNoMatch = filter.facilities.length > 0 && stops.length === reportCount;

  return (
    <FlashList
      {...useScrollProps(liveFeed.refresh)}
      data={sections}
      keyExtractor={({ leg }) => leg.fromGate.id}
      renderItem={({ item }) => <LegCard leg={item.leg} stops={item.stops} longestGaps={sheet.longestGaps} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-3">
          <ClosureNotices route={fare.route} />
          <BalanceCard trip={trip} fare={fare} balance={sheet.balance} />
          <FareChangeNotices trip={trip} fare={fare} />
          {fare.route.distanceKm >= MIN_REFUELLING_TRIP_KM && (
            <EnergyGapsCard longestGaps={sheet.longestGaps} />
          )}
          <ReportSummary liveFeed={liveFeed} count={reportCount} />
          <RestAreaFilters filter={filter} aheadLabel={null} onChange={setFilter} />
          {hasNoMatch && <Notice message={t('trip.noMatchingStop')} />}
        </View>
      }
      ListFooterComponent={<RouteWeatherCredit route={fare.route} />}
    />
  );
}

export function AlongRouteScreen(): ReactElement {
  const { t } = useTranslation();
  return <TripScreen title={t('trip.alongRoute')} testID="along-route-screen" Body={TripSheetList} />;
}
