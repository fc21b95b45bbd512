import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildGate,
  buildGridNetwork,
  buildRoad,
  toGridLine,
  toGridPosition,
} from '../../../dev/testing/straightRoads';
import { locatePosition } from './locatePosition';
import { getKmPosition } from './roadKm';

const mainRoad = buildRoad('main');
const atKm47 = toGridPosition(47, 0.02);

function locateOnRoads(roads, fix) {
  return locatePosition(buildGridNetwork({ roads }), fix);
}

function listRoadIds({ candidates }) {
  return candidates.map(({ road }) => road.id);
}

describe('road and km', () => {
  it('names the road, the km and the operator', () => {
    expect(locateOnRoads([mainRoad], atKm47)).toMatchObject({
      isCertain: true,
      candidates: [{ road: mainRoad, kmMarker: 47, operator: { name: 'Operator' } }],
    });
  });

  it('finds no road 1 km from a surveyed line', () => {
    expect(locateOnRoads([mainRoad], toGridPosition(47, 1))).toEqual({ candidates: [], isCertain: false });
  });

  it('never names a road that is under construction', () => {
    expect(listRoadIds(locateOnRoads([buildRoad('main', { status: 'construction' })], atKm47))).toEqual([]);
  });

  it('inverts getKmPosition on a bending road', () => {
    const road = buildRoad('main', { kmStart: 72, kmEnd: 140 }, toGridLine([0, 0], [30, 0], [30, 30]));
    const gates = [buildGate('main', 72, toGridPosition(0)), buildGate('main', 140, toGridPosition(30, 30))];
    const network = buildGridNetwork({ roads: [road], gates });
    fc.assert(
      fc.property(fc.integer({ min: 720, max: 1400 }), (hectometres) => {
        const position = getKmPosition(network, road, hectometres / 10);
        expect(locatePosition(network, position).candidates[0].kmMarker).toBe(hectometres / 10);
      }),
    );
  });
});

describe('likely roads', () => {
  it('offers both roads that run close together, the nearer first', () => {
    const located = locateOnRoads(
      [buildRoad('parallel', {}, toGridLine([0, 0.2], [100, 0.2])), mainRoad],
      atKm47,
    );
    expect(listRoadIds(located)).toEqual(['main', 'parallel']);
    expect(located.isCertain).toBe(false);
  });

  it('offers a road whose line is not surveyed from 2 km away, without certainty', () => {
    const located = locateOnRoads([buildRoad('main', { surveyed: false })], toGridPosition(47, 2));
    expect(located).toMatchObject({ candidates: [{ kmMarker: 47 }], isCertain: false });
  });

  it('does not offer that road from 2 km away where its position is known', () => {
    expect(
      listRoadIds(locateOnRoads([buildRoad('main', { surveyed: false })], toGridPosition(0, 2))),
    ).toEqual([]);
  });

  it('prefers the road with gates to an elevated road above it', () => {
    const network = buildGridNetwork({
      roads: [buildRoad('elevated'), mainRoad],
      gates: [0, 10, 100].map((km) => buildGate('main', km)),
    });
    expect(listRoadIds(locatePosition(network, atKm47))).toEqual(['main', 'elevated']);
  });

  it('offers a road within the error of an approximate fix, without certainty', () => {
    const located = locateOnRoads([mainRoad], { ...toGridPosition(47, 1.5), accuracyM: 2000 });
    expect(located).toMatchObject({ candidates: [{ road: mainRoad }], isCertain: false });
  });

  it('prefers the road that runs along the course at a flyover', () => {
    const crossing = buildRoad('crossing', {}, toGridLine([47, -10], [47, 10]));
    expect(
      listRoadIds(locateOnRoads([crossing, mainRoad], { ...atKm47, headingDeg: 90, speedMps: 25 }))[0],
    ).toBe('main');
  });
});

describe('direction', () => {
  it.each([
    ['A along rising km', { headingDeg: 80, speedMps: 25 }, 'A'],
    ['B along falling km', { headingDeg: 275, speedMps: 25 }, 'B'],
    ['unknown at walking speed', { headingDeg: 90, speedMps: 1.5 }, null],
    ['unknown without a speed', { headingDeg: 90, speedMps: null }, null],
    ['unknown without a course', { headingDeg: null, speedMps: 25 }, null],
    ['unknown when the course crosses the road', { headingDeg: 10, speedMps: 25 }, null],
  ])('is %s', (_title, motion, expected) => {
    expect(locateOnRoads([mainRoad], { ...atKm47, ...motion }).candidates[0].direction).toBe(expected);
  });

  it.each([
    ['0 as due north', 0, 'A'],
    ['-1 as unknown', -1, null],
  ])('reads a course of %s', (_title, headingDeg, expected) => {
    const northbound = buildRoad('main', {}, toGridLine([47, -10], [47, 10]));
    expect(locateOnRoads([northbound], { ...atKm47, headingDeg, speedMps: 25 }).candidates[0].direction).toBe(
      expected,
    );
  });
});
