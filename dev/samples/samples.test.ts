import { existsSync } from 'node:fs';
import { DAY_MS } from '@lajur/core/formats';
import { listFeedItems } from '@lajur/core/live';
import { liveKindSchema, weatherConditionSchema } from '@lajur/core/schemas';
import { getForecastWindow, listSegments } from '@lajur/core/weather';
import { expect, test } from 'vitest';
import { buildForecasts } from '../testing/feedRecords';
import { loadStarterContent } from '../testing/starterContent';
import { createSamples } from '.';
import { planSampleChanges } from './planSampleChanges';
import { toPreviewUrl } from './sampleUrls';

const NOW_MS = Date.parse('2031-05-04T10:20:00+07:00');
const starterContent = await loadStarterContent();
const samples = createSamples(starterContent, NOW_MS);

test('has an unexpired live item of every kind', () => {
  const kinds = listFeedItems(samples.liveItems, NOW_MS).map((item) => item.kind);
  expect(new Set(kinds)).toEqual(new Set(liveKindSchema.options));
});

test('shows every condition in the forecast window of every open road', () => {
  for (const road of starterContent.roads.filter(({ status }) => status !== 'construction')) {
    const forecasts = samples.forecasts.filter(({ roadId }) => roadId === road.id);
    const { steps } = getForecastWindow(listSegments(road, forecasts)[0]?.forecasts ?? [], NOW_MS);
    expect(new Set(steps.map((step) => step.condition)), road.id).toEqual(
      new Set(weatherConditionSchema.options),
    );
  }
});

test('labels every record as a sample', () => {
  const labels = [
    ...samples.liveItems.map((item) => item.text),
    ...samples.news.map((article) => article.title),
    ...samples.forecasts.map((forecast) => forecast.source ?? ''),
  ];
  expect(labels.filter((label) => !/contoh/i.test(label))).toEqual([]);
});

test('has a local file for every article and image', () => {
  const urls = samples.news.flatMap(({ url, imageUrl }) => [url, imageUrl]).filter(Boolean);
  const isServed = (url: string) =>
    existsSync(new URL(`../preview/public${toPreviewUrl(url)}`, import.meta.url));
  expect(urls.filter((url) => !isServed(url))).toEqual([]);
});

test('refers to no road that staff removed', () => {
  const roads = starterContent.roads.filter(({ id }) => id !== 'japek');
  const { liveItems, forecasts } = createSamples({ roads }, NOW_MS);
  expect([...liveItems, ...forecasts].filter(({ roadId }) => roadId === 'japek')).toEqual([]);
});

test('keeps its ids in a later run', () => {
  const listIds = ({ liveItems, news }: typeof samples) => [...liveItems, ...news].map(({ id }) => id);
  expect(listIds(createSamples(starterContent, NOW_MS + DAY_MS))).toEqual(listIds(samples));
});

test('deletes the first of three days of steps in a run one day later', () => {
  const changes = planSampleChanges({ ...starterContent, ...samples }, NOW_MS + DAY_MS);
  expect(changes.forecasts?.deletes).toHaveLength(samples.forecasts.length / 3);
});

test('does not change a forecast that staff published', () => {
  const forecasts = buildForecasts(NOW_MS, 8, { roadId: 'japek', source: 'BMKG' });
  const changes = planSampleChanges({ ...starterContent, forecasts }, NOW_MS);
  expect(changes.forecasts?.deletes).toEqual([]);
  expect(changes.forecasts?.upserts?.filter(({ roadId }) => roadId === 'japek')).toEqual([]);
});
