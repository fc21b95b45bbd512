import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { planFiles, toImportFile } from '../../../../../dev/testing/importFixtures';

function planDocument(document) {
  return planFiles([toImportFile('file.json', JSON.stringify(document))]);
}

function planGeometry(geometry) {
  return planDocument({
    type: 'FeatureCollection',
    features: [{ properties: { road_id: 'coast' }, geometry }],
  });
}

describe('readJsonDocument', () => {
  it('refuses any JSON of another shape', async () => {
    await fc.assert(
      fc.asyncProperty(fc.jsonValue(), async (document) => {
        expect(await planDocument(document)).toMatchObject({
          changes: [],
          errors: [{ code: 'unknown_json' }],
        });
      }),
    );
  });

  it("refuses an empty line, which would erase the road's survey", async () => {
    expect((await planGeometry({ type: 'LineString', coordinates: [] })).errors).toMatchObject([
      { code: 'line_too_short' },
    ]);
  });

  it('drops altitudes', async () => {
    const plan = await planGeometry({
      type: 'LineString',
      coordinates: [
        [107, -6, 35],
        [108, -6, 40],
      ],
    });
    expect(plan.changes[0].after.geometry.coordinates.flat()).toEqual([107, -6, 108, -6]);
  });

  it.each([
    ['in metres', { type: 'LineString', coordinates: [[11_911_000, -669_000]] }],
    ['with latitude first', { type: 'Point', coordinates: [-6, 107] }],
    ['that are missing', { type: 'MultiLineString' }],
  ])('refuses coordinates %s', async (_, geometry) => {
    expect((await planGeometry(geometry)).errors).toMatchObject([
      { code: 'invalid_coordinates', itemNumber: 1 },
    ]);
  });

  it.each([null, { type: 'Polygon', coordinates: [] }])('warns of the geometry %j', async (geometry) => {
    expect(await planGeometry(geometry)).toMatchObject({
      errors: [],
      warnings: [{ code: 'ignored_feature' }],
    });
  });
});
