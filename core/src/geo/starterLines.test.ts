import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildGate,
  buildRestArea,
  buildRoad,
  toGridKm,
  toGridPosition,
} from '../../../dev/testing/straightRoads';
import { addStarterLines } from './starterLines';

const endGates = [buildGate('main', 0), buildGate('main', 20)];

/** Returns each point of the derived line as "eastKm,northKm". */
function deriveLine(gates, restAreas = [], roadFields = {}) {
  const roads = [buildRoad('main', { surveyed: false, ...roadFields }, [])];
  const { coordinates } = addStarterLines({ roads, gates, restAreas }).roads[0].geometry;
  return coordinates.map((point) => toGridKm(point).join());
}

it('draws a road through its gates and rest areas in km order', () => {
  expect(deriveLine(endGates, [buildRestArea('main', 8)])).toEqual(['0,0', '8,0', '20,0']);
});

it('does not change a surveyed line', () => {
  const road = buildRoad('main');
  expect(addStarterLines({ roads: [road], gates: endGates, restAreas: [] }).roads[0]).toBe(road);
});

it('skips a gate without a position', () => {
  expect(deriveLine([...endGates, buildGate('main', 5, { lat: null, lng: null })])).toEqual(['0,0', '20,0']);
});

it('draws nothing through a single point', () => {
  expect(deriveLine([buildGate('main', 5)])).toEqual([]);
});

it('does not zigzag to a gate on a spur', () => {
  const spurGate = buildGate('main', 10, toGridPosition(10, 5));
  expect(deriveLine([...endGates, spurGate], [buildRestArea('main', 12)])).toEqual(['0,0', '12,0', '20,0']);
});

it('prefers a junction to the ramp gate that shares its km', () => {
  const ramp = buildGate('main', 20, { id: 'ramp', placement: 'ramp', ...toGridPosition(21, 4) });
  expect(deriveLine([...endGates, ramp])).toEqual(['0,0', '20,0']);
});

it('runs between two rest areas that face each other', () => {
  const restAreas = [0.1, -0.1].map((northKm) => buildRestArea('main', 8, toGridPosition(8, northKm)));
  expect(deriveLine(endGates, restAreas)).toEqual(['0,0', '8,0', '20,0']);
});

it('keeps a real bend, which the posted km account for', () => {
  const gates = [buildGate('main', 0), buildGate('main', 10), buildGate('main', 20, toGridPosition(10, 10))];
  expect(deriveLine(gates)).toEqual(['0,0', '10,0', '10,10']);
});

it('orders points along the road where the markers restart', () => {
  const gates = [buildGate('main', 40, toGridPosition(0)), buildGate('main', 3, toGridPosition(8))];
  const markers = { kmStart: 40, kmEnd: 10, kmBreaks: [{ lastKm: 45, nextKm: 0 }] };
  expect(deriveLine(gates, [], markers)).toEqual(['0,0', '8,0']);
});

it('draws the same line for any order of the gates', () => {
  const anyGate = fc
    .tuple(fc.nat(30), fc.nat(30), fc.nat(5), fc.constantFrom('mainline', 'ramp'))
    .map(([km, eastKm, northKm, placement]) =>
      buildGate('main', km, { ...toGridPosition(eastKm, northKm), placement }),
    );
  fc.assert(
    fc.property(fc.array(anyGate), (gates) => {
      expect(deriveLine([...gates].reverse())).toEqual(deriveLine(gates));
    }),
  );
});
