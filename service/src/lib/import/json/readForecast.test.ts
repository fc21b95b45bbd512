import { describe, expect, it } from 'vitest';
import { planFiles, toImportFile } from '../../../../../dev/testing/importFixtures';

const STEP = {
  datetime: '2026-06-01T01:00:00Z',
  local_datetime: '2026-06-01 08:00:00',
  t: 27,
  tp: 7.5,
  weather_desc: 'Cerah',
};
const OPTIONS = { road: 'Pesisir', segment: 'Cikande' };

function planLocations(data, options = OPTIONS, content = {}) {
  return planFiles([toImportFile('bmkg.json', JSON.stringify({ data }))], options, content);
}

function planStep(fields, options, content) {
  return planLocations([{ cuaca: [[{ ...STEP, ...fields }]] }], options, content);
}

describe('a BMKG forecast', () => {
  it('gives a credited forecast with no rain probability', async () => {
    expect((await planStep({})).changes[0].after).toEqual({
      roadId: 'coast',
      segment: 'Cikande',
      time: '2026-06-01T01:00:00.000Z',
      condition: 'clear',
      tempC: 27,
      rainProb: null,
      source: 'BMKG',
    });
  });

  it.each([
    ['Hujan Petir', 'storm'],
    ['Hujan Lebat', 'heavy_rain'],
    ['Hujan Ringan', 'rain'],
    ['Kabut', 'fog'],
    ['Asap', 'fog'],
    ['Udara Kabur', 'fog'],
    ['Cerah Berawan', 'cloudy'],
  ])('reads "%s" as %s', async (description, condition) => {
    expect((await planStep({ weather_desc: description })).changes[0].after.condition).toBe(condition);
  });

  it('omits a step with an unknown description', async () => {
    expect(await planStep({ weather_desc: 'Angin Kencang' })).toMatchObject({
      changes: [],
      warnings: [{ code: 'unknown_weather' }],
    });
  });

  it("keeps a known segment's spelling and km", async () => {
    const [{ after }] = (await planStep({})).changes;
    const plan = await planStep(
      { t: 30 },
      { ...OPTIONS, segment: 'CIKANDE' },
      { forecasts: [{ ...after, kmMarker: 40 }] },
    );
    expect(plan.changes).toMatchObject([{ after: { segment: 'Cikande', kmMarker: 40, tempC: 30 } }]);
  });

  it('refuses a time without a zone', async () => {
    expect((await planStep({ datetime: '2026-06-01T01:00:00' })).errors).toMatchObject([
      { code: 'invalid_property', itemNumber: 1, values: { property: 'datetime' } },
    ]);
  });

  it('requires a road and a segment', async () => {
    expect((await planStep({}, {})).errors).toMatchObject([
      { code: 'road_required' },
      { code: 'segment_required' },
    ]);
  });

  it.each([0, 2])('refuses a file of %i locations', async (locationCount) => {
    const plan = await planLocations(Array(locationCount).fill({ cuaca: [[STEP]] }));
    expect(plan.errors).toMatchObject([{ code: 'forecast_location_count', values: { locationCount } }]);
  });
});
