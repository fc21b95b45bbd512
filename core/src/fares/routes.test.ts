import { describe, expect, it } from 'vitest';
import { defineNetwork, quoteTrip } from '../../../dev/testing/fareNetworks';
import { toGridPosition } from '../../../dev/testing/straightRoads';
import { findRoute, listRoutes, listViaRoads } from './routes';

const TRIP = { entryGateId: 'entry', exitGateId: 'exit' };

/** Two 20 km approach roads, joined by one parallel road per key of `lengthsKm`. */
function defineParallelRoads(lengthsKm, roadFields = {}, approachKm = 20) {
  return defineNetwork([
    {
      id: 'west',
      gates: [
        ['entry', 0],
        ['split', approachKm],
      ],
    },
    {
      id: 'east',
      gates: [
        ['merge', 0],
        ['exit', approachKm],
      ],
    },
    ...Object.entries(lengthsKm).map(([id, lengthKm]) => ({
      id,
      gates: [
        [`${id}-start`, 0, { links: ['split'] }],
        [`${id}-end`, lengthKm, { links: ['merge'] }],
      ],
      ...roadFields[id],
    })),
  ]);
}

function listMiddleRoadIds(network) {
  return listRoutes(network, TRIP).map((route) => route.roadIds[1]);
}

describe('findRoute', () => {
  it('chooses the shortest route even when it costs more', () => {
    const network = defineParallelRoads(
      { ring: 40, city: 30 },
      {
        ring: { tariffs: [['ring-start', 'ring-end', 1]] },
        city: { tariffs: [['city-start', 'city-end', 9000]] },
      },
    );
    expect(findRoute(network, TRIP)).toMatchObject({ roadIds: ['west', 'city', 'east'], distanceKm: 70 });
  });

  it('avoids a road under construction', () => {
    const network = defineParallelRoads({ ring: 40, city: 30 }, { city: { status: 'construction' } });
    expect(findRoute(network, TRIP).roadIds).toEqual(['west', 'ring', 'east']);
  });

  it('keeps two gates of one road on that road', () => {
    const network = defineParallelRoads({ ring: 40, city: 30 });
    expect(findRoute(network, { entryGateId: 'ring-start', exitGateId: 'ring-end' }).roadIds).toEqual([
      'ring',
    ]);
  });

  it('measures along a road whose markers change their count', () => {
    const kmBreaks = [{ lastKm: 10, nextKm: 700 }];
    const network = defineParallelRoads(
      { ring: 40, city: 720 },
      { city: { kmStart: 0, kmEnd: 720, kmBreaks } },
    );
    expect(findRoute(network, TRIP)).toMatchObject({ roadIds: ['west', 'city', 'east'], distanceKm: 70 });
  });

  it('does not join roads that only cross', () => {
    const network = defineNetwork([
      {
        id: 'west',
        gates: [
          ['entry', 0],
          ['split', 5, toGridPosition(5)],
        ],
      },
      {
        id: 'east',
        gates: [
          ['merge', 0, toGridPosition(5)],
          ['exit', 5],
        ],
      },
    ]);
    expect(findRoute(network, TRIP)).toBeNull();
  });

  it('counts the length of a link in the distance', () => {
    const network = defineNetwork([
      {
        id: 'west',
        gates: [
          ['entry', 0],
          ['split', 5, { ...toGridPosition(5), links: ['merge'] }],
        ],
      },
      {
        id: 'east',
        gates: [
          ['merge', 0, toGridPosition(8)],
          ['exit', 5],
        ],
      },
    ]);
    expect(findRoute(network, TRIP).legs[1].offsetKm).toBeCloseTo(8);
  });

  it('describes a leg in driving order, without the spur gates at its ends', () => {
    const gates = [
      ['exit', 72],
      ['spur', 72],
      ['b', 80],
      ['c', 90],
      ['entry', 100],
    ];
    const [leg] = findRoute(defineNetwork([{ id: 'road', kmStart: 70, gates }]), TRIP).legs;
    expect(leg).toMatchObject({
      direction: 'B',
      fromChainageKm: 30,
      toChainageKm: 2,
      passedGates: [{ id: 'c' }, { id: 'b' }],
    });
  });

  it('follows roadIds', () => {
    const roadIds = ['west', 'ring', 'east'];
    expect(findRoute(defineParallelRoads({ ring: 40, city: 30 }), { ...TRIP, roadIds }).roadIds).toEqual(
      roadIds,
    );
  });

  it('falls back to the shortest route when roadIds no longer is one', () => {
    const route = findRoute(defineParallelRoads({ city: 30 }), {
      ...TRIP,
      roadIds: ['west', 'ring', 'east'],
    });
    expect(route.roadIds).toEqual(['west', 'city', 'east']);
  });
});

describe('linked gates of one name', () => {
  const network = defineNetwork([
    {
      id: 'west',
      gates: [
        ['entry', 0],
        ['west-end', 20, { name: 'Palimanan', links: ['east-start'] }],
      ],
    },
    {
      id: 'east',
      gates: [
        ['east-start', 0, { name: 'Palimanan' }],
        ['exit', 20],
      ],
    },
  ]);

  it('are the same gate', () => {
    expect(quoteTrip(network, 'west-end', 'east-start').status).toBe('same_gate');
  });

  it.each(['west-end', 'east-start'])('give the same route from %s', (entryGateId) => {
    expect(findRoute(network, { entryGateId, exitGateId: 'exit' }).roadIds).toEqual(['east']);
  });
});

describe('listRoutes', () => {
  it('offers a route up to 30% longer, after the shortest', () => {
    expect(listMiddleRoadIds(defineParallelRoads({ outer: 52, ring: 50, city: 30 }))).toEqual([
      'city',
      'ring',
    ]);
  });

  it('offers at most three other routes', () => {
    const network = defineParallelRoads({ a: 30, b: 31, c: 32, d: 33, e: 34 });
    expect(listMiddleRoadIds(network)).toEqual(['a', 'b', 'c', 'd']);
  });

  it('omits a route that differs for only a few km', () => {
    expect(listMiddleRoadIds(defineParallelRoads({ city: 2, ring: 3 }))).toEqual(['city']);
  });

  it('omits a long loop that only a long trip keeps under 30%', () => {
    expect(listMiddleRoadIds(defineParallelRoads({ city: 30, ring: 45, loop: 90 }, {}, 400))).toEqual([
      'city',
      'ring',
    ]);
  });

  it('offers both ways round a loop that the entry and the exit are on', () => {
    const network = defineNetwork([
      {
        id: 'north',
        gates: [
          ['n1', 0, { links: ['s1'] }],
          ['entry', 19],
          ['n2', 30, { links: ['x1'] }],
        ],
      },
      {
        id: 'south',
        gates: [
          ['s1', 0],
          ['exit', 19],
          ['s2', 30, { links: ['x2'] }],
        ],
      },
      {
        id: 'cross',
        gates: [
          ['x1', 0],
          ['x2', 20],
        ],
      },
    ]);
    expect(listRoutes(network, TRIP).map((route) => route.distanceKm)).toEqual([38, 42]);
  });

  it('names each route by the road that the others do not use', () => {
    const routes = listRoutes(defineParallelRoads({ city: 15, ring: 18 }), TRIP);
    expect(routes.map((route) => listViaRoads(route, routes).map((road) => road.id))).toEqual([
      ['city'],
      ['ring'],
    ]);
  });
});
