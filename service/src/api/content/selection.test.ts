import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildLiveItem, MINIMAL_CONTENT } from '../../../../dev/testing/minimalContent';
import { serializeRecords } from './preparedResponse';
import { selectForecasts, selectLiveItems, selectNews, selectTariffs } from './selection';

const NOW_MS = Date.parse('2026-06-15T12:00:00Z');
const [tariff] = MINIMAL_CONTENT.tariffs;

test.each([
  ['an old version that is still current', ['2019-01-01'], ['2019-01-01']],
  ['a future version beside the current one', ['2024-01-01', '2026-09-01'], ['2024-01-01', '2026-09-01']],
  ['a version that was superseded last week', ['2024-01-01', '2026-06-08'], ['2024-01-01', '2026-06-08']],
  ['no version that was superseded long ago', ['2020-01-01', '2022-01-01', '2024-01-01'], ['2024-01-01']],
])('tariffs include %s', (_name, storedDates, expectedDates) => {
  const selected = selectTariffs(
    storedDates.map((effectiveFrom) => ({ ...tariff, effectiveFrom })),
    NOW_MS,
  );
  expect(selected.map(({ effectiveFrom }) => effectiveFrom)).toEqual(expectedDates);
});

test("one class's new tariff does not supersede another class's", () => {
  const tariffs = [{ ...tariff, class: 'II', effectiveFrom: '2020-01-01' }, tariff];
  expect(selectTariffs(tariffs, NOW_MS)).toEqual(tariffs);
});

test('live items come newest first, without those that expired long ago', () => {
  const items = [
    buildLiveItem({ id: 'open-ended', postedAt: '2026-01-01T00:00:00Z' }),
    buildLiveItem({ id: 'expired', expiresAt: '2026-06-15T09:00:00Z' }),
    buildLiveItem({ id: 'recent', postedAt: '2026-06-15T11:00:00Z', expiresAt: '2026-06-15T13:00:00Z' }),
  ];
  expect(selectLiveItems(items, NOW_MS).map(({ id }) => id)).toEqual(['recent', 'open-ended']);
});

test('news is limited to the newest 100', () => {
  const items = Array.from({ length: 150 }, (_, index) => ({
    publishedAt: new Date(index * 1000).toISOString(),
  }));
  expect(selectNews(items)).toEqual(items.slice(50).reverse());
});

test('forecasts keep the step that covers now and drop those of yesterday', () => {
  const forecasts = ['2026-06-14T12:00:00Z', '2026-06-15T10:00:00Z'].map((time) => ({ time }));
  expect(selectForecasts(forecasts, NOW_MS)).toEqual([forecasts[1]]);
});

test('serializing in batches equals JSON.stringify for any record count', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(3001), async (length) => {
      const records = Array.from({ length }, (_, index) => ({ index }));
      expect(String(await serializeRecords(records))).toBe(JSON.stringify(records));
    }),
    { examples: [[0], [1000], [1001]] },
  ));
