/** The routing graph. Only linked gates are nodes, because a route can change roads nowhere else. */
import { getDistanceKm, getGatePosition } from '../geo/positions';
import { groupBy, memoizeByObject, toChainageKm } from '../network';
import type { TollNetwork } from '../network';
import type { Gate } from '../schemas';
import { isGateInService, isSamePlace, listPublishedLinks } from './places';
import type { GateLink } from './places';
import { getTariffIndex } from './tariffIndex';

/** Among routes of equal length, prefers the one with the fewest road changes. */
const LINK_TIE_BREAK_KM = 0.001;

export interface GraphNode {
  gate: Gate;
  chainageKm: number;
  edges: { node: GraphNode; lengthKm: number }[];
}

interface RouteGraph {
  nodesByGate: Map<Gate, GraphNode>;
  /** Sorted by chainage. */
  nodesByRoadId: Map<string, GraphNode[]>;
}

/**
 * Gates need not have `links`. A road that has none is joined to another by a tariff between their gates,
 * and that join, unlike a published link, is never free.
 */
export const listTariffLinks = memoizeByObject((network: TollNetwork): GateLink[] => {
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

function createNode(network: TollNetwork, gate: Gate): GraphNode {
  return {
    gate,
    chainageKm: toChainageKm(network.roadsById.get(gate.roadId) ?? {}, gate.kmMarker),
    edges: [],
  };
}

function connectNodes(node: GraphNode, otherNode: GraphNode, lengthKm: number): void {
  if (node.edges.some((edge) => edge.node === otherNode)) return;
  node.edges.push({ node: otherNode, lengthKm });
  otherNode.edges.push({ node, lengthKm });
}

const getRouteGraph = memoizeByObject((network: TollNetwork): RouteGraph => {
  const nodesByGate = new Map<Gate, GraphNode>();
  function addNode(gate: Gate): GraphNode {
    const node = nodesByGate.get(gate) ?? createNode(network, gate);
    nodesByGate.set(gate, node);
    return node;
  }

  for (const [gate, linkedGate] of listPublishedLinks(network).concat(listTariffLinks(network))) {
    connectNodes(
      addNode(gate),
      addNode(linkedGate),
      getLinkLengthKm(network, gate, linkedGate) + LINK_TIE_BREAK_KM,
    );
  }

  const nodesByRoadId = groupBy([...nodesByGate.values()], (node) => node.gate.roadId);
  for (const nodes of nodesByRoadId.values()) {
    nodes.sort((left, right) => left.chainageKm - right.chainageKm);
    nodes.forEach((node, index) => {
      const nextNode = nodes[index + 1];
      if (nextNode) connectNodes(node, nextNode, nextNode.chainageKm - node.chainageKm);
    });
  }
  return { nodesByGate, nodesByRoadId };
});

/** An unlinked `gate` gets a temporary node, with one-way edges to the nearest node on each side. */
export function getTerminalNode(network: TollNetwork, gate: Gate): GraphNode {
  const { nodesByGate, nodesByRoadId } = getRouteGraph(network);
  const linkedNode = nodesByGate.get(gate);
  if (linkedNode) return linkedNode;

  const terminal = createNode(network, gate);
  const roadNodes = nodesByRoadId.get(gate.roadId) ?? [];
  const nextIndex = roadNodes.filter((node) => node.chainageKm < terminal.chainageKm).length;
  terminal.edges = roadNodes
    .slice(Math.max(nextIndex - 1, 0), nextIndex + 1)
    .map((node) => ({ node, lengthKm: Math.abs(node.chainageKm - terminal.chainageKm) }));
  return terminal;
}
