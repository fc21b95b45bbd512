import { getLineLengthKm } from '@lajur/core/geo';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { EMPTY_CONTENT, planFiles, toImportFile } from '../../../../../dev/testing/importFixtures';
import { buildGate, buildRoad, toGridKm, toGridLine } from '../../../../../dev/testing/straightRoads';
import { exportContent } from '../exportContent';

const ROAD = buildRoad(
  'plain',
  { name: 'Barat–Timur', aliases: ['Bartim'], lengthKm: 30, surveyed: false },
  [],
);
const GATES = [0, 10, 20, 30].map((kmMarker) => buildGate('plain', kmMarker));

/** Parses `east,north` pairs in km, such as `0,0 5,1`. */
function parsePoints(text) {
  return toGridLine(...text.split(' ').map((pair) => pair.split(',').map(Number)));
}

function buildFeature(parts, ruas = 'Barat - Timur') {
  return { properties: { ruas }, geometry: { type: 'MultiLineString', coordinates: parts.map(parsePoints) } };
}

function planFeatures(features, { road = ROAD, gates = GATES, options = {} } = {}) {
  const file = toImportFile('lines.geojson', JSON.stringify({ type: 'FeatureCollection', features }));
  return planFiles([file], options, { roads: [road], gates });
}

async function importParts(parts, context) {
  return (await planFeatures([buildFeature(parts)], context)).changes[0]?.after;
}

function formatLine(road) {
  return road.geometry.coordinates.map(toGridKm).join(' ');
}

describe("the ministry's lines", () => {
  it.each([
    ['reverses a line into ascending km order', ['30,0 15,1 0,0'], '0,0 15,1 30,0'],
    ['joins unordered parts', ['30,0 20,2 15,1', '0,0 5,2', '15,1 5,2'], '0,0 5,2 15,1 20,2 30,0'],
    [
      'omits a spur that is longer than the rest of the road',
      ['0,0 25,1 30,0', '25,1 27,15'],
      '0,0 25,1 30,0',
    ],
    ['leaves a part midway where the road does', ['0,0 10,1 20,1 20,12', '20,1 30,0'], '0,0 10,1 20,1 30,0'],
    ['keeps the gates beyond a partial survey', ['12,0 15,1 18,0'], '0,0 10,0 12,0 15,1 18,0 20,0 30,0'],
    ['keeps the gates between two sections', ['0,0 5,1', '25,1 30,0'], '0,0 5,1 10,0 20,0 25,1 30,0'],
    ['drops a bend of 10 m', ['0,0 15,0.01 30,0'], '0,0 30,0'],
    ['keeps a bend of 30 m', ['0,0 15,0.03 30,0'], '0,0 15,0.03 30,0'],
  ])('%s', async (_, parts, expectedLine) => {
    expect(formatLine(await importParts(parts))).toBe(expectedLine);
  });

  it('makes one surveyed line of two carriageways under two spellings', async () => {
    const plan = await planFeatures([
      buildFeature(['0,0.01 30,0.01']),
      buildFeature(['30,-0.01 0,-0.01'], 'BARTIM'),
    ]);
    expect(plan).toMatchObject({ errors: [], changes: [{ after: { surveyed: true } }] });
    expect(getLineLengthKm(plan.changes[0].after.geometry.coordinates)).toBeCloseTo(30, 1);
  });

  it('adds a section beyond the last gate', async () => {
    const road = await importParts(['30,0 22,1', '14,0 22,1'], { gates: GATES.slice(0, 2) });
    expect(formatLine(road)).toBe('0,0 10,0 14,0 22,1 30,0');
  });

  it("keeps an earlier survey where a later one doesn't cover the road", async () => {
    const road = await importParts(['10,0 15,2 20,0']);
    expect(formatLine(await importParts(['0,0 5,1 10,0', '20,0 25,1 30,0'], { road }))).toBe(
      '0,0 5,1 10,0 15,2 20,0 25,1 30,0',
    );
  });

  it('replaces an earlier survey where a later one differs', async () => {
    const road = await importParts(['0,0 15,2 30,0']);
    expect(formatLine(await importParts(['0,0 15,-1 30,0'], { road }))).toBe('0,0 15,-1 30,0');
  });

  it('changes nothing when any survey is imported twice', async () => {
    const pointsArbitrary = fc.uniqueArray(
      fc.tuple(fc.integer({ min: 0, max: 30 }), fc.integer({ min: -2, max: 2 })),
      { minLength: 2, selector: ([eastKm]) => eastKm },
    );
    const partArbitrary = pointsArbitrary.map((points) =>
      points.sort(([left], [right]) => left - right).join(' '),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(partArbitrary, { minLength: 1, maxLength: 4 }), async (parts) => {
        const road = await importParts(parts);
        expect(await importParts(parts, { road })).toBeUndefined();
      }),
    );
  });

  it('reports an unmatched name with suggestions and imports the rest', async () => {
    const plan = await planFeatures([
      buildFeature(['0,0 30,0']),
      buildFeature(['0,5 30,5'], 'Barat - Timor'),
    ]);
    expect(plan).toMatchObject({
      errors: [],
      unknownNames: [],
      changes: [{ after: { id: 'plain' } }],
      warnings: [
        {
          code: 'unmatched_line',
          itemNumber: 2,
          values: { name: 'Barat - Timor', suggestions: 'Barat–Timur' },
        },
      ],
    });
  });

  it('refuses a file with more than 1000 road names', async () => {
    const features = Array.from({ length: 1001 }, (_, index) => buildFeature(['0,0 30,0'], `Ruas ${index}`));
    expect((await planFeatures(features)).errors).toMatchObject([{ code: 'too_many_road_names' }]);
  });

  it('keeps a chosen name as an alias', async () => {
    const road = (
      await planFeatures([buildFeature(['0,0 30,0'], 'Lintas')], {
        options: { nameChoices: [{ name: 'Lintas', id: 'plain' }] },
      })
    ).changes[0].after;
    expect(road).toMatchObject({ aliases: ['Bartim', 'Lintas'], surveyed: true });
  });

  it('omits a line that lies far from the road of its name', async () => {
    expect(await planFeatures([buildFeature(['0,50 30,50'])])).toMatchObject({
      changes: [],
      warnings: [{ code: 'line_far_from_road', values: { distanceKm: 50 } }],
    });
  });

  it('omits a line whose direction no gates show', async () => {
    expect(await planFeatures([buildFeature(['0,0 30,0'])], { gates: [] })).toMatchObject({
      changes: [],
      warnings: [{ code: 'line_direction_unknown' }],
    });
  });

  it.each([
    ['more than 100 parts', Array(101).fill('0,0 30,0')],
    [
      'a zigzag that simplification cannot reduce',
      [Array.from({ length: 20_000 }, (_, index) => [index / 1000, (index % 2) / 10]).join(' ')],
    ],
  ])('refuses a road of %s', async (_, parts) => {
    expect((await planFeatures([buildFeature(parts)])).errors).toMatchObject([{ code: 'line_too_complex' }]);
  });
});

describe('exported lines', () => {
  it('are imported point for point', async () => {
    const coordinates = [
      [107, 0],
      [107.00001, 0.00001],
      [107.1, 0],
    ];
    const { name, text } = exportContent({
      ...EMPTY_CONTENT,
      roads: [buildRoad('plain', {}, coordinates)],
    }).at(-1);
    const plan = await planFiles([toImportFile(name, text)], {}, { roads: [ROAD], gates: GATES });
    expect(plan.changes).toMatchObject([{ after: { surveyed: true, geometry: { coordinates } } }]);
  });
});
