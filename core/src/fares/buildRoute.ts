/** Turns a path of gates into the legs that are driven. */
import { toChainageKm } from '../network';
import type { TollNetwork } from '../network';
import type { Gate, Road } from '../schemas';
import { getLinkLengthKm, isTariffLink } from './routeGraph';
import type { Route, RouteLeg } from './types';

export type RouteEnds = Pick<Route, 'entryGate' | 'exitGate'>;

function buildLeg(
  network: TollNetwork,
  road: Road,
  fromGate: Gate,
  toGate: Gate,
  offsetKm: number,
): RouteLeg {
  const fromKm = toChainageKm(road, fromGate.kmMarker);
  const toKm = toChainageKm(road, toGate.kmMarker);
  const direction = toKm >= fromKm ? 'A' : 'B';
  // A gate that shares its km with an end of the leg is on a spur, so it is not passed.
  const gatesBetween = (network.gatesByRoadId.get(road.id) ?? []).filter((gate) => {
    const chainageKm = toChainageKm(road, gate.kmMarker);
    return direction === 'A'
      ? fromKm < chainageKm && chainageKm < toKm
      : toKm < chainageKm && chainageKm < fromKm;
  });
  return {
    road,
    direction,
    fromGate,
    toGate,
    passedGates: direction === 'A' ? gatesBetween : gatesBetween.reverse(),
    fromChainageKm: fromKm,
    toChainageKm: toKm,
    distanceKm: Math.abs(toKm - fromKm),
    offsetKm,
  };
}

/** Two gates at one km can still be a drive along a spur, unless both are junctions. */
function isEmptyLeg(fromGate: Gate, toGate: Gate): boolean {
  if (fromGate === toGate) return true;
  return (
    fromGate.kmMarker === toGate.kmMarker &&
    fromGate.placement === 'junction' &&
    toGate.placement === 'junction'
  );
}

/** Consecutive gates of `path` are on one road, linked, or of one place. */
export function buildRoute(network: TollNetwork, ends: RouteEnds, path: readonly Gate[]): Route {
  const legs: RouteLeg[] = [];
  let distanceKm = 0;
  let fromGate: Gate | undefined;
  let arrivesByTariffLink = false;

  path.forEach((gate, index) => {
    fromGate ??= gate;
    const nextGate = path[index + 1];
    if (nextGate?.roadId === gate.roadId) return;

    const road = network.roadsById.get(gate.roadId);
    const leavesByTariffLink = nextGate !== undefined && isTariffLink(network, gate, nextGate);
    if (road && (arrivesByTariffLink || leavesByTariffLink || !isEmptyLeg(fromGate, gate))) {
      const leg = buildLeg(network, road, fromGate, gate, distanceKm);
      legs.push(leg);
      distanceKm += leg.distanceKm;
    }
    if (nextGate) distanceKm += getLinkLengthKm(network, gate, nextGate);
    fromGate = nextGate;
    arrivesByTariffLink = leavesByTariffLink;
  });

  const { entryGate, exitGate } = ends;
  return { entryGate, exitGate, legs, roadIds: legs.map((leg) => leg.road.id), distanceKm };
}
