/** The routing graph. Its nodes are the places that have links, because a route can change roads nowhere else. */
import { getDistanceKm, getGatePosition } from '../geo/positions';
import { groupBy, memoizeByObject, toChainageKm } from '../network';
import type { TollNetwork } from '../network';
import type { Gate } from '../schemas';
import { getPlaceId, isGateInService, isSamePlace, listPublishedLinks } from './places';
import type { GateLink } from './places';
import { getTariffIndex } from './tariffIndex';

/** Among routes of equal length, prefers the one with the fewest road changes. */
const LINK_TIE_BREAK_KM = 0.001;

export interface GraphNode {
  edges: GraphEdge[];
}

/** A drive along one road, or a link between two roads. */
export interface GraphEdge {
  fromGate: Gate;
  toGate: Gate;
  toNode: GraphNode;
  lengthKm: number;
}

/** A gate's position on its road, with the node of its place. */
interface RoadPoint {
  gate: Gate;
  chainageKm: number;
  node: GraphNode;
}

/**
 * Gates need not have `links`. A road that has none is joined to another by a tariff between their gates,
 * and that join, unlike a published link, is never free.
 */
const listTariffLinks = memoizeByObject((network: TollNetwork): GateLink[] => {
  const { spanningRows } = getTariffIndex(network);
  if (spanningRows.length === 0) return [];
  const linkedRoadIds = new Set(
    listPublishedLinks(network).flatMap((link) => link.map((gate) => gate.roadId)),
  );
  return spanningRows.flatMap((row): GateLink[] => {
    const fromGate = network.gatesById.get(row.fromGateId);
    const toGate = network.gatesById.get(row.toGateId);
    if (!fromGate || !toGate || !isGateInService(network, fromGate) || !isGateInService(network, toGate))
      return [];
    return linkedRoadIds.has(fromGate.roadId) && linkedRoadIds.has(toGate.roadId) ? [] : [[fromGate, toGate]];
  });
});

export function isTariffLink(network: TollNetwork, gate: Gate, otherGate: Gate): boolean {
  return (
    gate !== otherGate &&
    listTariffLinks(network).some((link) => link.includes(gate) && link.includes(otherGate))
  );
}

/** Returns 0 within one place, and where the position of either gate is unknown. */
export function getLinkLengthKm(network: TollNetwork, gate: Gate, linkedGate: Gate): number {
  if (isSamePlace(network, gate.id, linkedGate.id)) return 0;
  const position = getGatePosition(gate);
  const linkedPosition = getGatePosition(linkedGate);
  return position && linkedPosition ? getDistanceKm(position, linkedPosition) : 0;
}

function createPoint(network: TollNetwork, gate: Gate, node: GraphNode): RoadPoint {
  return { gate, chainageKm: toChainageKm(network.roadsById.get(gate.roadId) ?? {}, gate.kmMarker), node };
}

function addEdge(from: RoadPoint, to: RoadPoint, lengthKm = Math.abs(to.chainageKm - from.chainageKm)): void {
  from.node.edges.push({ fromGate: from.gate, toGate: to.gate, toNode: to.node, lengthKm });
}

/** Builds the graph, and returns the linked gates of each road by chainage. */
const getPointsByRoadId = memoizeByObject((network: TollNetwork): Map<string, RoadPoint[]> => {
  const nodesByPlaceId = new Map<string, GraphNode>();
  const pointsByGate = new Map<Gate, RoadPoint>();

  function addPoint(gate: Gate): RoadPoint {
    const placeId = getPlaceId(network, gate.id);
    const point = createPoint(network, gate, nodesByPlaceId.get(placeId) ?? { edges: [] });
    nodesByPlaceId.set(placeId, point.node);
    pointsByGate.set(gate, point);
    return point;
  }

  for (const [gate, linkedGate] of listPublishedLinks(network).concat(listTariffLinks(network))) {
    const point = pointsByGate.get(gate) ?? addPoint(gate);
    const linkedPoint = pointsByGate.get(linkedGate) ?? addPoint(linkedGate);
    if (point.node === linkedPoint.node) continue;
    const lengthKm = getLinkLengthKm(network, gate, linkedGate) + LINK_TIE_BREAK_KM;
    addEdge(point, linkedPoint, lengthKm);
    addEdge(linkedPoint, point, lengthKm);
  }

  const pointsByRoadId = groupBy([...pointsByGate.values()], (point) => point.gate.roadId);
  for (const points of pointsByRoadId.values()) {
    points.sort((left, right) => left.chainageKm - right.chainageKm);
    points.forEach((point, index) => {
      const nextPoint = points[index + 1];
      if (!nextPoint) return;
      addEdge(point, nextPoint);
      addEdge(nextPoint, point);
    });
  }
  return pointsByRoadId;
});

/** An unlinked `gate` gets a temporary node, with one-way edges to the nearest node on each side. */
export function getTerminalNode(network: TollNetwork, gate: Gate): GraphNode {
  const points = getPointsByRoadId(network).get(gate.roadId) ?? [];
  const linkedPoint = points.find((point) => point.gate === gate);
  if (linkedPoint) return linkedPoint.node;

  const terminal = createPoint(network, gate, { edges: [] });
  const nextIndex = points.filter((point) => point.chainageKm < terminal.chainageKm).length;
  for (const point of points.slice(Math.max(nextIndex - 1, 0), nextIndex + 1)) addEdge(terminal, point);
  return terminal.node;
}
