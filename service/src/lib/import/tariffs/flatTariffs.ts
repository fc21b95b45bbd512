/** Finds where a fare group's flat tariff is stored: on one gate of any of the group's roads. */
import type { Content, Road, Tariff } from '@lajur/core/schemas';

export type GatePair = Pick<Tariff, 'roadId' | 'fromGateId' | 'toGateId'>;

export function listGroupRoads(roads: readonly Road[], road: Road): Road[] {
  return road.fareGroup ? roads.filter(({ fareGroup }) => fareGroup === road.fareGroup) : [road];
}

/** Returns the flat tariffs of `road`'s fare group, newest first. */
export function listFlatTariffs(
  { roads, tariffs }: Pick<Content, 'roads' | 'tariffs'>,
  road: Road,
): Tariff[] {
  const roadIds = new Set(listGroupRoads(roads, road).map(({ id }) => id));
  return tariffs
    .filter((tariff) => tariff.fromGateId === tariff.toGateId && roadIds.has(tariff.roadId))
    .sort((left, right) => right.effectiveFrom.localeCompare(left.effectiveFrom));
}

export function toFlatPair(roadId: string, gateId: string): GatePair {
  return { roadId, fromGateId: gateId, toGateId: gateId };
}
