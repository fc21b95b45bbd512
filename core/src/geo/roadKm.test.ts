import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildGate,
  buildGridNetwork,
  buildRoad,
  toGridKm,
  toGridPosition,
} from '../../../dev/testing/straightRoads';
import { toLngLat } from './positions';
import { getKmMarkerAlong, getKmPosition, sliceRoad } from './roadKm';

/** Builds a 100 km line with a gate for each `[kmMarker, eastKm, northKm]`. */
function buildAnchoredRoad(anchors, roadFields = {}) {
  const road = buildRoad('main', roadFields);
  const gates = anchors.map(([kmMarker, eastKm, northKm]) =>
    buildGate('main', kmMarker, toGridPosition(eastKm, northKm)),
  );
  return [buildGridNetwork({ roads: [road], gates }), road];
}

it('counts from a posted km and not from the start of the line', () => {
  expect(getKmMarkerAlong(...buildAnchoredRoad([[110, 35]], { kmStart: 72 }), 40)).toBe(115);
});

it('spreads the difference between two posted km over the line between them', () => {
  expect(
    getKmMarkerAlong(
      ...buildAnchoredRoad([
        [10, 10],
        [34, 30],
      ]),
      20,
    ),
  ).toBe(22);
});

it('counts from the ends of a road that has no posted km', () => {
  expect(getKmMarkerAlong(...buildAnchoredRoad([], { kmStart: 72, kmEnd: 188 }), 50)).toBe(130);
});

it('ignores a gate on a spur', () => {
  expect(
    getKmMarkerAlong(
      ...buildAnchoredRoad([
        [10, 10],
        [20, 24, 3],
      ]),
      24,
    ),
  ).toBe(24);
});

it('ignores a posted km that is out of order', () => {
  expect(
    getKmMarkerAlong(
      ...buildAnchoredRoad([
        [10, 10],
        [2, 20],
        [30, 30],
        [40, 40],
      ]),
      20,
    ),
  ).toBe(20);
});

it('follows markers that change their count midway', () => {
  const markers = { kmStart: 0, kmEnd: 830, kmBreaks: [{ lastKm: 15, nextKm: 745 }] };
  expect(getKmMarkerAlong(...buildAnchoredRoad([[10, 10]], markers), 20)).toBe(750);
});

it('stays within the km range when the line overshoots the road', () => {
  const roadArguments = buildAnchoredRoad([[1, 5]], { kmStart: 0, kmEnd: 90 });
  expect([0, 100].map((alongKm) => getKmMarkerAlong(...roadArguments, alongKm))).toEqual([0, 90]);
});

it('returns the position of km 0', () => {
  expect(toGridKm(toLngLat(getKmPosition(...buildAnchoredRoad([[5, 8]]), 0)))).toEqual([3, 0]);
});

it('has no position for a km on a road without a line', () => {
  const road = buildRoad('main', {}, []);
  expect(getKmPosition(buildGridNetwork({ roads: [road] }), road, 5)).toBeNull();
});

it('slices a range that runs downwards', () => {
  expect(sliceRoad(...buildAnchoredRoad([]), 70, 47).map(toGridKm)).toEqual([
    [70, 0],
    [47, 0],
  ]);
});

it('slices a range that is a point', () => {
  expect(sliceRoad(...buildAnchoredRoad([]), 57, 57).map(toGridKm)).toEqual([
    [57, 0],
    [57, 0],
  ]);
});

it('never counts backwards along the line, whatever km are posted', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(150), fc.nat(100))), fc.nat(99), (anchors, alongKm) => {
      const roadArguments = buildAnchoredRoad(anchors);
      expect(getKmMarkerAlong(...roadArguments, alongKm + 1)).toBeGreaterThanOrEqual(
        getKmMarkerAlong(...roadArguments, alongKm),
      );
    }),
  );
});
