import { expect, test } from 'vitest';
import { buildForecasts } from '../../../dev/testing/feedRecords';
import { MINIMAL_CONTENT } from '../../../dev/testing/minimalContent';
import type { Road } from '../schemas';
import { findNearestSegment, listSegments } from './segments';

/** The markers run from 750 to 770, and then from 30 to 50. */
const ROAD = {
  ...MINIMAL_CONTENT.roads[0],
  kmStart: 750,
  kmEnd: 50,
  kmBreaks: [{ lastKm: 770, nextKm: 30 }],
} as Road;

const SEGMENTS = listSegments(ROAD, [
  ...buildForecasts(0, 2, { segment: 'Unmarked B' }),
  ...buildForecasts(0, 2, { segment: 'End', kmMarker: 48 }),
  ...buildForecasts(0, 2, { segment: 'Unmarked A' }),
  ...buildForecasts(0, 2, { segment: 'Start', kmMarker: 765 }),
]);

test('orders segments along the road, and unmarked ones last by name', () => {
  expect(SEGMENTS.map(({ name }) => name)).toEqual(['Start', 'End', 'Unmarked A', 'Unmarked B']);
});

test('takes the marker from any step of the segment', () => {
  const forecasts = [...buildForecasts(0, 1), ...buildForecasts(1, 1, { kmMarker: 0 })];
  expect(listSegments(ROAD, forecasts)[0]?.kmMarker).toBe(0);
});

test('finds the segment nearest to a marker', () => {
  expect(findNearestSegment(ROAD, SEGMENTS, 45)?.name).toBe('End');
});

test('measures along the road where the markers change their count', () => {
  expect(findNearestSegment(ROAD, SEGMENTS, 31)?.name).toBe('Start');
});

test('falls back to the first segment without a marker to look for', () => {
  expect(findNearestSegment(ROAD, SEGMENTS, undefined)?.name).toBe('Start');
});

test('falls back to the first segment when none has a marker', () => {
  expect(findNearestSegment(ROAD, SEGMENTS.slice(2), 45)?.name).toBe('Unmarked A');
});
