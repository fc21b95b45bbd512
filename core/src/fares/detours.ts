/** Finds paths other than the shortest by the via-edge method: a shortest path, one edge, a shortest path. */
import type { Gate } from '../schemas';
import type { GraphEdge, GraphNode } from './routeGraph';
import { searchPaths, traceEdges, traceGates } from './shortestPaths';
import type { PathLabel } from './shortestPaths';

export const MAX_ROUTE_LENGTH_RATIO = 1.3;
/** Without a local limit, 30% of a long trip would allow a loop around a city on the route. */
const MAX_DETOUR_LENGTH_RATIO = 2;
const MIN_DISTINCT_KM = 10;
const MIN_DISTINCT_FRACTION = 0.25;

export interface Detour {
  /** The path from the entry to the start of the via edge. */
  head: PathLabel;
  edge: GraphEdge;
  /** The path from the exit back to the end of the via edge. */
  tail: PathLabel;
  distanceKm: number;
}

/** Returns the length that a route of `distanceKm` must not share with another to count as different. */
export function getMinDistinctKm(distanceKm: number): number {
  return Math.min(MIN_DISTINCT_KM, distanceKm * MIN_DISTINCT_FRACTION);
}

/** Returns the distance from the origin of `label` to the last node that it shares with the shortest path. */
function getSharedKm(label: PathLabel, shortestNodes: ReadonlySet<GraphNode>): number {
  let current = label;
  while (current.previous && !shortestNodes.has(current.node)) current = current.previous;
  return current.distanceKm;
}

/** Returns the detours that are short enough and leave the shortest path for long enough, shortest first. */
export function listDetours(origin: GraphNode, destination: GraphNode): Detour[] {
  const { labels: heads, finalEdges } = searchPaths(origin, destination, MAX_ROUTE_LENGTH_RATIO);
  const shortest = heads.get(destination);
  if (!shortest) return [];
  const { labels: tails } = searchPaths(destination, origin, MAX_ROUTE_LENGTH_RATIO);
  const shortestNodes = new Set(traceEdges(shortest).map((edge) => edge.toNode));

  const detours: Detour[] = [];
  for (const head of heads.values()) {
    for (const edge of finalEdges.get(head.node) ?? head.node.edges) {
      // An edge of the forward tree yields the same path as a later edge that leaves the tree.
      if (heads.get(edge.toNode)?.edge === edge) continue;
      const tail = tails.get(edge.toNode);
      const isUTurn = head.edge?.fromGate === edge.toGate || tail?.edge?.fromGate === edge.fromGate;
      if (!tail || isUTurn) continue;
      const distanceKm = head.distanceKm + edge.lengthKm + tail.distanceKm;
      if (distanceKm > shortest.distanceKm * MAX_ROUTE_LENGTH_RATIO) continue;

      const sharedKm = getSharedKm(head, shortestNodes) + getSharedKm(tail, shortestNodes);
      const detourKm = distanceKm - sharedKm;
      const replacedKm = shortest.distanceKm - sharedKm;
      if (detourKm >= getMinDistinctKm(distanceKm) && detourKm <= replacedKm * MAX_DETOUR_LENGTH_RATIO) {
        detours.push({ head, edge, tail, distanceKm });
      }
    }
  }
  return detours.sort((left, right) => left.distanceKm - right.distanceKm);
}

export function listDetourGates({ head, edge, tail }: Detour): Gate[] {
  return traceGates(head).reverse().concat(edge.fromGate, edge.toGate, traceGates(tail));
}
