/** Records that change by the minute or hour: live items, news and forecasts. */
import { z } from 'zod';
import {
  dateTimeSchema,
  directionSchema,
  httpsUrlSchema,
  idSchema,
  kmMarkerSchema,
  nameSchema,
} from './fields';

export const liveKindSchema = z.enum([
  'congestion',
  'accident',
  'roadworks',
  'contraflow',
  'flooding',
  'closure',
]);
/** `other` represents a kind that only a newer service defines. */
export type LiveKind = z.infer<typeof liveKindSchema> | 'other';

export const severitySchema = z.enum(['info', 'warning', 'closure']);
export type Severity = z.infer<typeof severitySchema>;

export const liveItemSchema = z.object({
  id: idSchema,
  roadId: idSchema,
  kmFrom: kmMarkerSchema,
  kmTo: kmMarkerSchema,
  kind: liveKindSchema,
  text: z.string().trim().min(1).max(500),
  severity: severitySchema,
  postedAt: dateTimeSchema,
  expiresAt: dateTimeSchema.nullable(),
  /** Defaults to both. */
  direction: directionSchema.optional(),
});
export type LiveItem = Omit<z.infer<typeof liveItemSchema>, 'kind'> & { kind: LiveKind };

export const newsItemSchema = z.object({
  id: idSchema,
  title: nameSchema,
  summary: z.string().trim().max(1000),
  imageUrl: httpsUrlSchema.or(z.literal('')),
  url: httpsUrlSchema,
  publishedAt: dateTimeSchema,
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const weatherConditionSchema = z.enum(['clear', 'cloudy', 'rain', 'heavy_rain', 'storm', 'fog']);
/** `unknown` represents a condition that only a newer service defines. */
export type WeatherCondition = z.infer<typeof weatherConditionSchema> | 'unknown';

export const forecastSchema = z.object({
  roadId: idSchema,
  segment: nameSchema,
  time: dateTimeSchema,
  condition: weatherConditionSchema,
  tempC: z.number().min(-10).max(55),
  rainProb: z.int().min(0).max(100).nullable(),
  source: nameSchema.optional(),
  /** The segment's midpoint, which selects the segment for a position or a route. */
  kmMarker: kmMarkerSchema.optional(),
});
export type Forecast = Omit<z.infer<typeof forecastSchema>, 'condition'> & { condition: WeatherCondition };
