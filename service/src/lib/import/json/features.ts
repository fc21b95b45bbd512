/** Validates GeoJSON features and sorts them into lines and points. */
import type { LngLat } from '@lajur/core/geo';
import { latitudeSchema, longitudeSchema } from '@lajur/core/schemas';
import { z } from 'zod';
import type { JsonReadContext } from '../types';

export const featureCollectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({
      properties: z.record(z.string(), z.unknown()).nullish(),
      geometry: z.object({ type: z.string(), coordinates: z.unknown().optional() }).nullish(),
    }),
  ),
});

/** A GeoJSON position may carry an altitude, which is dropped. */
const positionSchema = z
  .tuple([longitudeSchema, latitudeSchema], z.unknown())
  .transform(([lng, lat]): LngLat => [lng, lat]);
const partsSchema = z.array(z.array(positionSchema));

interface Feature {
  /** 1-based index in the file. */
  itemNumber: number;
  properties: Record<string, unknown>;
}

export interface LineFeature extends Feature {
  parts: LngLat[][];
}

export interface PointFeature extends Feature {
  point: LngLat;
}

/** Returns the trimmed property, or an empty string when it is not text. */
export function getText({ properties }: Feature, property: string): string {
  const value = properties[property];
  return typeof value === 'string' ? value.trim() : '';
}

export function readFeatures(
  collection: z.infer<typeof featureCollectionSchema>,
  context: JsonReadContext,
): { lines: LineFeature[]; points: PointFeature[] } {
  const lines: LineFeature[] = [];
  const points: PointFeature[] = [];
  collection.features.forEach(({ properties, geometry }, index) => {
    const feature = { itemNumber: index + 1, properties: properties ?? {} };
    if (geometry?.type === 'Point') {
      const point = positionSchema.safeParse(geometry.coordinates).data;
      if (point) points.push({ ...feature, point });
      else context.addError('invalid_coordinates', {}, feature.itemNumber);
    } else if (geometry?.type === 'LineString' || geometry?.type === 'MultiLineString') {
      const { type, coordinates } = geometry;
      const parts = partsSchema.safeParse(type === 'LineString' ? [coordinates] : coordinates).data;
      if (parts) lines.push({ ...feature, parts });
      else context.addError('invalid_coordinates', {}, feature.itemNumber);
    } else {
      context.addWarning('ignored_feature', {}, feature.itemNumber);
    }
  });
  return { lines, points };
}
