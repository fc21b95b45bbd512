/** Published links between gates, and places: linked gates of one name, which a driver sees as one gate. */
import { getGatePosition } from '../geo/positions';
import { memoizeByObject } from '../network';
import type { TollNetwork } from '../network';
import type { Gate, Position } from '../schemas';

export type GateLink = readonly [Gate, Gate];

export function isGateInService(network: TollNetwork, gate: Gate): boolean {
  const status = network.roadsById.get(gate.roadId)?.status;
  return status === 'operating' || status === 'partial';
}

/** A link that both of its gates list appears twice. */
export const listPublishedLinks = memoizeByObject((network: TollNetwork): GateLink[] => {
  const links: GateLink[] = [];
  for (const gate of network.gates) {
    if (!gate.links || !isGateInService(network, gate)) continue;
    for (const linkedGateId of gate.links) {
      const linkedGate = network.gatesById.get(linkedGateId);
      if (linkedGate && linkedGate.roadId !== gate.roadId && isGateInService(network, linkedGate)) {
        links.push([gate, linkedGate]);
      }
    }
  }
  return links;
});

/** Holds only the places that have several gates. */
const getPlacesByGateId = memoizeByObject((network: TollNetwork): Map<string, Gate[]> => {
  const placesByGateId = new Map<string, Gate[]>();
  for (const [gate, linkedGate] of listPublishedLinks(network)) {
    if (gate.name.toLowerCase() !== linkedGate.name.toLowerCase()) continue;
    const place = placesByGateId.get(gate.id) ?? [gate];
    if (place.includes(linkedGate)) continue;
    const mergedPlace = place.concat(placesByGateId.get(linkedGate.id) ?? linkedGate);
    for (const member of mergedPlace) placesByGateId.set(member.id, mergedPlace);
  }
  return placesByGateId;
});

/** Returns every gate of the place that `gate` belongs to, `gate` included. */
export function listPlaceGates(network: TollNetwork, gate: Gate): readonly Gate[] {
  return getPlacesByGateId(network).get(gate.id) ?? [gate];
}

/** Returns a key that is equal for the gates of one place. */
export function getPlaceId(network: TollNetwork, gateId: string): string {
  return getPlacesByGateId(network).get(gateId)?.[0]?.id ?? gateId;
}

export function isSamePlace(network: TollNetwork, gateId: string, otherGateId: string): boolean {
  return getPlaceId(network, gateId) === getPlaceId(network, otherGateId);
}

/** Returns the position of `gate`, else that of another gate of its place. */
export function findPlacePosition(network: TollNetwork, gate: Gate): Position | null {
  return getGatePosition(gate) ?? listPlaceGates(network, gate).map(getGatePosition).find(Boolean) ?? null;
}
