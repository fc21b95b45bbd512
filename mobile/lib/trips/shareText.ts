/** A trip as plain text for a chat, with the link that opens the same fare. */
import { hasAnyTotal, hasRoadIds, isTotalApproximate, listRoutes, listViaRoads } from '@lajur/core/fares';
import type { Route } from '@lajur/core/fares';
import { formatDistance } from '@lajur/core/formats';
import type { Language } from '@lajur/core/formats';
import type { TollNetwork } from '@lajur/core/network';
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { Road } from '@lajur/core/schemas';
import type { TFunction } from 'i18next';
import { toTripUrl } from './tripParams';
import type { PricedTrip } from './tripParams';
import { formatGatePair, formatTotal } from './tripText';

const MAX_ROAD_NAME_COUNT = 3;

/** Picks `viaRoads` first and then the longest legs, and returns their names in driving order. */
function listMainRoadNames(route: Route, viaRoads: readonly Road[]): string[] {
  const longestRoads = [...route.legs]
    .sort((left, right) => right.distanceKm - left.distanceKm)
    .map((leg) => leg.road);
  return [...new Set([...viaRoads, ...longestRoads])]
    .slice(0, MAX_ROAD_NAME_COUNT)
    .sort((left, right) => route.roadIds.indexOf(left.id) - route.roadIds.indexOf(right.id))
    .map((road) => road.name);
}

/** The link comes last, so no trailing punctuation becomes part of the URL. */
export function formatShareText(
  network: TollNetwork,
  { trip, fare }: PricedTrip,
  t: TFunction,
  language: Language,
): string {
  const { route, totals } = fare;
  const routes = listRoutes(network, trip).map((other) => (hasRoadIds(other, route.roadIds) ? route : other));
  // The shortest route is the default, so its link needs no list of roads.
  const roadIds = route === routes[0] ? [] : route.roadIds;
  const totalLines = (trip.vehicleClass ? [trip.vehicleClass] : VEHICLE_CLASSES).map((vehicleClass) => {
    const mark = isTotalApproximate(fare, vehicleClass) ? '± ' : '';
    return `${t('fare.classLabel', { vehicleClass })}: ${mark}${formatTotal(totals[vehicleClass], t)}`;
  });
  return [
    `${formatGatePair(route.entryGate, route.exitGate)} (${formatDistance(route.distanceKm, language)})`,
    t('fare.via', { roads: listMainRoadNames(route, listViaRoads(route, routes)).join(', ') }),
    '',
    ...(hasAnyTotal(fare) ? [t('fare.estimate'), ...totalLines] : [t('fare.noFare')]),
    '',
    t('trip.sameCard'),
    t('fare.shareLink', { url: toTripUrl({ ...trip, roadIds }) }),
  ].join('\n');
}
