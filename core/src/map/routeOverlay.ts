/** The line and pins that show a fare's route on the map. */
import type { Route } from '../fares';
import { sliceRoad, toLngLat } from '../geo';
import type { LngLat } from '../geo';
import type { TollNetwork } from '../network';
import { toGateSites, toPlazaSites } from './pinLayers';
import type { PinLayer } from './pinLayers';

export interface RouteOverlay {
  /** From the entry gate to the exit gate. Empty when no position on the route is known. */
  coordinates: LngLat[];
  layers: PinLayer[];
}

export function buildRouteOverlay(network: TollNetwork, { entryGate, exitGate, legs }: Route): RouteOverlay {
  const entrySites = toGateSites([entryGate]);
  const exitSites = toGateSites([exitGate]);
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
      { kind: 'gate', sites: toPlazaSites(network, [...new Set(innerGates)]) },
      { kind: 'entry', sites: entrySites },
      { kind: 'exit', sites: exitSites },
    ],
  };
}
