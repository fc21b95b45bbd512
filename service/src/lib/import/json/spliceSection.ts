/** Replaces the stretch of a road's line that a surveyed section covers, and keeps the rest. */
import { getDistanceKm, getLineLengthKm, projectOnLine, sliceLine, toPosition } from '@lajur/core/geo';
import type { LngLat } from '@lajur/core/geo';

/**
 * Where a line passes a section's end at a distance, its points near that end are equally imprecise (gates on
 * ramps), and would make a zigzag. They are dropped within that distance, up to this limit.
 */
const MAX_CLEARANCE_KM = 1;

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

/** `section` must run in the direction of `line`. */
export function spliceSection(line: LngLat[], section: LngLat[]): LngLat[] {
  const [start, end] = [section[0], section.at(-1)].map(
    (point) => point && projectOnLine(line, toPosition(point)),
  );
  if (!start || !end) return line;
  const headEndKm = start.alongKm - Math.min(start.offsetKm, MAX_CLEARANCE_KM);
  const tailStartKm = Math.max(start.alongKm, end.alongKm) + Math.min(end.offsetKm, MAX_CLEARANCE_KM);
  const lengthKm = getLineLengthKm(line);
  // Each slice drops its interpolated cut point: the line runs from an original point to the section.
  const head = headEndKm > 0 ? sliceLine(line, 0, headEndKm).slice(0, -1) : [];
  const tail = tailStartKm < lengthKm ? sliceLine(line, tailStartKm, lengthKm).slice(1) : [];
  return [...head, ...section, ...tail];
}
