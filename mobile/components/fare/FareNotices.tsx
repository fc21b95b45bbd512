/** The notices on a fare: closures, missing tariffs and upcoming changes. */
import { listFareChanges, listUnpricedSections } from '@lajur/core/fares';
import type { FareSection, Route, RouteFare } from '@lajur/core/fares';
import { formatKmRange } from '@lajur/core/formats';
import { isClosure } from '@lajur/core/live';
import { groupBy } from '@lajur/core/network';
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatCalendarDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import type { PricedTrip } from '@/lib/trips/tripParams';
import { formatGatePair, formatTotal } from '@/lib/trips/tripText';
import { useLiveStops } from '@/lib/trips/useLiveStops';

export function ClosureNotices({ route }: { route: Route }): ReactElement[] {
  const { t, language } = useTranslation();
  return useLiveStops(route)
    .filter(({ liveItem }) => isClosure(liveItem))
    .map(({ leg, liveItem: { id, kmFrom, kmTo, text } }) => {
      const location = `${leg.road.name} ${formatKmRange(kmFrom, kmTo, language)}`;
      return (
        <Notice
          key={`${leg.fromGate.id} ${id}`}
          tone="danger"
          icon="minus-circle"
          message={t('fare.closure', { location, text })}
        />
      );
    });
}

function formatSections(sections: readonly FareSection[]): string {
  return sections
    .map(({ leg }) => `${leg.road.name} (${formatGatePair(leg.fromGate, leg.toGate)})`)
    .join(', ');
}

/** One notice for each set of classes that lack the same sections. */
export function MissingTariffNotices({ fare }: { fare: RouteFare }): ReactElement[] {
  const { t } = useTranslation();
  const classesBySections = groupBy(
    VEHICLE_CLASSES.filter((vehicleClass) => fare.totals[vehicleClass] === null),
    (vehicleClass) => formatSections(listUnpricedSections(fare.sections, vehicleClass)),
  );
  return [...classesBySections].map(([sections, vehicleClasses]) => {
    const message =
      vehicleClasses.length === VEHICLE_CLASSES.length
        ? t('fare.missingSection', { sections })
        : t('fare.missingClassSection', { sections, vehicleClasses: vehicleClasses.join(', ') });
    return <Notice key={sections} tone="warning" message={message} />;
  });
}

/** With all classes selected, each change is shown for the first class that it affects. */
export function FareChangeNotices({ trip, fare }: PricedTrip): ReactElement[] {
  const { t, language } = useTranslation();
  const vehicleClasses = trip.vehicleClass ? [trip.vehicleClass] : VEHICLE_CLASSES;
  return listFareChanges(useTollNetwork(), fare, useNowMs()).flatMap(
    ({ effectiveFrom, previousTotals, totals }) => {
      const vehicleClass = vehicleClasses.find(
        (candidate) => totals[candidate] !== previousTotals[candidate],
      );
      if (!vehicleClass) return [];
      const date = formatCalendarDate(effectiveFrom, language);
      const message = t('fare.change', { date, vehicleClass, amount: formatTotal(totals[vehicleClass], t) });
      return <Notice key={effectiveFrom} icon="calendar-clock" message={message} />;
    },
  );
}
