/** The places along a road where a driver can stop or leave it. */
import { listTollGates, toChainageKm } from '../network';
import type { TollNetwork } from '../network';
import type { Gate, RestArea, Road } from '../schemas';

/** Returns the road's gates and rest areas in direction A. A junction is not a stop. */
export function listRoadStops(network: TollNetwork, road: Road): (Gate | RestArea)[] {
  const gates = listTollGates(network, road);
  return [...gates, ...(network.restAreasByRoadId.get(road.id) ?? [])].sort(
    (left, right) => toChainageKm(road, left.kmMarker) - toChainageKm(road, right.kmMarker),
  );
}
