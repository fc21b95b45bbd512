/** Lookups on one road: its toll gates, phone numbers and direction labels, and search by name. */
import { matchSorter } from 'match-sorter';
import type { Direction, Gate, Road } from '../schemas';
import type { TollNetwork } from './tollNetwork';

export interface RoadContact {
  label: string;
  number: string;
}

/** Returns the road's gates in direction A, without junctions. */
export function listTollGates(network: TollNetwork, road: Road): Gate[] {
  return (network.gatesByRoadId.get(road.id) ?? []).filter((gate) => gate.placement !== 'junction');
}

/** Returns distinct numbers, most specific first: the road's own, the operator's lines, its general number. */
export function listRoadContacts(network: TollNetwork, road: Pick<Road, 'id' | 'operatorId'>): RoadContact[] {
  const operator = network.operatorsById.get(road.operatorId);
  const contacts: RoadContact[] = [
    ...network.callCentres.filter((centre) => centre.roadIds.includes(road.id)),
    ...network.callCentres.filter(
      (centre) => centre.operatorId === road.operatorId && !centre.roadIds.length,
    ),
    ...(operator?.callCentre ? [{ label: operator.name, number: operator.callCentre }] : []),
  ];
  return contacts
    .filter((contact, index) => contacts.findIndex((other) => other.number === contact.number) === index)
    .map(({ label, number }) => ({ label, number }));
}

/** Returns the destination that `direction` leads to, if it is one carriageway and the road names it. */
export function getDestination(road: Road, direction: Direction | undefined): string | undefined {
  if (direction === 'A') return road.towardsA;
  if (direction === 'B') return road.towardsB;
  return undefined;
}

/** Replaces dashes with spaces, because keyboards have no en dash and "jakarta cikampek" must match. */
export function toSearchText(text: string): string {
  return text.replace(/[\s–—-]+/g, ' ').trim();
}

/** Lower-cases `query` and drops the prefixes that signs use and names omit, as in "GT Pasteur" or "tol Cipali". */
export function normalizeQuery(query: string): string {
  return toSearchText(query)
    .toLowerCase()
    .replace(/^(?:(?:gt|gerbang|pintu|exit|jalan|tol) )+/, '');
}

/** Returns the road's two destinations and the cities of its gates. */
export function listRoadCities(road: Road, gates: readonly Gate[] = []): string[] {
  return [road.towardsA, road.towardsB, ...gates.map((gate) => gate.city)].filter(
    (city) => city !== undefined,
  );
}

/** Returns the roads whose name, alias or city contains `query`, best match first; all by name if it is blank. */
export function searchRoads(
  roads: readonly Road[],
  query: string,
  gatesByRoadId?: TollNetwork['gatesByRoadId'],
): Road[] {
  return matchSorter(roads, normalizeQuery(query), {
    keys: [
      (road) => toSearchText(road.name),
      (road) => (road.aliases ?? []).map(toSearchText),
      {
        key: (road) => listRoadCities(road, gatesByRoadId?.get(road.id)),
        maxRanking: matchSorter.rankings.CONTAINS,
      },
    ],
    threshold: matchSorter.rankings.CONTAINS,
    keepDiacritics: true,
    baseSort: (left, right) => (left.item.name < right.item.name ? -1 : 1),
  });
}
