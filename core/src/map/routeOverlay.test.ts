import { expect, it } from 'vitest';
import {
  buildGate,
  buildGridNetwork,
  buildRoad,
  toGridKm,
  toGridLine,
  toGridPosition,
} from '../../../dev/testing/straightRoads';
import { findRoute } from '../fares';
import { buildRouteOverlay } from './routeOverlay';

const network = buildGridNetwork({
  roads: [buildRoad('main'), buildRoad('branch', {}, toGridLine([60, 0], [60, -100]))],
  gates: [
    ...[0, 10, 30, 90].map((kmMarker) => buildGate('main', kmMarker)),
    buildGate('main', 60, { placement: 'junction', links: ['branch-gate-0'] }),
    buildGate('branch', 0, { placement: 'junction', ...toGridPosition(60) }),
    buildGate('branch', 20, toGridPosition(60, -20)),
    buildGate('branch', 40, { lat: null, lng: null }),
  ],
});

function buildOverlay(entryGateId, exitGateId) {
  return buildRouteOverlay(network, findRoute(network, { entryGateId, exitGateId }));
}

it('follows only the driven part of each road, from entry to exit', () => {
  const points = buildOverlay('branch-gate-20', 'main-gate-10').coordinates.map((point) =>
    toGridKm(point).join(),
  );
  expect([...new Set(points)]).toEqual(['60,-20', '60,0', '10,0']);
});

it('marks the entry, the exit and the gates between them', () => {
  const { layers } = buildOverlay('main-gate-10', 'branch-gate-20');
  expect(Object.fromEntries(layers.map(({ kind, sites }) => [kind, sites.map((site) => site.id)]))).toEqual({
    entry: ['main-gate-10'],
    gate: ['main-gate-30'],
    exit: ['branch-gate-20'],
  });
});

it('draws the line to the km of an exit that has no position', () => {
  expect(toGridKm(buildOverlay('main-gate-10', 'branch-gate-40').coordinates.at(-1))).toEqual([60, -40]);
});
