/** Three days of sample forecasts for every open road. */
import { DAY_MS, HOUR_MS, UTC_OFFSET_HOURS } from '@lajur/core/formats';
import { toChainageKm, toKmMarker } from '@lajur/core/network';
import type { Forecast, Road, WeatherCondition } from '@lajur/core/schemas';
import { FORECAST_STEP_MS } from '@lajur/core/weather';

/** Shown as the source, and tells a sample from a forecast that staff published. */
export const SAMPLE_SOURCE = 'Data contoh (bukan prakiraan asli)';

const STEP_COUNT = (3 * DAY_MS) / FORECAST_STEP_MS;
const MAX_SEGMENT_KM = 35;
const WARMEST_HOUR = 14;

/** Any eight consecutive steps hold every condition. */
const WEATHER_CYCLE: { condition: WeatherCondition; rainProb: number | null; meanTempC: number }[] = [
  { condition: 'clear', rainProb: 0, meanTempC: 29 },
  { condition: 'cloudy', rainProb: 20, meanTempC: 28 },
  { condition: 'rain', rainProb: 60, meanTempC: 27 },
  { condition: 'storm', rainProb: 95, meanTempC: 26 },
  { condition: 'heavy_rain', rainProb: 90, meanTempC: 25 },
  { condition: 'cloudy', rainProb: 30, meanTempC: 27 },
  { condition: 'fog', rainProb: null, meanTempC: 25 },
  { condition: 'clear', rainProb: 10, meanTempC: 28 },
];

function divideRoad(road: Road): { segment: string; kmMarker: number }[] {
  const lengthKm = road.kmEnd === undefined ? road.lengthKm : toChainageKm(road, road.kmEnd);
  const segmentCount = Math.max(Math.ceil(lengthKm / MAX_SEGMENT_KM), 1);
  const getMarker = (index: number): number =>
    Math.round(toKmMarker(road, (index * lengthKm) / segmentCount));
  return Array.from({ length: segmentCount }, (_, index) => ({
    segment: `KM ${getMarker(index)}–${getMarker(index + 1)}`,
    kmMarker: getMarker(index + 0.5),
  }));
}

/** Depends only on its arguments, so a later run repeats the steps that an earlier one published. */
function getWeather(
  road: Road,
  kmMarker: number,
  timeMs: number,
): Pick<Forecast, 'condition' | 'rainProb' | 'tempC'> {
  const index = (timeMs / FORECAST_STEP_MS + Math.round(kmMarker / 20)) % WEATHER_CYCLE.length;
  const weather = WEATHER_CYCLE[index];
  if (!weather) throw new RangeError(`timeMs must be a multiple of ${FORECAST_STEP_MS}, got ${timeMs}`);
  const localHour = timeMs / HOUR_MS + UTC_OFFSET_HOURS[road.timeZone ?? 'WIB'];
  const dailySwingC = 3 * Math.cos(((localHour - WARMEST_HOUR) / 24) * 2 * Math.PI);
  return {
    condition: weather.condition,
    rainProb: weather.rainProb,
    tempC: Math.round(weather.meanTempC + dailySwingC),
  };
}

export function createSampleForecasts(roads: readonly Road[], nowMs: number): Forecast[] {
  const firstStepMs = nowMs - (nowMs % FORECAST_STEP_MS);
  const stepTimesMs = Array.from(
    { length: STEP_COUNT },
    (_, index) => firstStepMs + index * FORECAST_STEP_MS,
  );
  return roads.flatMap((road) =>
    divideRoad(road).flatMap(({ segment, kmMarker }) =>
      stepTimesMs.map((timeMs) => ({
        roadId: road.id,
        segment,
        kmMarker,
        time: new Date(timeMs).toISOString(),
        source: SAMPLE_SOURCE,
        ...getWeather(road, kmMarker, timeMs),
      })),
    ),
  );
}
