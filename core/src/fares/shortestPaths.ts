/** Dijkstra's algorithm over the routing graph. */
import FlatQueue from 'flatqueue';
import type { Gate } from '../schemas';
import type { GraphNode } from './routeGraph';

/** The end of a path from an origin, as a linked list that leads back to it. */
export interface PathLabel {
  node: GraphNode;
  distanceKm: number;
  previous: PathLabel | null;
}

export interface PathTree {
  labels: Map<GraphNode, PathLabel>;
  /** The shortest path to any destination; null when none is reachable. */
  shortest: PathLabel | null;
}

/** A temporary node has no incoming edges, so this returns the edges of its neighbours with them added. */
function indexFinalEdges(destinations: readonly GraphNode[]): Map<GraphNode, GraphNode['edges']> {
  const finalEdges = new Map<GraphNode, GraphNode['edges']>();
  for (const destination of destinations) {
    for (const { node, lengthKm } of destination.edges) {
      finalEdges.set(node, [...(finalEdges.get(node) ?? node.edges), { node: destination, lengthKm }]);
    }
  }
  return finalEdges;
}

/** Labels every node within `maxStretch` times the shortest distance from `origins` to `destinations`. */
export function searchPaths(
  origins: readonly GraphNode[],
  destinations: readonly GraphNode[],
  maxStretch: number,
): PathTree {
  const finalEdges = indexFinalEdges(destinations);
  const labels = new Map<GraphNode, PathLabel>();
  const queue = new FlatQueue<PathLabel>();
  let shortest: PathLabel | null = null;

  function addLabel(label: PathLabel): void {
    labels.set(label.node, label);
    queue.push(label, label.distanceKm);
  }

  for (const node of origins) addLabel({ node, distanceKm: 0, previous: null });
  for (let label = queue.pop(); label; label = queue.pop()) {
    if (labels.get(label.node) !== label) continue;
    if (!shortest && destinations.includes(label.node)) shortest = label;
    if (shortest && label.distanceKm >= shortest.distanceKm * maxStretch) break;
    for (const { node, lengthKm } of finalEdges.get(label.node) ?? label.node.edges) {
      const distanceKm = label.distanceKm + lengthKm;
      if (distanceKm < (labels.get(node)?.distanceKm ?? Infinity))
        addLabel({ node, distanceKm, previous: label });
    }
  }
  return { labels, shortest };
}

/** Returns the gates from `label` back to its origin. */
export function traceGates(label: PathLabel): Gate[] {
  const gates: Gate[] = [];
  for (let current: PathLabel | null = label; current; current = current.previous)
    gates.push(current.node.gate);
  return gates;
}
