/** Dijkstra's algorithm over the routing graph. */
import FlatQueue from 'flatqueue';
import type { Gate } from '../schemas';
import type { GraphEdge, GraphNode } from './routeGraph';

/** The end of a path from the origin, as a linked list that leads back to it. */
export interface PathLabel {
  node: GraphNode;
  distanceKm: number;
  /** The edge into `node`. Like `previous`, null at the origin. */
  edge: GraphEdge | null;
  previous: PathLabel | null;
}

interface PathTree {
  labels: Map<GraphNode, PathLabel>;
  /** Replaces `edges` on the neighbours of a temporary destination node, which has no incoming edges. */
  finalEdges: Map<GraphNode, GraphEdge[]>;
}

function buildFinalEdges(destination: GraphNode): PathTree['finalEdges'] {
  const finalEdges: PathTree['finalEdges'] = new Map();
  for (const { fromGate, toGate, toNode, lengthKm } of destination.edges) {
    if (toNode.edges.some((edge) => edge.toNode === destination)) continue;
    finalEdges.set(toNode, [
      ...toNode.edges,
      { fromGate: toGate, toGate: fromGate, toNode: destination, lengthKm },
    ]);
  }
  return finalEdges;
}

/** Labels every node within `maxLengthRatio` times the shortest distance from `origin` to `destination`. */
export function searchPaths(origin: GraphNode, destination: GraphNode, maxLengthRatio: number): PathTree {
  const finalEdges = buildFinalEdges(destination);
  const originLabel: PathLabel = { node: origin, distanceKm: 0, edge: null, previous: null };
  const labels = new Map([[origin, originLabel]]);
  const queue = new FlatQueue<PathLabel>();
  let limitKm = Infinity;

  for (let label: PathLabel | undefined = originLabel; label; label = queue.pop()) {
    if (label.node === destination) limitKm = Math.min(limitKm, label.distanceKm * maxLengthRatio);
    if (label.distanceKm >= limitKm) break;
    for (const edge of finalEdges.get(label.node) ?? label.node.edges) {
      const distanceKm = label.distanceKm + edge.lengthKm;
      if (distanceKm >= (labels.get(edge.toNode)?.distanceKm ?? Infinity)) continue;
      const nextLabel: PathLabel = { node: edge.toNode, distanceKm, edge, previous: label };
      labels.set(edge.toNode, nextLabel);
      queue.push(nextLabel, distanceKm);
    }
  }
  return { labels, finalEdges };
}

/** Returns the edges from `label` back to the origin. */
export function traceEdges(label: PathLabel): GraphEdge[] {
  const edges: GraphEdge[] = [];
  for (let current: PathLabel | null = label; current?.edge; current = current.previous)
    edges.push(current.edge);
  return edges;
}

/** Returns the gates from `label` back to the origin. A gate between two edges of one road appears twice. */
export function traceGates(label: PathLabel): Gate[] {
  return traceEdges(label).flatMap((edge) => [edge.toGate, edge.fromGate]);
}
