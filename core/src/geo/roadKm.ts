/** Converts between posted km and distance along a road's line, calibrated on its gates and rest areas. */
import { memoizeByObject, toChainageKm, toKmMarker } from '../network';
import type { TollNetwork } from '../network';
import type { Position, Road } from '../schemas';
import { clamp, getLineLengthKm, getPointAlong, projectOnLine, sliceLine } from './lines';
import { toPosition } from './positions';
import type { LngLat } from './positions';
import { listWaypoints } from './waypoints';

/** A waypoint farther than this from the line is on a spur, and does not show where its km is. */
const MAX_ANCHOR_OFFSET_KM = 1;

interface Anchor {
  alongKm: number;
  chainageKm: number;
}

interface AnchorChain {
  anchors: Anchor[];
  score: number;
}

/** Returns 1 when the posted km and the line give the same distance, and 0 unless both increase. */
function getConsistencyScore(from: Anchor, to: Anchor): number {
  const lineKm = to.alongKm - from.alongKm;
  const postedKm = to.chainageKm - from.chainageKm;
  return lineKm > 0 && postedKm > 0 ? Math.min(lineKm / postedKm, postedKm / lineKm) : 0;
}

/** Returns the increasing subsequence with the highest total score, which excludes a misplaced or mistyped anchor. */
function selectConsistentAnchors(anchors: readonly Anchor[]): Anchor[] {
  const emptyChain: AnchorChain = { anchors: [], score: 0 };
  const chainsByLastAnchor = new Map<Anchor, AnchorChain>();
  let bestChain = emptyChain;
  for (const anchor of anchors) {
    let prefix = emptyChain;
    chainsByLastAnchor.forEach((chain, lastAnchor) => {
      const score = chain.score + getConsistencyScore(lastAnchor, anchor);
      if (score > chain.score && score > prefix.score) prefix = { anchors: chain.anchors, score };
    });
    const chain = { anchors: [...prefix.anchors, anchor], score: prefix.score };
    chainsByLastAnchor.set(anchor, chain);
    if (chain.score >= bestChain.score) bestChain = chain;
  }
  return bestChain.anchors;
}

function getEndChainageKm(road: Road): number | undefined {
  return road.kmEnd === undefined ? undefined : toChainageKm(road, road.kmEnd);
}

function computeAnchors(network: TollNetwork, road: Road): Anchor[] {
  const { coordinates } = road.geometry;
  const waypoints = listWaypoints(
    road,
    network.gatesByRoadId.get(road.id),
    network.restAreasByRoadId.get(road.id),
  );
  const anchors = waypoints.flatMap((waypoint): Anchor[] => {
    const projection = projectOnLine(coordinates, waypoint);
    if (!projection || projection.offsetKm > MAX_ANCHOR_OFFSET_KM) return [];
    return [{ alongKm: projection.alongKm, chainageKm: waypoint.chainageKm }];
  });
  const lineEnds = [
    { alongKm: 0, chainageKm: 0 },
    { alongKm: getLineLengthKm(coordinates), chainageKm: getEndChainageKm(road) ?? road.lengthKm },
  ];
  return selectConsistentAnchors(anchors.length ? anchors : lineEnds);
}

const getAnchorLookup = memoizeByObject((network: TollNetwork) =>
  memoizeByObject((road: Road) => computeAnchors(network, road)),
);

/** Interpolates between the anchors on either side of `value`, or extrapolates from the outermost one. */
function convertKm(anchors: readonly Anchor[], value: number, from: keyof Anchor, to: keyof Anchor): number {
  const previous = anchors.filter((anchor) => anchor[from] <= value).at(-1);
  const next = anchors.find((anchor) => anchor[from] > value);
  const origin = previous ?? next;
  if (!origin) return value;
  const scale = previous && next ? (next[to] - previous[to]) / (next[from] - previous[from]) : 1;
  return origin[to] + (value - origin[from]) * scale;
}

function getAlongKm(network: TollNetwork, road: Road, kmMarker: number): number {
  return convertKm(getAnchorLookup(network)(road), toChainageKm(road, kmMarker), 'chainageKm', 'alongKm');
}

/** Returns the posted km at `alongKm` on the road's line, to 100 m and within the road's km range. */
export function getKmMarkerAlong(network: TollNetwork, road: Road, alongKm: number): number {
  const anchors = getAnchorLookup(network)(road);
  const chainageKm = clamp(
    convertKm(anchors, alongKm, 'alongKm', 'chainageKm'),
    Math.min(0, anchors[0]?.chainageKm ?? 0),
    Math.max(getEndChainageKm(road) ?? Infinity, anchors.at(-1)?.chainageKm ?? 0),
  );
  return Math.round(toKmMarker(road, chainageKm) * 10) / 10;
}

/** Returns null when the road has no line. A km beyond the line gives the line's end. */
export function getKmPosition(network: TollNetwork, road: Road, kmMarker: number): Position | null {
  const point = getPointAlong(road.geometry.coordinates, getAlongKm(network, road, kmMarker));
  return point && toPosition(point);
}

/** Returns the road's line from `kmFrom` to `kmTo`, which may be in either order. */
export function sliceRoad(network: TollNetwork, road: Road, kmFrom: number, kmTo: number): LngLat[] {
  return sliceLine(
    road.geometry.coordinates,
    getAlongKm(network, road, kmFrom),
    getAlongKm(network, road, kmTo),
  );
}
