import { expect, it } from 'vitest';
import { buildGate, buildGridNetwork, buildRestArea, buildRoad } from '../../../dev/testing/straightRoads';
import { listRoadStops } from './roadStops';

it('interleaves gates and rest areas in km order, without junctions', () => {
  const road = buildRoad('main');
  const network = buildGridNetwork({
    roads: [road],
    gates: [buildGate('main', 30), buildGate('main', 0), buildGate('main', 10, { placement: 'junction' })],
    restAreas: [buildRestArea('main', 19)],
  });
  expect(listRoadStops(network, road).map((stop) => stop.kmMarker)).toEqual([0, 19, 30]);
});
