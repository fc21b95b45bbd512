/** The line and pins that show a fare's route on the map. */
import { findPlacePosition } from '../fares';
import type { Route } from '../fares';
import { sliceRoad, toLngLat } from '../geo';
import type { LngLat } from '../geo';
import type { TollNetwork } from '../network';
import type { Gate } from '../schemas';
import { toDistinctGateSites } from './pinLayers';
import type { MapSite, PinLayer } from './pinLayers';

interface RouteOverlay {
  /** From the entry gate to the exit gate. Empty when no position on the route is known. */
  coordinates: LngLat[];
  layers: PinLayer[];
}

function listEndSites(network: TollNetwork, gate: Gate): MapSite[] {
  const position = findPlacePosition(network, gate);
  return position ? [{ id: gate.id, name: gate.name, ...position }] : [];
}

export function buildRouteOverlay(network: TollNetwork, { entryGate, exitGate, legs }: Route): RouteOverlay {
  const entrySites = listEndSites(network, entryGate);
  const exitSites = listEndSites(network, exitGate);
  const innerGates = legs
    .flatMap((leg) => [leg.fromGate, ...leg.passedGates, leg.toGate])
    .filter(({ name }) => name !== entryGate.name && name !== exitGate.name);
  return {
    coordinates: [
      ...entrySites.map(toLngLat),
      ...legs.flatMap((leg) => sliceRoad(network, leg.road, leg.fromGate.kmMarker, leg.toGate.kmMarker)),
      ...exitSites.map(toLngLat),
    ],
    layers: [
      { kind: 'gate', sites: toDistinctGateSites(network, [...new Set(innerGates)]) },
      { kind: 'entry', sites: entrySites },
      { kind: 'exit', sites: exitSites },
    ],
  };
}
