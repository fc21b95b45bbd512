import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { TEST_NOW_MS } from '../../../dev/testing/fareNetworks';
import { generateNetwork } from '../../../dev/testing/generateNetwork';
import { createRandom } from '../../../dev/testing/random';
import { findRoute, getPlaceId, listRoutes, listSelectableGates, priceRoute } from '../fares';
import { getDistanceKm } from '../geo';
import { buildTollNetwork, packReference } from '../network';
import { VEHICLE_CLASSES } from '../schemas';
import { buildTripSheet } from './tripSheet';

/** Calls `assertTrip` on the routes between two random places of each random network. */
function checkRandomTrips(assertTrip) {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const network = buildTollNetwork(packReference(generateNetwork({ scale: 0.7, seed, surveyed: false })));
      const random = createRandom(seed);
      const gates = listSelectableGates(network);
      const entryGate = random.pickItem(gates);
      const exitGate = random.pickItem(gates.filter((gate) => gate !== entryGate));
      const request = { entryGateId: entryGate.id, exitGateId: exitGate.id };
      const routes = listRoutes(network, request);
      expect(routes).not.toHaveLength(0);
      for (const route of routes) assertTrip({ network, request, route, shortest: routes[0] });
    }),
    { numRuns: 50 },
  );
}

/** An independent oracle: Bellman-Ford over every gate. */
function getShortestDistanceKm(network, { entryGateId, exitGateId }) {
  const edges = [...network.gatesByRoadId.values()].flatMap((gates) =>
    gates.flatMap((gate, index) => [
      ...gates.slice(index + 1, index + 2).map((next) => [gate.id, next.id, next.kmMarker - gate.kmMarker]),
      ...(gate.links ?? []).map((id) => [gate.id, id, getDistanceKm(gate, network.gatesById.get(id))]),
    ]),
  );
  const directedEdges = edges.concat(edges.map(([from, to, lengthKm]) => [to, from, lengthKm]));
  const distancesKm = { [entryGateId]: 0 };
  for (let hasImproved = true; hasImproved;) {
    hasImproved = false;
    for (const [from, to, lengthKm] of directedEdges) {
      if (distancesKm[from] + lengthKm < (distancesKm[to] ?? Infinity)) {
        distancesKm[to] = distancesKm[from] + lengthKm;
        hasImproved = true;
      }
    }
  }
  return distancesKm[exitGateId];
}

describe('on random networks', () => {
  it('sections add up to the total', () => {
    checkRandomTrips(({ network, route }) => {
      const { sections, totals } = priceRoute(network, route, TEST_NOW_MS);
      for (const vehicleClass of VEHICLE_CLASSES) {
        expect(sections.reduce((sum, { prices }) => sum + prices[vehicleClass].amountIdr, 0)).toBe(
          totals[vehicleClass],
        );
      }
    });
  });

  it('a route never repeats a place', () => {
    checkRandomTrips(({ network, route }) => {
      const gates = [
        route.legs[0].fromGate,
        ...route.legs.flatMap((leg) => [...leg.passedGates, leg.toGate]),
      ];
      expect(new Set(gates.map((gate) => getPlaceId(network, gate.id))).size).toBe(gates.length);
    });
  });

  it('the default route is the shortest', () => {
    checkRandomTrips(({ network, request, shortest }) => {
      expect(shortest.distanceKm).toBeCloseTo(getShortestDistanceKm(network, request), 1);
    });
  });

  it('another route is at most 30% longer', () => {
    checkRandomTrips(({ route, shortest }) => {
      expect(route.distanceKm).toBeLessThanOrEqual(shortest.distanceKm * 1.3);
    });
  });

  it('roadIds restores a route', () => {
    checkRandomTrips(({ network, request, route: { roadIds, distanceKm } }) => {
      expect(findRoute(network, { ...request, roadIds })).toMatchObject({ roadIds, distanceKm });
    });
  });

  it('reversed roadIds gives the reversed route', () => {
    checkRandomTrips(({ network, route }) => {
      const roadIds = route.roadIds.toReversed();
      const request = { entryGateId: route.exitGate.id, exitGateId: route.entryGate.id, roadIds };
      expect(findRoute(network, request).roadIds).toEqual(roadIds);
    });
  });

  it('stops are in driving order', () => {
    checkRandomTrips(({ network, route }) => {
      const expectedIds = route.legs.flatMap(({ road, direction, fromGate, toGate }) => {
        const getGapKm = (restArea) => Math.abs(restArea.kmMarker - fromGate.kmMarker);
        return (network.restAreasByRoadId.get(road.id) ?? [])
          .filter(({ kmMarker }) => (kmMarker - fromGate.kmMarker) * (kmMarker - toGate.kmMarker) <= 0)
          .filter((restArea) => restArea.direction === direction)
          .sort((left, right) => getGapKm(left) - getGapKm(right))
          .map((restArea) => restArea.id);
      });
      const sheet = buildTripSheet(network, priceRoute(network, route, TEST_NOW_MS), [], TEST_NOW_MS);
      expect(sheet.sections.flatMap(({ stops }) => stops.map((stop) => stop.restArea.id))).toEqual(
        expectedIds,
      );
    });
  });
});
