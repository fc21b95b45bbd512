import { describe, expect, it } from 'vitest';
import { defineNetwork, quoteTrip, TEST_NOW_MS } from '../../../dev/testing/fareNetworks';
import { buildLiveItem } from '../../../dev/testing/minimalContent';
import { buildRestArea, toGridPosition } from '../../../dev/testing/straightRoads';
import { buildTripSheet, filterSections } from './tripSheet';

/** From `entry` to `exit`, the route drives `north` from KM 10 to 100, then `south` from KM 260 down to 220. */
const network = defineNetwork(
  [
    {
      id: 'north',
      gates: [
        ['entry', 10],
        ['north-end', 100, { links: ['south-end'] }],
      ],
      tariffs: [
        ['entry', 'north-end', 10_000],
        ['north-end', 'entry', { I: 12_000 }],
      ],
    },
    {
      id: 'south',
      kmStart: 200,
      gates: [
        ['exit', 220],
        ['south-end', 260],
      ],
      tariffs: [
        ['south-end', 'exit', 5000],
        ['exit', 'south-end', 5000],
      ],
    },
  ],
  [
    buildRestArea('north', 5),
    buildRestArea('north', 30, { facilities: ['fuel'] }),
    buildRestArea('north', 60, { direction: 'B', facilities: ['fuel'] }),
    buildRestArea('north', 80, { direction: 'both', type: 'C', facilities: ['ev_charging'] }),
    buildRestArea('south', 210, { direction: 'B' }),
    buildRestArea('south', 230, { direction: 'B', facilities: ['ev_charging'] }),
    buildRestArea('south', 240),
    buildRestArea('south', 250, { direction: 'B', facilities: ['fuel'] }),
  ],
);

function buildSheet(entryGateId = 'entry', exitGateId = 'exit', liveItems = []) {
  return buildTripSheet(network, quoteTrip(network, entryGateId, exitGateId), liveItems, TEST_NOW_MS);
}

function listStops(sheet) {
  return sheet.sections.flatMap(({ stops }) => stops.map((stop) => [stop[stop.kind].id, stop.distanceKm]));
}

function findLiveDistanceKm(fields) {
  const sheet = buildSheet('entry', 'exit', [buildLiveItem({ id: 'incident', ...fields })]);
  return new Map(listStops(sheet)).get('incident');
}

describe('rest areas', () => {
  it("are those on the driver's side between the gates, with their distance from the entry", () => {
    expect(listStops(buildSheet())).toEqual([
      ['north-30A', 20],
      ['north-80both', 70],
      ['south-250B', 100],
      ['south-230B', 120],
    ]);
  });

  it('are those of the other side on the way back', () => {
    expect(listStops(buildSheet('exit', 'entry'))).toEqual([
      ['south-240A', 20],
      ['north-80both', 60],
      ['north-60B', 80],
    ]);
  });
});

describe('a live item', () => {
  it.each([
    ['at a point', { kmFrom: 40, kmTo: 40, direction: 'A' }, 30],
    ['that only overlaps the start', { kmFrom: 2, kmTo: 12 }, 0],
    ['whose range runs downwards', { kmFrom: 50, kmTo: 40 }, 30],
    ['on a road driven in direction B', { roadId: 'south', kmFrom: 215, kmTo: 225, direction: 'B' }, 125],
  ])('%s is listed where the driver meets it', (_, fields, expectedKm) => {
    expect(findLiveDistanceKm(fields)).toBe(expectedKm);
  });

  it.each([
    ['before the entry', { kmFrom: 2, kmTo: 9 }],
    ['beyond the exit', { roadId: 'south', kmFrom: 205, kmTo: 219 }],
    ['on the other carriageway', { kmFrom: 40, kmTo: 50, direction: 'B' }],
    ['on another road', { roadId: 'east', kmFrom: 40, kmTo: 50 }],
  ])('%s is omitted', (_, fields) => {
    expect(findLiveDistanceKm(fields)).toBeUndefined();
  });
});

describe('a link of 6 km', () => {
  function listIncidentIds(kmEnd) {
    const linkedNetwork = defineNetwork([
      {
        id: 'north',
        kmStart: 0,
        kmEnd,
        gates: [
          ['entry', 0],
          ['last-gate', 50, { ...toGridPosition(50), links: ['start'] }],
        ],
      },
      {
        id: 'south',
        gates: [
          ['start', 0, toGridPosition(56)],
          ['exit', 10],
        ],
      },
    ]);
    const liveItems = [buildLiveItem({ id: 'incident', kmFrom: 53, kmTo: 53 })];
    const sheet = buildTripSheet(
      linkedNetwork,
      quoteTrip(linkedNetwork, 'entry', 'exit'),
      liveItems,
      TEST_NOW_MS,
    );
    return listStops(sheet).map(([id]) => id);
  }

  it("includes an incident between the last gate and the road's end", () => {
    expect(listIncidentIds(57)).toEqual(['incident']);
  });

  it('omits an incident beyond the gate when the road continues past the link', () => {
    expect(listIncidentIds(100)).toEqual([]);
  });
});

describe('the balance', () => {
  it('prices each direction separately', () => {
    expect(buildSheet().balance).toMatchObject({
      outbound: { I: 15_000 },
      inbound: { I: 17_000 },
      roundTrip: { I: 32_000 },
    });
  });

  it('has no round trip for a class without a fare back', () => {
    expect(buildSheet().balance).toMatchObject({ outbound: { II: 15_000 }, roundTrip: { II: null } });
  });
});

describe('the longest gap', () => {
  it('names the last stop before it, and ignores the other side', () => {
    expect(buildSheet().longestGaps.fuel).toMatchObject({
      lengthKm: 80,
      lastStop: { restArea: { id: 'north-30A' } },
    });
  });

  it('can start at the entry, and run past a holiday-only site', () => {
    expect(buildSheet().longestGaps.ev_charging).toMatchObject({ lengthKm: 120, lastStop: null });
  });

  it('is the whole route when no stop has the facility', () => {
    expect(buildSheet('exit', 'entry').longestGaps.ev_charging).toEqual({
      lengthKm: 130,
      lastStop: null,
      nextStop: null,
    });
  });
});

it('a facility filter keeps the matching rest areas and every live item', () => {
  const sheet = buildSheet('entry', 'exit', [buildLiveItem({ id: 'incident', kmFrom: 40, kmTo: 40 })]);
  const stops = listStops({ sections: filterSections(sheet.sections, ['fuel']) });
  expect(stops.map(([id]) => id)).toEqual(['north-30A', 'incident', 'south-250B']);
});
