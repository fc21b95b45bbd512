/** Recognises a parsed JSON file by its shape, and stages the records in it. */
import type { JsonReadContext } from '../types';
import { featureCollectionSchema, readFeatures } from './features';
import { bmkgDocumentSchema, readForecast } from './readForecast';
import { readLines } from './readLines';
import { readRestAreas } from './readRestAreas';

export function readJsonDocument(document: unknown, context: JsonReadContext): void {
  const collection = featureCollectionSchema.safeParse(document).data;
  const forecast = bmkgDocumentSchema.safeParse(document).data;
  if (collection) {
    const { lines, points } = readFeatures(collection, context);
    readLines(lines, context);
    readRestAreas(points, context);
  } else if (forecast) {
    readForecast(forecast, context);
  } else {
    context.addError('unknown_json');
  }
}
