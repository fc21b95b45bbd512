import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildGridNetwork,
  buildRestArea,
  buildRoad,
  toGridPosition,
} from '../../../dev/testing/straightRoads';
import {
  filterRestAreas,
  getFacilityAvailability,
  listNearbyRestAreas,
  listRoadRestAreas,
} from './restAreaLists';

const road = buildRoad('main');
const network = buildGridNetwork({
  roads: [road],
  restAreas: [
    buildRestArea('main', 57, { facilities: ['fuel', 'mosque'] }),
    buildRestArea('main', 39, { facilities: ['fuel'] }),
    buildRestArea('main', 52, { direction: 'B' }),
    buildRestArea('main', 72, { direction: 'both', facilitiesComplete: false }),
    buildRestArea('main', 148),
  ],
});
const eastboundRows = listNearbyRestAreas(network, toGridPosition(47), {
  road,
  kmMarker: 47,
  direction: 'A',
});

function listMarkers(rows) {
  return rows.map(({ restArea }) => restArea.kmMarker);
}

describe('listNearbyRestAreas', () => {
  it('lists those within 100 km in straight-line order, whatever their side', () => {
    expect(listMarkers(eastboundRows)).toEqual([52, 39, 57, 72]);
  });

  it('gives the great-circle distance', () => {
    expect(eastboundRows[2].distanceKm).toBeCloseTo(10);
  });

  it('is sorted and within 100 km from any position', () => {
    fc.assert(
      fc.property(fc.integer({ min: -150, max: 300 }), fc.nat(120), (eastKm, northKm) => {
        const distancesKm = listNearbyRestAreas(network, toGridPosition(eastKm, northKm), null).map(
          (row) => row.distanceKm,
        );
        expect(distancesKm).toEqual(
          distancesKm.filter((km) => km <= 100).sort((left, right) => left - right),
        );
      }),
    );
  });
});

describe('listRoadRestAreas', () => {
  it('follows rising km', () => {
    expect(listMarkers(listRoadRestAreas(network, { road, kmMarker: null, direction: null }))).toEqual([
      39, 52, 57, 72, 148,
    ]);
  });

  it('follows falling km in direction B', () => {
    expect(listMarkers(listRoadRestAreas(network, { road, kmMarker: null, direction: 'B' }))).toEqual([
      148, 72, 57, 52, 39,
    ]);
  });
});

describe('filterRestAreas', () => {
  it('applies "ahead on my side" on top of the straight-line order', () => {
    expect(listMarkers(filterRestAreas(eastboundRows, { facilities: [], isAheadOnly: true }))).toEqual([
      57, 72,
    ]);
  });

  it('removes only those known to lack a chosen facility', () => {
    const filter = { facilities: ['fuel', 'mosque'], isAheadOnly: false };
    expect(listMarkers(filterRestAreas(eastboundRows, filter))).toEqual([57, 72]);
  });
});

describe('getFacilityAvailability', () => {
  it.each([
    ['present', { facilities: ['atm'] }],
    ['absent', {}],
    ['unknown', { facilitiesComplete: false }],
  ])('is %s for %j', (expected, fields) => {
    expect(getFacilityAvailability(buildRestArea('main', 1, fields), 'atm')).toBe(expected);
  });
});
