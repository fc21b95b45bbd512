/** Formats gates, trips and amounts. */
import { formatRupiah } from '@lajur/core/formats';
import type { TollNetwork } from '@lajur/core/network';
import type { Gate } from '@lajur/core/schemas';
import type { TFunction } from 'i18next';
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
