import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildLiveItem, MINIMAL_CONTENT } from '../../../../dev/testing/minimalContent';
import { loadStarterContent } from '../../../../dev/testing/starterContent';
import { getRecordKey, getRecordVersion, normalizeRecord } from '../db/records';
import { EDITOR_FIELDS } from './fields';
import { getNewFormValues, getRoadTimeZone, toFormValues } from './formValues';
import { planSave } from './planSave';
import { EDITOR_KINDS } from './sections';

const NOW_MS = Date.parse('2027-03-01T03:00:00Z');
// The south road is in WITA, and its markers run from KM 0 to 60.
const REQUIRED_LIVE_VALUES = { roadId: ['south'], kind: ['closure'], kmFrom: ['KM 57+200'] };

function planNew(kind, typedValues, content = MINIMAL_CONTENT) {
  const formValues = { ...getNewFormValues(kind, content, undefined, NOW_MS), ...typedValues };
  return planSave({ kind, formValues }, content, NOW_MS);
}

/** Opens the form on `record`, types `typedValues` and submits it against `content`. */
function planEdit(kind, typedValues, { record = MINIMAL_CONTENT[kind][0], content = MINIMAL_CONTENT } = {}) {
  const formValues = {
    ...toFormValues(kind, record, getRoadTimeZone(content, record.roadId)),
    ...typedValues,
  };
  const original = { key: getRecordKey(kind, record), version: getRecordVersion(kind, record) };
  return planSave({ kind, formValues, original }, content, NOW_MS);
}

function getSavedRecord(plan) {
  expect(plan).toEqual({ status: 'ready', changes: expect.anything() });
  return Object.values(plan.changes)[0].upserts[0];
}

describe('an untouched form', async () => {
  const contents = [MINIMAL_CONTENT, await loadStarterContent()];

  test.each(EDITOR_KINDS)('saves every record of %s unchanged', (kind) => {
    for (const content of contents) {
      for (const record of content[kind]) {
        const saved = getSavedRecord(planEdit(kind, {}, { record, content }));
        expect(normalizeRecord(kind, saved)).toEqual(normalizeRecord(kind, record));
      }
    }
  });

  test('keeps an expiry that has passed, to the millisecond', () => {
    const record = buildLiveItem({ expiresAt: '2026-01-01T01:02:03.456Z' });
    const plan = planEdit('liveItems', {}, { record, content: { ...MINIMAL_CONTENT, liveItems: [record] } });
    expect(getSavedRecord(plan).expiresAt).toBe(record.expiresAt);
  });
});

describe('a new live item', () => {
  test('needs only a road, a kind and a km marker', () => {
    expect(getSavedRecord(planNew('liveItems', REQUIRED_LIVE_VALUES))).toMatchObject({
      kmFrom: 57.2,
      kmTo: 57.2,
      direction: 'both',
      severity: 'closure',
      text: 'Jalan ditutup. Ikuti arahan petugas.',
      postedAt: '2027-03-01T03:00:00.000Z',
      expiresAt: '2027-03-01T05:00:00.000Z',
    });
  });

  test('accepts km 0 as the end of a range that runs downwards', () => {
    expect(getSavedRecord(planNew('liveItems', { ...REQUIRED_LIVE_VALUES, kmTo: ['0'] })).kmTo).toBe(0);
  });

  test("reads a chosen expiry in the road's time zone", () => {
    const plan = planNew('liveItems', { ...REQUIRED_LIVE_VALUES, expiresAt: ['custom', '2027-03-01T18:00'] });
    expect(getSavedRecord(plan).expiresAt).toBe('2027-03-01T10:00:00.000Z');
  });

  test('can have no expiry', () => {
    expect(
      getSavedRecord(planNew('liveItems', { ...REQUIRED_LIVE_VALUES, expiresAt: ['never'] })).expiresAt,
    ).toBeNull();
  });

  test('is refused far outside the road', () => {
    expect(planNew('liveItems', { ...REQUIRED_LIVE_VALUES, kmFrom: ['572'] }).errors).toEqual({
      kmFrom: { code: 'kmOffRoad' },
    });
  });

  test('is not posted twice when the form is submitted again', () => {
    const content = {
      ...MINIMAL_CONTENT,
      liveItems: [getSavedRecord(planNew('liveItems', REQUIRED_LIVE_VALUES))],
    };
    expect(planNew('liveItems', REQUIRED_LIVE_VALUES, content).errors).toEqual({
      kmFrom: { code: 'duplicate' },
    });
  });

  test('can repeat one that has ended', () => {
    const ended = {
      ...getSavedRecord(planNew('liveItems', REQUIRED_LIVE_VALUES)),
      expiresAt: '2027-03-01T02:00:00.000Z',
    };
    expect(
      planNew('liveItems', REQUIRED_LIVE_VALUES, { ...MINIMAL_CONTENT, liveItems: [ended] }).status,
    ).toBe('ready');
  });

  test('reports every missing field at once, and no optional one', () => {
    expect(Object.keys(planNew('liveItems', {}).errors)).toEqual(['roadId', 'kind', 'kmFrom']);
  });
});

