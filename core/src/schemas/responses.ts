/** Parses read responses on the phone, tolerating fields and enum values from a newer service. */
import { z } from 'zod';
import { RECORD_SCHEMAS } from './content';
import type { Content, ContentKind } from './content';
import {
  forecastSchema,
  liveItemSchema,
  liveKindSchema,
  newsItemSchema,
  severitySchema,
  weatherConditionSchema,
} from './feeds';
import { directionSchema } from './fields';
import {
  FACILITIES,
  gatePlacementSchema,
  gateSchema,
  gateSystemSchema,
  relatedAppSchema,
  restAreaSchema,
  restAreaTypeSchema,
  roadSchema,
  roadStatusSchema,
  tariffSchema,
  timeZoneSchema,
  VEHICLE_CLASSES,
} from './reference';
import type { Tariff } from './reference';

function hasKnownClass(tariff: Omit<Tariff, 'class'> & { class: string }): tariff is Tariff {
  return VEHICLE_CLASSES.some((vehicleClass) => vehicleClass === tariff.class);
}

// URLs are plain strings here: they are checked when opened, so one bad URL does not reject a whole set.
const RESPONSE_SCHEMAS: { [Kind in ContentKind]: z.ZodType<Content[Kind]> } = {
  operators: z.array(RECORD_SCHEMAS.operators),
  roads: z.array(
    roadSchema.extend({
      status: roadStatusSchema.catch('partial'),
      timeZone: timeZoneSchema.catch('WIB').optional(),
    }),
  ),
  gates: z.array(
    gateSchema.extend({
      // A closed gate is priced only by a published pair, so an unknown system never yields a guessed fare.
      system: gateSystemSchema.catch('closed'),
      placement: gatePlacementSchema.catch('ramp').optional(),
    }),
  ),
  tariffs: z
    .array(tariffSchema.extend({ class: z.string() }))
    .transform((tariffs) => tariffs.filter(hasKnownClass)),
  restAreas: z.array(
    restAreaSchema.extend({
      direction: directionSchema.catch('both'),
      type: restAreaTypeSchema.catch('unknown'),
      facilities: z.array(z.string()).transform((names) => FACILITIES.filter((name) => names.includes(name))),
    }),
  ),
  callCentres: z.array(RECORD_SCHEMAS.callCentres),
  relatedApps: z.array(relatedAppSchema.extend({ storeUrlAndroid: z.string(), storeUrlIos: z.string() })),
  liveItems: z.array(
    liveItemSchema.extend({
      kind: z.enum([...liveKindSchema.options, 'other']).catch('other'),
      severity: severitySchema.catch('warning'),
      direction: directionSchema.catch('both').optional(),
    }),
  ),
  news: z.array(newsItemSchema.extend({ url: z.string(), imageUrl: z.string() })),
  forecasts: z.array(
    forecastSchema.extend({
      condition: z.enum([...weatherConditionSchema.options, 'unknown']).catch('unknown'),
    }),
  ),
};

/** Throws a `ZodError` if `body` is not an array of `kind` records. */
export function parseContentResponse<Kind extends ContentKind>(kind: Kind, body: unknown): Content[Kind] {
  return RESPONSE_SCHEMAS[kind].parse(body);
}
