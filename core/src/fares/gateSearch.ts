/** The gates that a driver can choose, listed by road or found by name, alias, city or road. */
import { groupBy, listTollGates, memoizeByObject, normalizeQuery, toSearchText } from '../network';
import type { TollNetwork } from '../network';
import type { Gate, Road } from '../schemas';
import { getPlaceId } from './places';

/** The network name of roads that have none. */
export const UNNAMED_NETWORK = '';

interface RoadGates {
  road: Road;
  /** In km order, without junctions. */
  gates: Gate[];
}

/** Each text is lower case with a space before every word, so `includes(' bek')` tests for a word prefix. */
interface SearchEntry {
  gate: Gate;
  nameText: string;
  aliasText: string;
  cityText: string;
  allText: string;
}

export function getNetworkName(road: Road): string {
  return road.network ?? UNNAMED_NETWORK;
}

const getRoadGatesByNetworkName = memoizeByObject((network: TollNetwork): Map<string, RoadGates[]> => {
  const roadGates = network.roads
    .filter((road) => road.status !== 'construction')
    .sort((left, right) => (left.name < right.name ? -1 : 1))
    .map((road) => ({ road, gates: listTollGates(network, road) }))
    .filter(({ gates }) => gates.length > 0);
  return groupBy(roadGates, ({ road }) => getNetworkName(road));
});

/** Returns the road networks that have a gate to choose, the one with the most roads first. */
export function listNetworkNames(network: TollNetwork): string[] {
  return [...getRoadGatesByNetworkName(network)]
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([networkName]) => networkName);
}

/** Returns the roads of `networkName` by name. */
export function listGatesByRoad(network: TollNetwork, networkName: string): readonly RoadGates[] {
  return getRoadGatesByNetworkName(network).get(networkName) ?? [];
}

function toWordText(text: string | undefined): string {
  return text ? ` ${toSearchText(text).toLowerCase()}` : '';
}

const listSearchEntries = memoizeByObject(({ road, gates }: RoadGates): SearchEntry[] => {
  const roadText = toWordText(road.name) + toWordText(road.aliases?.join(' '));
  return gates.map((gate) => {
    const nameText = toWordText(gate.name);
    const aliasText = toWordText(gate.aliases?.join(' '));
    const cityText = toWordText(gate.city);
    return { gate, nameText, aliasText, cityText, allText: nameText + aliasText + cityText + roadText };
  });
});

/** Lower is better. */
function rankEntry(entry: SearchEntry, queryText: string): number {
  if (entry.nameText === queryText) return 0;
  if (entry.nameText.startsWith(queryText)) return 1;
  if (entry.nameText.includes(queryText)) return 2;
  if (entry.aliasText.includes(queryText)) return 3;
  if (entry.cityText.includes(queryText)) return 4;
  return entry.allText.includes(queryText) ? 5 : 6;
}

function filterEntries(
  network: TollNetwork,
  networkNames: readonly string[],
  terms: readonly string[],
): SearchEntry[] {
  return networkNames
    .flatMap((networkName) => listGatesByRoad(network, networkName))
    .flatMap((roadGates) => {
      let entries = listSearchEntries(roadGates);
      for (const term of terms) entries = entries.filter((entry) => entry.allText.includes(term));
      return entries;
    });
}

/** Word prefixes on any road network come before substrings, so that "Medan" does not find Sumedang. */
function findEntries(network: TollNetwork, words: readonly string[], preferredName?: string): SearchEntry[] {
  const allNames = listNetworkNames(network);
  const scopes = preferredName === undefined ? [allNames] : [[preferredName], allNames];
  for (const terms of [words.map((word) => ` ${word}`), words]) {
    for (const networkNames of scopes) {
      const entries = filterEntries(network, networkNames, terms);
      if (entries.length > 0) return entries;
    }
  }
  return [];
}

/**
 * Returns one gate per place that has every word of `query` in its name, aliases, city or road, best match
 * first. Other road networks are searched only when `preferredNetworkName` has no match.
 */
export function searchGates(network: TollNetwork, query: string, preferredNetworkName?: string): Gate[] {
  const queryText = toWordText(normalizeQuery(query));
  const gatesByRank: Gate[][] = [];
  for (const entry of findEntries(network, queryText.split(' ').filter(Boolean), preferredNetworkName)) {
    const rank = rankEntry(entry, queryText);
    gatesByRank[rank] ??= [];
    gatesByRank[rank].push(entry.gate);
  }

  const seenPlaceIds = new Set<string>();
  return gatesByRank.flat().filter((gate) => {
    const placeId = getPlaceId(network, gate.id);
    const isFirstOfPlace = !seenPlaceIds.has(placeId);
    seenPlaceIds.add(placeId);
    return isFirstOfPlace;
  });
}

/** Returns one gate per place, without junctions and roads under construction. */
export const listSelectableGates = memoizeByObject((network: TollNetwork): readonly Gate[] =>
  searchGates(network, ''),
);
