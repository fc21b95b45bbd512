/** Map matching: finds the road, km and direction of a GPS fix. */
import type { TollNetwork } from '../network';
import type { Carriageway, Operator, Position, Road } from '../schemas';
import { getBoundsAround, listRoadsInBounds } from './bounds';
import { clamp, projectOnLine } from './lines';
import type { LineProjection } from './lines';
import { RADIANS_PER_DEGREE } from './positions';
import { getKmMarkerAlong } from './roadKm';

export interface GpsFix extends Position {
  /** Course over ground, clockwise from north. iOS reports -1 when it is unknown. */
  headingDeg?: number | null;
  speedMps?: number | null;
  accuracyM?: number | null;
}

export interface RoadLocation {
  road: Road;
  operator: Operator | undefined;
  /** Approximate, so always shown as "about". */
  kmMarker: number;
  offsetKm: number;
  /** Null unless the vehicle moves along the road at driving speed. */
  direction: Carriageway | null;
}

export interface LocatedPosition {
  /** Likeliest first. Empty away from every open road. */
  candidates: RoadLocation[];
  /** False when the driver should be offered the candidates to choose from. */
  isCertain: boolean;
}

/** 20 km/h. Below it the GPS course is noise, or a manoeuvre in a car park. */
const MIN_DRIVING_SPEED_MPS = 20 / 3.6;
/** The cosine of 60 degrees. A course farther than that from the line's bearing crosses the road. */
const MIN_ALIGNMENT = 0.5;
const CROSSING_COST = 2;
/** An express deck, which has gates only at its ends, ranks after the road that runs beneath it. */
const EXPRESS_ROAD_COST = 1;
/** Standard deviations of a driver's distance from the line. */
const SURVEYED_DEVIATION_KM = 0.15;
const MIN_STARTER_DEVIATION_KM = 0.4;
const MAX_STARTER_DEVIATION_KM = 3;
const STARTER_DEVIATION_PER_KM = 0.15;
const MAX_DEVIATIONS = 3;
const MAX_ACCURACY_KM = 3;
const MAX_CANDIDATE_COUNT = 4;

interface RoadMatch extends LineProjection {
  road: Road;
  direction: Carriageway | null;
  /** Negative log-likelihood that the driver is on `road`. */
  cost: number;
}

function getDrivingCourse({ headingDeg, speedMps }: GpsFix): number | null {
  const isDriving = (speedMps ?? 0) >= MIN_DRIVING_SPEED_MPS;
  return isDriving && typeof headingDeg === 'number' && headingDeg >= 0 ? headingDeg : null;
}

function getDirection(courseDeg: number, bearingDeg: number): Carriageway | null {
  const alignment = Math.cos((courseDeg - bearingDeg) * RADIANS_PER_DEGREE);
  if (Math.abs(alignment) < MIN_ALIGNMENT) return null;
  return alignment > 0 ? 'A' : 'B';
}

/** A starter line cuts across bends, so it is less reliable the farther it runs from a known point. */
function getLineDeviationKm(road: Road, { vertexKm }: LineProjection): number {
  if (road.surveyed) return SURVEYED_DEVIATION_KM;
  return Math.min(MIN_STARTER_DEVIATION_KM + STARTER_DEVIATION_PER_KM * vertexKm, MAX_STARTER_DEVIATION_KM);
}

function matchRoad(network: TollNetwork, road: Road, fix: GpsFix, accuracyKm: number): RoadMatch | null {
  const projection = projectOnLine(road.geometry.coordinates, fix);
  if (!projection) return null;
  const lineDeviationKm = getLineDeviationKm(road, projection);
  if (projection.offsetKm > MAX_DEVIATIONS * lineDeviationKm + accuracyKm) return null;

  const courseDeg = getDrivingCourse(fix);
  const direction = courseDeg === null ? null : getDirection(courseDeg, projection.bearingDeg);
  const courseCost = courseDeg !== null && direction === null ? CROSSING_COST : 0;
  const deviationKm = Math.hypot(lineDeviationKm, accuracyKm);
  const offsetCost = (projection.offsetKm / deviationKm) ** 2 / 2 + Math.log(deviationKm);
  const roadCost = (network.gatesByRoadId.get(road.id)?.length ?? 0) > 2 ? 0 : EXPRESS_ROAD_COST;
  return { ...projection, road, direction, cost: offsetCost + courseCost + roadCost };
}

export function locatePosition(network: TollNetwork, fix: GpsFix): LocatedPosition {
  const accuracyKm = clamp((fix.accuracyM ?? 0) / 1000, 0, MAX_ACCURACY_KM);
  const searchBounds = getBoundsAround(fix, MAX_DEVIATIONS * MAX_STARTER_DEVIATION_KM + accuracyKm);
  const candidates = listRoadsInBounds(network.roads, searchBounds)
    .filter((road) => road.status !== 'construction')
    .flatMap((road) => matchRoad(network, road, fix, accuracyKm) ?? [])
    .sort((left, right) => left.cost - right.cost || (left.road.id < right.road.id ? -1 : 1))
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ road, alongKm, offsetKm, direction }) => ({
      road,
      operator: network.operatorsById.get(road.operatorId),
      kmMarker: getKmMarkerAlong(network, road, alongKm),
      offsetKm,
      direction,
    }));
  const isCertain =
    candidates.length === 1 && candidates[0]?.road.surveyed === true && accuracyKm <= SURVEYED_DEVIATION_KM;
  return { candidates, isCertain };
}
