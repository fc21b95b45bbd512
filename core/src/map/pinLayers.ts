/** The sites that the map can pin, one layer per kind. */
import { getGatePosition, getKmPosition } from '../geo';
import { memoizeByObject } from '../network';
import type { TollNetwork } from '../network';
import type { Gate, LiveItem, Position } from '../schemas';

export type PinKind = 'gate' | 'restArea' | 'incident' | 'entry' | 'exit';

/** `id` is that of a gate, a rest area or a live item, according to the layer's kind. */
export interface MapSite extends Position {
  id: string;
  /** For an incident, the name of its road. */
  name: string;
}

/** Sites are clustered only within their layer, so a cluster of gates never hides an incident. */
export interface PinLayer {
  kind: PinKind;
  sites: readonly MapSite[];
}

/** Omits junctions and gates without a position. */
function toGateSites(gates: readonly Gate[]): MapSite[] {
  return gates.filter(
    (gate): gate is Gate & Position => gate.placement !== 'junction' && !!getGatePosition(gate),
  );
}

/** Linked gates of one name are one place that two roads list, so only one of them is pinned. */
export function toDistinctGateSites(network: TollNetwork, gates: readonly Gate[]): MapSite[] {
  const sites = toGateSites(gates);
  const pinnedIds = new Set(sites.map((site) => site.id));
  gates.forEach(({ id, name, links }) => {
    links?.forEach((linkedId) => {
      if (pinnedIds.has(id) && network.gatesById.get(linkedId)?.name === name) pinnedIds.delete(linkedId);
    });
  });
  return sites.filter((site) => pinnedIds.has(site.id));
}

export const getGateSites = memoizeByObject((network: TollNetwork) =>
  toDistinctGateSites(network, network.gates),
);

/** Pins each item at `kmFrom`. An item on a road that is unknown or has no line is omitted. */
export function getIncidentSites(network: TollNetwork, liveItems: readonly LiveItem[]): MapSite[] {
  return liveItems.flatMap(({ id, roadId, kmFrom }) => {
    const road = network.roadsById.get(roadId);
    const position = road && getKmPosition(network, road, kmFrom);
    return position ? [{ id, name: road.name, ...position }] : [];
  });
}
