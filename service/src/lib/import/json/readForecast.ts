/** Reads one response of BMKG's `prakiraan-cuaca` service as the forecast of a road's segment. */
import { dateTimeSchema } from '@lajur/core/schemas';
import type { WeatherCondition } from '@lajur/core/schemas';
import { z } from 'zod';
import { normalizeName } from '../names';
import type { JsonReadContext } from '../types';

/** `cuaca` holds one array of steps per day. */
export const bmkgDocumentSchema = z.object({
  data: z.array(z.object({ cuaca: z.array(z.array(z.unknown())) })),
});

/** Of BMKG's three times, only `datetime` carries a zone. */
const stepSchema = z.object({ datetime: dateTimeSchema, t: z.number(), weather_desc: z.string() });

/** The first matching word applies, so "Hujan Petir" is a storm. BMKG's numeric codes are not reliably documented. */
const CONDITIONS_BY_WORD: [word: string, condition: WeatherCondition][] = [
  ['petir', 'storm'],
  ['lebat', 'heavy_rain'],
  ['hujan', 'rain'],
  ['kabut', 'fog'],
  ['asap', 'fog'],
  ['kabur', 'fog'],
  ['berawan', 'cloudy'],
  ['cerah', 'clear'],
];

function findCondition(description: string): WeatherCondition | undefined {
  const text = description.toLowerCase();
  return CONDITIONS_BY_WORD.find(([word]) => text.includes(word))?.[1];
}

export function readForecast({ data }: z.infer<typeof bmkgDocumentSchema>, context: JsonReadContext): void {
  const stepsByLocation = data.map(({ cuaca }) => cuaca.flat()).filter((steps) => steps.length > 0);
  const roadName = context.options.road?.trim();
  const segmentName = context.options.segment?.trim();
  if (stepsByLocation.length !== 1) {
    context.addError('forecast_location_count', { locationCount: stepsByLocation.length });
    return;
  }
  if (!roadName) context.addError('road_required');
  if (!segmentName) context.addError('segment_required');
  const road = roadName && context.resolveRoad(roadName);
  if (!road || !segmentName) return;

  const knownSegment = context.content.forecasts.find(
    ({ roadId, segment }) => roadId === road.id && normalizeName(segment) === normalizeName(segmentName),
  );
  const segmentFields = {
    roadId: road.id,
    segment: knownSegment?.segment ?? segmentName,
    kmMarker: knownSegment?.kmMarker,
  };
  stepsByLocation.flat().forEach((value, index) => {
    const itemNumber = index + 1;
    const { data: step, error } = stepSchema.safeParse(value);
    if (!step) {
      context.addError(
        'invalid_property',
        { property: String(error.issues[0]?.path[0] ?? 'cuaca') },
        itemNumber,
      );
      return;
    }
    const condition = findCondition(step.weather_desc);
    if (!condition) {
      context.addWarning('unknown_weather', { description: step.weather_desc }, itemNumber);
      return;
    }
    // BMKG's `tp` is an amount of rain, not a probability.
    const weather = { time: step.datetime, condition, tempC: step.t, rainProb: null, source: 'BMKG' };
    context.stageRecord('forecasts', { ...segmentFields, ...weather }, itemNumber);
  });
}