describe('field errors', () => {
  test.each([
    ['operators', 'name', ['  '], { code: 'required' }],
    ['operators', 'name', ['BETA tol'], { code: 'duplicate' }],
    ['operators', 'callCentre', ['*123#'], { code: 'phone' }],
    ['roads', 'lengthKm', ['-1'], { code: 'tooSmall', limit: 0 }],
    ['roads', 'kmBreaks', ['10 to 50'], { code: 'kmBreaks' }],
    ['roads', 'surveyed', ['true'], { code: 'noSurveyedLine' }],
    ['gates', 'kmMarker', ['57 A'], { code: 'km' }],
    ['gates', 'lat', ['107'], { code: 'latitude' }],
    ['gates', 'lng', [''], { code: 'required' }],
    ['gates', 'links', ['north-b'], { code: 'sameRoadLink' }],
    ['gates', 'roadId', ['south'], { code: 'gateHasTariffs' }],
    ['restAreas', 'facilities', ['casino'], { code: 'invalid' }],
    ['liveItems', 'text', ['x'.repeat(501)], { code: 'tooLong', limit: 500 }],
    ['liveItems', 'expiresAt', ['custom', '2027-03-01T10:00'], { code: 'pastExpiry' }],
    ['liveItems', 'expiresAt', ['custom', ''], { code: 'dateTime' }],
    ['news', 'url', ['javascript:alert(1)'], { code: 'url' }],
    ['news', 'publishedAt', ['2027-02-30T10:00'], { code: 'dateTime' }],
    ['forecasts', 'rainProb', ['50,5'], { code: 'integer' }],
    ['forecasts', 'rainProb', ['101'], { code: 'tooLarge', limit: 100 }],
  ])('%s.%s, case %#', (kind, name, texts, expectedError) => {
    expect(planEdit(kind, { [name]: texts }).errors).toEqual({ [name]: expectedError });
  });

  test('any text in any field is either saved or refused at a field', () => {
    const fields = EDITOR_KINDS.flatMap((kind) => EDITOR_FIELDS[kind].map(({ name }) => ({ kind, name })));
    fc.assert(
      fc.property(
        fc.constantFrom(...fields),
        fc.array(fc.string(), { maxLength: 2 }),
        ({ kind, name }, texts) => {
          const plan = planEdit(kind, { [name]: texts });
          return plan.status === 'ready' || Object.keys(plan.errors).length > 0;
        },
      ),
      { numRuns: 1000 },
    );
  });
});

describe('keys', () => {
  test('a new record never takes the id of another', () => {
    expect(getSavedRecord(planNew('operators', { name: ['Alpha'] })).id).not.toBe('alpha');
  });

  test('a forecast that moves to another time replaces the old step', () => {
    const { changes } = planEdit('forecasts', { time: ['2099-01-01T10:00'] });
    expect(changes.forecasts).toMatchObject({
      upserts: [{ time: '2099-01-01T03:00:00.000Z' }],
      deletes: ['north|Utara|2099-01-01T00:00:00.000Z'],
    });
  });
});

describe('a save after another change', () => {
  const renamed = { ...MINIMAL_CONTENT.operators[0], name: 'Alpha Baru' };
  const content = { ...MINIMAL_CONTENT, operators: [renamed] };

  test('is refused, with the newer record', () => {
    expect(planEdit('operators', { callCentre: ['133'] }, { content })).toMatchObject({
      status: 'changed',
      storedRecord: renamed,
    });
  });

  test('is accepted when it repeats that very change', () => {
    expect(planEdit('operators', { name: ['Alpha Baru'] }, { content }).status).toBe('ready');
  });

  test('does not bring a removed record back', () => {
    expect(planEdit('operators', {}, { content: { ...content, operators: [] } })).toEqual({
      status: 'removed',
    });
  });
});
