/** The changes that bring a database's samples up to date. */
import type { Content, Forecast } from '@lajur/core/schemas';
import type { ContentChanges } from '../../service/src/lib/db/publishTypes';
import { getRecordKey } from '../../service/src/lib/db/records';
import { createSamples } from '.';
import { SAMPLE_SOURCE } from './forecasts';

const getForecastKey = (forecast: Forecast): string => getRecordKey('forecasts', forecast);
const isSample = (forecast: Forecast): boolean => forecast.source === SAMPLE_SOURCE;

/** Deletes the sample steps of earlier runs. A road that has a forecast from staff gets no sample steps. */
export function planSampleChanges(content: Content, nowMs: number): ContentChanges {
  const samples = createSamples(content, nowMs);
  const staffRoadIds = new Set(
    content.forecasts.filter((forecast) => !isSample(forecast)).map(({ roadId }) => roadId),
  );
  const forecasts = samples.forecasts.filter(({ roadId }) => !staffRoadIds.has(roadId));
  const currentKeys = new Set(forecasts.map(getForecastKey));
  const storedKeys = content.forecasts.filter(isSample).map(getForecastKey);
  return {
    liveItems: { upserts: samples.liveItems },
    news: { upserts: samples.news },
    forecasts: { upserts: forecasts, deletes: storedKeys.filter((key) => !currentKeys.has(key)) },
  };
}
