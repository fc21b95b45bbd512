/** The wording of gates, amounts and shared trips. */
import { isTotalApproximate } from '@lajur/core/fares';
import type { RouteFare } from '@lajur/core/fares';
import { formatDistance, formatRupiah } from '@lajur/core/formats';
import type { Language } from '@lajur/core/formats';
import type { TollNetwork } from '@lajur/core/network';
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { Gate } from '@lajur/core/schemas';
import type { TFunction } from 'i18next';
import { toTripUrl } from './tripParams';
import type { Trip } from './tripParams';

export function formatGatePair(fromGate: Pick<Gate, 'name'>, toGate: Pick<Gate, 'name'>): string {
  return `${fromGate.name} → ${toGate.name}`;
}

export function formatTripTitle({ gatesById }: TollNetwork, trip: Trip, t: TFunction): string {
  const removedGate = { name: t('trip.removedGate') };
  return formatGatePair(
    gatesById.get(trip.entryGateId) ?? removedGate,
    gatesById.get(trip.exitGateId) ?? removedGate,
  );
}

export function formatGateLocation(network: TollNetwork, gate: Gate): string {
  return [network.roadsById.get(gate.roadId)?.name, gate.city].filter(Boolean).join(' · ');
}

export function formatTotal(totalIdr: number | null, t: TFunction): string {
  return totalIdr === null ? t('fare.noAmount') : formatRupiah(totalIdr);
}

/** Returns plain text for a chat. The link comes last, so no punctuation can run into it. */
export function formatShareText(trip: Trip, fare: RouteFare, t: TFunction, language: Language): string {
  const { entryGate, exitGate, legs, distanceKm } = fare.route;
  const totalLines = (trip.vehicleClass ? [trip.vehicleClass] : VEHICLE_CLASSES).map((vehicleClass) => {
    const mark = isTotalApproximate(fare, vehicleClass) ? '± ' : '';
    return `${t('fare.classLabel', { vehicleClass })}: ${mark}${formatTotal(fare.totals[vehicleClass], t)}`;
  });
  return [
    `${formatGatePair(entryGate, exitGate)} (${formatDistance(distanceKm, language)})`,
    t('fare.via', { roads: legs.map((leg) => leg.road.name).join(', ') }),
    '',
    t('fare.estimate'),
    ...totalLines,
    '',
    t('trip.sameCard'),
    t('fare.shareLink', { url: toTripUrl(trip) }),
  ].join('\n');
}
