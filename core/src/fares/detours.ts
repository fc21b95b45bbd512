/** Finds paths other than the shortest by the via-edge method: a shortest path, one edge, a shortest path. */
import type { Gate } from '../schemas';
import type { GraphNode } from './routeGraph';
import { searchPaths, traceGates } from './shortestPaths';
import type { PathLabel } from './shortestPaths';

export const MAX_ROUTE_STRETCH = 1.3;
/** Without a local limit, 30% of a long trip would allow a pointless loop round a city on the way. */
const MAX_DETOUR_STRETCH = 2;
const MIN_DISTINCT_KM = 10;
const MIN_DISTINCT_SHARE = 0.25;

export interface Detour {
  /** The path from the entry to the start of the via edge. */
  head: PathLabel;
  /** The path from the exit back to the end of the via edge. */
  tail: PathLabel;
  distanceKm: number;
}

/** Returns the length that a route of `distanceKm` must not share with another to count as different. */
export function getMinDistinctKm(distanceKm: number): number {
  return Math.min(MIN_DISTINCT_KM, distanceKm * MIN_DISTINCT_SHARE);
}

/** Returns the distance from the origin of `label` to the last gate that it shares with the shortest path. */
function getSharedKm(label: PathLabel, shortestGates: ReadonlySet<Gate>): number {
  let current: PathLabel | null = label;
  while (current && !shortestGates.has(current.node.gate)) current = current.previous;
  return current?.distanceKm ?? 0;
}

/** Returns the detours that are short enough and leave the shortest path for long enough, shortest first. */
export function listDetours(origins: readonly GraphNode[], destinations: readonly GraphNode[]): Detour[] {
  const { labels: heads, shortest } = searchPaths(origins, destinations, MAX_ROUTE_STRETCH);
  if (!shortest) return [];
  const { labels: tails } = searchPaths(destinations, origins, MAX_ROUTE_STRETCH);
  const shortestKm = shortest.distanceKm;
  const shortestGates = new Set(traceGates(shortest));
  const detours: Detour[] = [];

  function addDetour(head: PathLabel | undefined, lengthKm: number, tail: PathLabel | undefined): void {
    if (!head || !tail) return;
    const distanceKm = head.distanceKm + lengthKm + tail.distanceKm;
    const isUTurn = head.previous?.node === tail.node || tail.previous?.node === head.node;
    if (isUTurn || distanceKm > shortestKm * MAX_ROUTE_STRETCH) return;
    // An edge of the forward tree yields the same path as a later edge that leaves the tree.
    if (heads.get(tail.node)?.previous === head) return;
    const sharedKm = getSharedKm(head, shortestGates) + getSharedKm(tail, shortestGates);
    const detourKm = distanceKm - sharedKm;
    if (
      detourKm >= getMinDistinctKm(distanceKm) &&
      detourKm <= (shortestKm - sharedKm) * MAX_DETOUR_STRETCH
    ) {
      detours.push({ head, tail, distanceKm });
    }
  }

  for (const head of heads.values()) {
    for (const { node, lengthKm } of head.node.edges) addDetour(head, lengthKm, tails.get(node));
  }
  for (const destination of destinations) {
    for (const { node, lengthKm } of destination.edges)
      addDetour(heads.get(node), lengthKm, tails.get(destination));
  }
  return detours.sort((left, right) => left.distanceKm - right.distanceKm);
}

export function listDetourGates({ head, tail }: Detour): Gate[] {
  return traceGates(head).reverse().concat(traceGates(tail));
}
