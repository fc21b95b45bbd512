import { toLngLat } from '@lajur/core/geo';
import { describe, expect, it } from 'vitest';
import { planFiles, toImportFile } from '../../../../../dev/testing/importFixtures';
import { buildRestArea, toGridPosition } from '../../../../../dev/testing/straightRoads';

const FLAGS = { spbu: 1, mushola: 1, restoran: 0, toilet: 1, atm: 0, bengkel: 0 };

function planSite(properties, restAreas = [], position = toGridPosition(12, 0.1)) {
  const feature = {
    properties: { nama: 'TIP Tipe B KM 12+250\u00a0A', nm_ruas: 'Anyer - Dadap', ...FLAGS, ...properties },
    geometry: { type: 'Point', coordinates: toLngLat(position) },
  };
  const text = JSON.stringify({ type: 'FeatureCollection', features: [feature] });
  return planFiles([toImportFile('rest-areas.geojson', text)], {}, { restAreas });
}

describe("the ministry's rest areas", () => {
  it('adds a site with the km, side and type in its name', async () => {
    expect((await planSite({})).changes).toMatchObject([
      {
        before: null,
        after: {
          id: 'coast.12a',
          roadId: 'coast',
          name: 'Rest Area KM 12 A',
          kmMarker: 12.25,
          direction: 'A',
          type: 'B',
          facilities: ['fuel', 'mosque', 'toilets'],
        },
      },
    ]);
  });

  it('updates the site of the same side and km, and keeps its id and name', async () => {
    const plan = await planSite({}, [buildRestArea('coast', 12, { id: 'pinang', name: 'Pinang' })]);
    expect(plan.changes).toMatchObject([{ after: { id: 'pinang', name: 'Pinang', kmMarker: 12.25 } }]);
  });

  it('does not update the site across the road', async () => {
    const plan = await planSite({}, [buildRestArea('coast', 12, { direction: 'B' })]);
    expect(plan.changes).toMatchObject([{ before: null }]);
  });

  it('does not reuse the id of another site', async () => {
    const plan = await planSite({}, [buildRestArea('coast', 40, { id: 'coast.12a' })]);
    expect(plan.changes).toMatchObject([{ before: null, after: { id: 'coast.12a-2' } }]);
  });

  it('keeps a charger, which the file does not record', async () => {
    const plan = await planSite({}, [buildRestArea('coast', 12, { facilities: ['ev_charging', 'atm'] })]);
    expect(plan.changes[0].after.facilities).toEqual(['fuel', 'ev_charging', 'mosque', 'toilets']);
  });

  it('marks the facilities as incomplete when a flag is missing', async () => {
    expect((await planSite({ atm: null })).changes[0].after.facilitiesComplete).toBe(false);
  });

  it('marks the facilities as incomplete for a site listed without toilets', async () => {
    expect((await planSite({ toilet: 0 })).changes[0].after.facilitiesComplete).toBe(false);
  });

  it('keeps the stored side of a site at the same position, with a warning', async () => {
    const plan = await planSite({}, [buildRestArea('coast', 12, { direction: 'B' })], toGridPosition(12));
    expect(plan).toMatchObject({
      changes: [{ after: { id: 'coast-12B', direction: 'B' } }],
      warnings: [{ code: 'rest_area_side_kept' }],
    });
  });

  it('changes nothing the second time', async () => {
    const [{ after }] = (await planSite({})).changes;
    expect(await planSite({}, [after])).toMatchObject({ changes: [], unchangedCount: 1 });
  });

  it.each([
    [{ nm_ruas: ' ' }, 'feature_without_road'],
    [{ nama: 'Rest area heritage' }, 'rest_area_without_km'],
  ])('omits a feature with %j', async (properties, code) => {
    expect(await planSite(properties)).toMatchObject({
      changes: [],
      errors: [],
      warnings: [{ code, itemNumber: 1 }],
    });
  });

  it('never guesses an unknown road', async () => {
    expect(await planSite({ nm_ruas: 'Anyar - Dadap' })).toMatchObject({
      changes: [],
      unknownNames: [{ name: 'Anyar - Dadap' }],
    });
  });
});
