/** Replaces the stretches of a road's line that surveyed sections cover, and keeps the rest. */
import { clamp, getDistanceKm, getLineLengthKm, projectOnLine, sliceLine, toPosition } from '@lajur/core/geo';
import type { LngLat } from '@lajur/core/geo';

/**
 * Where a line passes a section's end at a distance, its points near that end are equally imprecise (gates on
 * ramps), and would make a zigzag. They are dropped within that distance, up to this limit.
 */
const MAX_CLEARANCE_KM = 1;
/** Drops a point that repeats a section's end. */
const MIN_CLEARANCE_KM = 0.03;

/** Returns the distance of each of `points` from `line`. */
export function listOffsetsKm(points: LngLat[], line: LngLat[]): number[] {
  return points.map((point) => projectOnLine(line, toPosition(point))?.offsetKm ?? Infinity);
}

/** Extends `line` at both ends by `extensionKm`, in the direction from its first point to its last. */
export function extendLine(line: LngLat[], extensionKm: number): LngLat[] {
  const [first, last] = [line[0], line.at(-1)];
  if (!first || !last || extensionKm <= 0) return line;
  const chordKm = getDistanceKm(toPosition(first), toPosition(last));
  if (chordKm === 0) return line;
  const lngDelta = ((last[0] - first[0]) * extensionKm) / chordKm;
  const latDelta = ((last[1] - first[1]) * extensionKm) / chordKm;
  return [[first[0] - lngDelta, first[1] - latDelta], ...line, [last[0] + lngDelta, last[1] + latDelta]];
}

/** Returns where `line` is cut for a section's end: before `point` when `sign` is -1, after it when it is 1. */
function getCutKm(line: LngLat[], point: LngLat | undefined, sign: 1 | -1): number | undefined {
  const projection = point && projectOnLine(line, toPosition(point));
  if (!projection) return undefined;
  const { alongKm, offsetKm } = projection;
  const isBeyondLine = sign === 1 ? alongKm <= 0 : alongKm >= getLineLengthKm(line);
  if (isBeyondLine && offsetKm > MIN_CLEARANCE_KM) return alongKm;
  return alongKm + sign * clamp(offsetKm, MIN_CLEARANCE_KM, MAX_CLEARANCE_KM);
}

/** Returns the points of `line` between two sections. An absent section stands for that end of `line`. */
function listPointsBetween(line: LngLat[], previousSection?: LngLat[], nextSection?: LngLat[]): LngLat[] {
  const lengthKm = getLineLengthKm(line);
  const fromKm = getCutKm(line, previousSection?.at(-1), 1) ?? 0;
  const toKm = getCutKm(line, nextSection?.[0], -1) ?? lengthKm;
  if (fromKm >= toKm) return [];
  // The interpolated point at a cut is dropped, so that the line runs from an original point to the section.
  return sliceLine(line, fromKm, toKm).slice(fromKm > 0 ? 1 : 0, toKm < lengthKm ? -1 : undefined);
}

/** `sections` must be in the order and the direction of `line`. */
export function spliceSections(line: LngLat[], sections: LngLat[][]): LngLat[] {
  return [
    ...listPointsBetween(line, undefined, sections[0]),
    ...sections.flatMap((section, index) => [
      ...section,
      ...listPointsBetween(line, section, sections[index + 1]),
    ]),
  ];
}
