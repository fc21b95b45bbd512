/** Builders for the live items, forecasts and news of tests. The default road is in the starter content. */
import { HOUR_MS } from '@lajur/core/formats';
import type { Forecast, LiveItem, NewsItem } from '@lajur/core/schemas';
import { buildLiveItem } from './minimalContent';

/** The item's text is its `id`. */
export function buildTimedLiveItem(
  id: string,
  { postedMs = 0, expiryMs, ...overrides }: Partial<LiveItem> & { postedMs?: number; expiryMs?: number } = {},
): LiveItem {
  const postedAt = new Date(postedMs).toISOString();
  const expiresAt = expiryMs === undefined ? null : new Date(expiryMs).toISOString();
  return buildLiveItem({ id, text: id, roadId: 'japek', postedAt, expiresAt, ...overrides });
}

/** The temperature is 20 °C at `startMs` and rises by one degree a step, which identifies each step. */
export function buildForecasts(
  startMs: number,
  stepCount: number,
  { stepHours = 3, ...overrides }: Partial<Forecast> & { stepHours?: number } = {},
): Forecast[] {
  return Array.from({ length: stepCount }, (_, index) => ({
    roadId: 'japek',
    segment: 'Karawang',
    time: new Date(startMs + index * stepHours * HOUR_MS).toISOString(),
    condition: 'cloudy',
    tempC: 20 + index,
    rainProb: 30,
    ...overrides,
  }));
}

export function buildNewsItem(id: string, overrides: Partial<NewsItem> = {}): NewsItem {
  return {
    id,
    title: `Title of ${id}`,
    summary: `Summary of ${id}`,
    imageUrl: '',
    url: `https://www.news.example/${id}`,
    publishedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}
