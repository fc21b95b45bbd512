/** Builders for roads on a km grid at the equator, where every expected distance can be read off the test. */
import { KM_PER_DEGREE, toLngLat } from '@lajur/core/geo';
import type { LngLat } from '@lajur/core/geo';
import { buildTollNetwork } from '@lajur/core/network';
import type { TollNetwork } from '@lajur/core/network';
import type { Gate, Position, ReferenceData, RestArea, Road } from '@lajur/core/schemas';

const ORIGIN_LNG = 107;

export function toGridPosition(eastKm: number, northKm = 0): Position {
  return { lat: northKm / KM_PER_DEGREE, lng: ORIGIN_LNG + eastKm / KM_PER_DEGREE };
}

export function toGridLine(...pointsKm: [eastKm: number, northKm: number][]): LngLat[] {
  return pointsKm.map(([eastKm, northKm]) => toLngLat(toGridPosition(eastKm, northKm)));
}

/** Returns `[eastKm, northKm]` to 10 m. */
export function toGridKm([lng, lat]: LngLat): number[] {
  // Adding 0 turns -0 into 0, which `toEqual` would treat as different.
  return [lng - ORIGIN_LNG, lat].map((degrees) => Math.round(degrees * KM_PER_DEGREE * 100) / 100 + 0);
}

/** The default is a surveyed road that runs 100 km east from the grid's origin. */
export function buildRoad(
  id: string,
  fields: Partial<Road> = {},
  coordinates = toGridLine([0, 0], [100, 0]),
): Road {
  return {
    id,
    name: id,
    operatorId: 'operator',
    lengthKm: 100,
    status: 'operating',
    geometry: { type: 'LineString', coordinates },
    updatedAt: '2026-01-01T00:00:00Z',
    surveyed: true,
    ...fields,
  };
}

/** Unless `fields` gives a position, the gate stands `kmMarker` km east of the grid's origin. */
export function buildGate(roadId: string, kmMarker: number, fields: Partial<Gate> = {}): Gate {
  const id = `${roadId}-gate-${kmMarker}`;
  return { id, roadId, name: id, kmMarker, ...toGridPosition(kmMarker), system: 'closed', ...fields };
}

/** Unless `fields` gives a position, the rest area stands `kmMarker` km east of the grid's origin. */
export function buildRestArea(roadId: string, kmMarker: number, fields: Partial<RestArea> = {}): RestArea {
  const direction = fields.direction ?? 'A';
  const id = `${roadId}-${kmMarker}${direction}`;
  return {
    id,
    roadId,
    name: id,
    kmMarker,
    direction,
    ...toGridPosition(kmMarker),
    facilities: [],
    type: 'A',
    ...fields,
  };
}

export function buildGridNetwork(
  records: Partial<Pick<ReferenceData, 'roads' | 'gates' | 'restAreas'>>,
): TollNetwork {
  return buildTollNetwork({
    operators: [{ id: 'operator', name: 'Operator', callCentre: '14080', complaintsEnabled: true }],
    roads: [],
    gates: [],
    restAreas: [],
    callCentres: [],
    relatedApps: [],
    tariffRows: [],
    ...records,
  });
}
