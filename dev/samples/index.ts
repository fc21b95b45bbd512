/** Sample live items, news and forecasts, timed from `nowMs`. */
import type { Content, ReferenceData } from '@lajur/core/schemas';
import { createSampleForecasts } from './forecasts';
import { createSampleLiveItems } from './liveItems';
import { createSampleNews } from './news';

type Samples = Omit<Content, keyof ReferenceData>;

export function createSamples({ roads }: Pick<ReferenceData, 'roads'>, nowMs: number): Samples {
  const openRoads = roads.filter((road) => road.status !== 'construction');
  return {
    liveItems: createSampleLiveItems(openRoads, nowMs),
    news: createSampleNews(nowMs),
    forecasts: createSampleForecasts(openRoads, nowMs),
  };
}
