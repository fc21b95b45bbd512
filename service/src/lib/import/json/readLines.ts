/** Reads road lines: the ministry's centre lines, and the `lines.geojson` that `lajur export` writes. */
import { getLineLengthKm, simplifyLine, addStarterLines } from '@lajur/core/geo';
import type { LngLat } from '@lajur/core/geo';
import { groupBy } from '@lajur/core/network';
import type { Road } from '@lajur/core/schemas';
import { listMatches } from '../nameResolver';
import { findSimilar, normalizeName } from '../names';
import type { JsonReadContext } from '../types';
import { getText } from './features';
import type { LineFeature } from './features';
import { extendLine, listOffsetsKm, spliceSections } from './spliceSections';
import { traceSections } from './traceSections';

const TOLERANCE_KM = 0.02;
/** A section that stays this close to a surveyed line is already part of it. It allows for the other carriageway. */
const MAX_UNCHANGED_OFFSET_KM = 0.06;
/** A section that never comes this close to the road's known line belongs to another road. */
const MAX_ROAD_OFFSET_KM = 10;
const MIN_SUGGESTION_SIMILARITY = 0.5;
/** Per file. Each unmatched name is compared with every road while the publish lock is held. */
const MAX_ROAD_NAME_COUNT = 1000;
/** Per road. Tracing is quadratic in the parts, and comparing two lines is quadratic in their simplified points. */
const SURVEY_LIMITS = { maxPartCount: 100, maxPointCount: 100_000, maxSimplifiedCount: 5_000 };
/** Douglas-Peucker is quadratic on a zigzag, so it runs on batches of this many segments. */
const SIMPLIFICATION_BATCH_SIZE = 500;

function simplifyInBatches(points: LngLat[]): LngLat[] {
  const simplifiedPoints = points.slice(0, 1);
  for (let index = 0; index < points.length - 1; index += SIMPLIFICATION_BATCH_SIZE) {
    const batch = points.slice(index, index + SIMPLIFICATION_BATCH_SIZE + 1);
    simplifiedPoints.push(...simplifyLine(batch, TOLERANCE_KM).slice(1));
  }
  return simplifiedPoints;
}

/** Returns null when `parts` exceed `SURVEY_LIMITS`. */
function buildSections(parts: LngLat[][], referenceLine: LngLat[]): LngLat[][] | null {
  const { maxPartCount, maxPointCount, maxSimplifiedCount } = SURVEY_LIMITS;
  if (parts.length > maxPartCount || parts.flat().length > maxPointCount) return null;
  const sections = traceSections(parts, referenceLine).map(simplifyInBatches);
  return sections.flat().length > maxSimplifiedCount ? null : sections;
}

function stageLine(
  road: Road,
  coordinates: LngLat[],
  itemNumber: number | undefined,
  context: JsonReadContext,
): void {
  context.stageRecord(
    'roads',
    { ...road, geometry: { type: 'LineString', coordinates }, surveyed: true },
    itemNumber,
  );
}

/** An unmatched name is only a warning: the ministry's file covers the country, and a service may hold fewer roads. */
function matchRoad(name: string, itemNumber: number | undefined, context: JsonReadContext): Road | null {
  if (!name) {
    context.addWarning('feature_without_road', { property: 'ruas' }, itemNumber);
    return null;
  }
  const { roads } = context.content;
  const hasChoice = context.options.nameChoices?.some(
    (choice) => normalizeName(choice.name) === normalizeName(name),
  );
  if (hasChoice || listMatches(name, roads).length === 1) return context.resolveRoad(name, itemNumber);
  const similarNames = findSimilar(name, roads, MIN_SUGGESTION_SIMILARITY)
    .slice(0, 3)
    .map((road) => road.name);
  context.addWarning('unmatched_line', { name, suggestions: similarNames.join(', ') || '–' }, itemNumber);
  return null;
}

/** Returns the line through the gates and rest areas of `road`, or its own line if it has too few. */
function getStarterLine(road: Road, { content }: JsonReadContext): LngLat[] {
  const { roads } = addStarterLines({ ...content, roads: [{ ...road, surveyed: false }] });
  return roads.flatMap(({ geometry }) => geometry.coordinates);
}

function readSurvey(road: Road, features: LineFeature[], context: JsonReadContext): void {
  const itemNumber = features[0]?.itemNumber;
  const starterLine = getStarterLine(road, context);
  if (getLineLengthKm(starterLine) === 0) {
    context.addWarning('line_direction_unknown', { road: road.name }, itemNumber);
    return;
  }

  // The extension gives a direction to the stretches beyond the first and the last gate.
  const referenceLine = extendLine(starterLine, road.lengthKm - getLineLengthKm(starterLine));
  const sections = buildSections(
    features.flatMap(({ parts }) => parts),
    referenceLine,
  );
  if (!sections) {
    context.addError('line_too_complex', { road: road.name, ...SURVEY_LIMITS }, itemNumber);
    return;
  }

  const line = road.surveyed ? road.geometry.coordinates : starterLine;
  const newSections: LngLat[][] = [];
  for (const section of sections) {
    const offsetsKm = listOffsetsKm(section, line);
    const distanceKm = offsetsKm.reduce((left, right) => Math.min(left, right));
    if (distanceKm > MAX_ROAD_OFFSET_KM) {
      context.addWarning(
        'line_far_from_road',
        { road: road.name, distanceKm: Math.round(distanceKm) },
        itemNumber,
      );
    } else if (!road.surveyed || offsetsKm.some((offsetKm) => offsetKm > MAX_UNCHANGED_OFFSET_KM)) {
      newSections.push(section);
    }
  }
  if (newSections.length > 0) stageLine(road, spliceSections(line, newSections), itemNumber, context);
  else context.stageRecord('roads', road, itemNumber);
}

export function readLines(features: LineFeature[], context: JsonReadContext): void {
  const isExported = (feature: LineFeature): boolean => getText(feature, 'road_id') !== '';
  for (const feature of features.filter(isExported)) {
    const road = context.resolveRoad(getText(feature, 'road_id'), feature.itemNumber);
    const coordinates = feature.parts.flat();
    if (coordinates.length < 2) context.addError('line_too_short', {}, feature.itemNumber);
    else if (road) stageLine(road, coordinates, feature.itemNumber, context);
  }

  const featuresByName = groupBy(
    features.filter((feature) => !isExported(feature)),
    (feature) => getText(feature, 'ruas'),
  );
  if (featuresByName.size > MAX_ROAD_NAME_COUNT) {
    context.addError('too_many_road_names', { limit: MAX_ROAD_NAME_COUNT });
    return;
  }
  // One road can appear under several spellings.
  const entriesByRoad = groupBy(
    [...featuresByName],
    ([name, [first]]) => matchRoad(name, first?.itemNumber, context)?.id,
  );
  for (const [roadId, entries] of entriesByRoad) {
    const road = roadId && context.resolveRoad(roadId);
    if (road)
      readSurvey(
        road,
        entries.flatMap(([, roadFeatures]) => roadFeatures),
        context,
      );
  }
}
