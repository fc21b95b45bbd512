import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildForecasts } from '../../../dev/testing/feedRecords';
import { HOUR_MS } from '../formats';
import type { Forecast } from '../schemas';
import { getForecastWindow } from './forecastWindow';

const buildForecastsAtHours = (hours: number[]) => hours.flatMap((hour) => buildForecasts(hour * HOUR_MS, 1));
const listStepHours = (forecasts: Forecast[], nowHour: number) =>
  getForecastWindow(forecasts, nowHour * HOUR_MS).steps.map((step) => step.startMs / HOUR_MS);

const hourArbitrary = fc.integer({ min: 0, max: 72 });
const hoursArbitrary = fc.uniqueArray(hourArbitrary, { maxLength: 40, size: 'max' });

test('lists eight steps from the one that covers now', () => {
  expect(listStepHours(buildForecasts(0, 24), 4)).toEqual([3, 6, 9, 12, 15, 18, 21, 24]);
});

test('keeps a step current until the millisecond at which the next starts', () => {
  const forecasts = buildForecasts(0, 2);
  expect(getForecastWindow(forecasts, 3 * HOUR_MS - 1).current?.startMs).toBe(0);
  expect(getForecastWindow(forecasts, 3 * HOUR_MS).current?.startMs).toBe(3 * HOUR_MS);
});

test('starts at the nearest step when the first lies in the future', () => {
  expect(listStepHours(buildForecasts(2 * HOUR_MS, 24), 0)).toEqual([2, 5, 8, 11, 14, 17, 20, 23]);
});

test('prefers a distant future step to one that has just ended', () => {
  expect(listStepHours(buildForecastsAtHours([0, 12]), 3)).toEqual([12]);
});

test('covers 24 hours when the source publishes hourly', () => {
  expect(listStepHours(buildForecasts(0, 30, { stepHours: 1 }), 1.5)).toEqual([1, 4, 7, 10, 13, 16, 19, 22]);
});

test('skips no regular step after an extra one between two', () => {
  expect(listStepHours(buildForecastsAtHours([0, 1, 3, 6]), 2)).toEqual([1, 3, 6]);
});

test('omits a missing step without reaching past 24 hours', () => {
  expect(listStepHours(buildForecastsAtHours([0, 3, 21, 24]), 0)).toEqual([0, 3, 21]);
});

test('is not truncated with exactly eight steps left', () => {
  expect(getForecastWindow(buildForecasts(0, 8), 2 * HOUR_MS).isTruncated).toBe(false);
});

test('is truncated with seven steps left', () => {
  expect(getForecastWindow(buildForecasts(0, 8), 3 * HOUR_MS)).toMatchObject({
    isTruncated: true,
    endMs: 24 * HOUR_MS,
  });
});

test('has no current step once the last has ended', () => {
  expect(getForecastWindow(buildForecasts(0, 8), 24 * HOUR_MS)).toMatchObject({
    current: undefined,
    steps: [],
  });
});

test('never lists a step that has ended', () => {
  fc.assert(
    fc.property(hoursArbitrary, hourArbitrary, (hours, nowHour) => {
      const stepHours = listStepHours(buildForecastsAtHours(hours), nowHour);
      expect(stepHours.filter((hour) => hour + 3 <= nowHour)).toEqual([]);
    }),
  );
});

test('lists distinct steps in time order', () => {
  fc.assert(
    fc.property(hoursArbitrary, hourArbitrary, (hours, nowHour) => {
      const stepHours = listStepHours(buildForecastsAtHours(hours), nowHour);
      expect(stepHours).toEqual([...new Set(stepHours)].sort((left, right) => left - right));
    }),
  );
});

test('has a current step whenever any step has not ended', () => {
  fc.assert(
    fc.property(hoursArbitrary, hourArbitrary, (hours, nowHour) => {
      const { current } = getForecastWindow(buildForecastsAtHours(hours), nowHour * HOUR_MS);
      expect(current !== undefined).toBe(hours.some((hour) => hour + 3 > nowHour));
    }),
  );
});
