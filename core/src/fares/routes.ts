/** Chooses the routes between two gates by distance. Price never chooses a route. */
import { groupBy } from '../network';
import type { TollNetwork } from '../network';
import type { Road } from '../schemas';
import { buildRoute } from './buildRoute';
import type { RouteEnds } from './buildRoute';
import { getMinDistinctKm, listDetourGates, listDetours, MAX_ROUTE_LENGTH_RATIO } from './detours';
import type { Detour } from './detours';
import { getPlaceId, isGateInService, isSamePlace, listPlaceGates } from './places';
import { getTerminalNode } from './routeGraph';
import { searchPaths, traceGates } from './shortestPaths';
import type { Route, RouteLeg, RouteRequest } from './types';

const MAX_OTHER_ROUTES = 3;

/** Returns one route per road that has both places: the road of the two given gates first, then by distance. */
function listSingleRoadRoutes(network: TollNetwork, ends: RouteEnds): Route[] {
  const { entryGate, exitGate } = ends;
  const getRank = (route: Route): number =>
    entryGate.roadId === exitGate.roadId && route.roadIds[0] === entryGate.roadId ? -1 : route.distanceKm;
  return listPlaceGates(network, entryGate)
    .flatMap((fromGate) =>
      listPlaceGates(network, exitGate)
        .filter((toGate) => toGate.roadId === fromGate.roadId)
        .map((toGate) => buildRoute(network, ends, [fromGate, toGate])),
    )
    .sort((left, right) => getRank(left) - getRank(right));
}

function findShortestRoute(network: TollNetwork, { entryGateId, exitGateId }: RouteRequest): Route | null {
  const entryGate = network.gatesById.get(entryGateId);
  const exitGate = network.gatesById.get(exitGateId);
  if (!entryGate || !exitGate || isSamePlace(network, entryGateId, exitGateId)) return null;
  if (!isGateInService(network, entryGate) || !isGateInService(network, exitGate)) return null;

  const ends = { entryGate, exitGate };
  let route = listSingleRoadRoutes(network, ends)[0];
  if (!route) {
    const destination = getTerminalNode(network, exitGate);
    const shortest = searchPaths(getTerminalNode(network, entryGate), destination, 1).labels.get(destination);
    if (shortest) route = buildRoute(network, ends, traceGates(shortest).reverse());
  }
  // A path of links alone drives on no toll road.
  return route?.legs.length ? route : null;
}

/** Yields the candidates for another route, shortest first. Building a route is the costly part, so it is lazy. */
function* generateCandidates(
  network: TollNetwork,
  ends: RouteEnds,
  isDetourRelevant: (detour: Detour) => boolean = () => true,
): Generator<Route> {
  const singleRoadRoutes = listSingleRoadRoutes(network, ends);
  yield* singleRoadRoutes;
  if (singleRoadRoutes.length > 0) return;
  const detours = listDetours(
    getTerminalNode(network, ends.entryGate),
    getTerminalNode(network, ends.exitGate),
  );
  for (const detour of detours.filter(isDetourRelevant))
    yield buildRoute(network, ends, listDetourGates(detour));
}

function hasRepeatedPlace(network: TollNetwork, route: Route): boolean {
  const placeIds = route.legs
    .flatMap((leg) => [leg.fromGate, ...leg.passedGates, leg.toGate])
    .map((gate) => getPlaceId(network, gate.id))
    .filter((placeId, index, allPlaceIds) => placeId !== allPlaceIds[index - 1]);
  return new Set(placeIds).size < placeIds.length;
}

function getOverlapKm(leg: RouteLeg, otherLeg: RouteLeg): number {
  if (leg.direction !== otherLeg.direction) return 0;
  const sign = leg.direction === 'A' ? 1 : -1;
  const startKm = Math.max(sign * leg.fromChainageKm, sign * otherLeg.fromChainageKm);
  const endKm = Math.min(sign * leg.toChainageKm, sign * otherLeg.toChainageKm);
  return Math.max(endKm - startKm, 0);
}

/** Returns, per leg of `route`, the distance that `otherRoute` does not drive. */
function listDistinctKm(route: Route, otherRoute: Route): number[] {
  const otherLegsByRoad = groupBy(otherRoute.legs, (leg) => leg.road);
  return route.legs.map((leg) =>
    (otherLegsByRoad.get(leg.road) ?? []).reduce(
      (distinctKm, otherLeg) => distinctKm - getOverlapKm(leg, otherLeg),
      leg.distanceKm,
    ),
  );
}

export function hasRoadIds(route: Pick<Route, 'roadIds'>, roadIds: readonly string[]): boolean {
  return route.roadIds.length === roadIds.length && route.roadIds.every((id, index) => id === roadIds[index]);
}

function isDistinctRoute(route: Route, otherRoute: Route): boolean {
  if (hasRoadIds(route, otherRoute.roadIds)) return false;
  const distinctKm = listDistinctKm(route, otherRoute).reduce((sum, legKm) => sum + legKm, 0);
  return distinctKm >= getMinDistinctKm(route.distanceKm);
}

/** Returns the route over `request.roadIds`, else the shortest; null when the gates are not connected. */
export function findRoute(network: TollNetwork, request: RouteRequest): Route | null {
  const { roadIds = [] } = request;
  const shortest = findShortestRoute(network, request);
  if (!shortest || roadIds.length === 0 || hasRoadIds(shortest, roadIds)) return shortest;

  const usesRequestedRoad = ({ edge }: Detour): boolean =>
    roadIds.includes(edge.fromGate.roadId) || roadIds.includes(edge.toGate.roadId);
  for (const route of generateCandidates(network, shortest, usesRequestedRoad)) {
    if (hasRoadIds(route, roadIds) && !hasRepeatedPlace(network, route)) return route;
  }
  return shortest;
}

/** Returns the shortest route, then up to three that differ from it and from each other, by distance. */
export function listRoutes(network: TollNetwork, request: RouteRequest): Route[] {
  const shortest = findShortestRoute(network, request);
  if (!shortest) return [];
  const routes = [shortest];
  for (const route of generateCandidates(network, shortest)) {
    if (route.distanceKm > shortest.distanceKm * MAX_ROUTE_LENGTH_RATIO) continue;
    if (routes.every((other) => isDistinctRoute(route, other)) && !hasRepeatedPlace(network, route))
      routes.push(route);
    if (routes.length > MAX_OTHER_ROUTES) break;
  }
  return routes;
}

/** Prefers the longest road that `otherRoute` does not use at all. */
function findViaRoad(route: Route, otherRoute: Route): Road | undefined {
  const scores = listDistinctKm(route, otherRoute).map((distinctKm, index) => {
    const isSharedRoad = otherRoute.roadIds.some((roadId) => roadId === route.roadIds[index]);
    return isSharedRoad ? distinctKm : distinctKm + route.distanceKm;
  });
  return route.legs[scores.indexOf(Math.max(...scores))]?.road;
}

/** Returns the roads that distinguish `route`, one of `routes`, from those before it; for the first, from the second. */
export function listViaRoads(route: Route, routes: readonly Route[]): Road[] {
  const index = routes.indexOf(route);
  const viaRoads = new Set<Road>();
  for (const otherRoute of index === 0 ? routes.slice(1, 2) : routes.slice(0, index)) {
    if ([...viaRoads].some((road) => !otherRoute.roadIds.includes(road.id))) continue;
    const viaRoad = findViaRoad(route, otherRoute);
    if (viaRoad) viaRoads.add(viaRoad);
  }
  return [...viaRoads];
}
