import { describe, expect, it } from 'vitest';
import { buildGate, buildGridNetwork, buildRestArea, buildRoad } from '../../../dev/testing/straightRoads';
import { createRelationLookup } from './restAreaRelations';

// "next" continues the km of "main", and "reversed" counts its km towards its junction with "next".
const roads = ['main', 'next', 'reversed', 'unlinked'].map((id) => buildRoad(id));
const network = buildGridNetwork({
  roads: [...roads, buildRoad('unbuilt', { status: 'construction' })],
  gates: [
    buildGate('main', 72, { links: ['next-gate-72', 'unbuilt-gate-0'] }),
    buildGate('next', 72),
    buildGate('next', 100),
    buildGate('reversed', 30, { links: ['next-gate-100'] }),
    buildGate('unbuilt', 0),
  ],
});

function getRelation([driverRoadId, kmMarker, direction], [roadId, restAreaKm, side]) {
  const lookUpRelation = createRelationLookup(network, {
    road: network.roadsById.get(driverRoadId),
    kmMarker,
    direction,
  });
  return lookUpRelation(buildRestArea(roadId, restAreaKm, { direction: side }));
}

describe.each([
  {
    title: 'in direction A',
    driver: ['main', 47, 'A'],
    cases: [
      [['main', 57, 'A'], 'ahead'],
      [['main', 57, 'both'], 'ahead'],
      [['main', 46.9, 'A'], 'ahead'],
      [['main', 39, 'A'], 'passed'],
      [['main', 52, 'B'], 'otherSide'],
    ],
  },
  {
    title: 'in direction B',
    driver: ['main', 47, 'B'],
    cases: [
      [['main', 42, 'B'], 'ahead'],
      [['main', 52, 'B'], 'passed'],
      [['main', 39, 'A'], 'otherSide'],
    ],
  },
  {
    title: 'with links ahead',
    driver: ['main', 47, 'A'],
    cases: [
      [['next', 86, 'A'], 'ahead'],
      [['next', 86, 'B'], 'otherSide'],
      [['reversed', 20, 'B'], 'ahead'],
      [['reversed', 20, 'A'], 'otherSide'],
      [['unlinked', 50, 'B'], null],
      [['unbuilt', 5, 'A'], null],
    ],
  },
  {
    title: 'with a link behind',
    driver: ['next', 80, 'A'],
    cases: [
      [['main', 57, 'A'], 'passed'],
      [['main', 62, 'B'], 'otherSide'],
    ],
  },
  { title: 'at km 0', driver: ['main', 0, 'A'], cases: [[['next', 86, 'A'], 'ahead']] },
  { title: 'with no known direction', driver: ['main', 47, null], cases: [[['main', 52, 'B'], null]] },
  {
    title: 'with a picked direction and no position',
    driver: ['main', null, 'A'],
    cases: [
      [['main', 39, 'A'], 'ahead'],
      [['main', 52, 'B'], 'otherSide'],
    ],
  },
])('a driver $title', ({ driver, cases }) => {
  it.each(cases)('has the rest area %j as %s', (restArea, expected) => {
    expect(getRelation(driver, restArea)).toBe(expected);
  });
});
