/** The call centre directory: every road and operator with its numbers, and search over it. */
import { listRoadCities, listRoadContacts, memoizeByObject, normalizeQuery, toSearchText } from '../network';
import type { RoadContact, TollNetwork } from '../network';
import type { Operator, Road } from '../schemas';

export interface DirectoryEntry {
  key: string;
  /** The road's name, or that of an operator without a road. */
  name: string;
  /** Set on a road's entry. */
  operatorName?: string;
  contacts: RoadContact[];
}

interface IndexedEntry extends DirectoryEntry {
  searchText: string;
}

function indexEntry(entry: DirectoryEntry, extraTerms: readonly string[] = []): IndexedEntry {
  const contactTerms = entry.contacts.flatMap(({ label, number }) => [
    label,
    number,
    number.replace(/\D/g, ''),
  ]);
  const terms = [entry.name, entry.operatorName, ...extraTerms, ...contactTerms];
  return { ...entry, searchText: toSearchText(terms.join(' ')).toLowerCase() };
}

function createRoadEntry(network: TollNetwork, road: Road): IndexedEntry {
  const operatorName = network.operatorsById.get(road.operatorId)?.name;
  const contacts = listRoadContacts(network, road);
  const extraTerms = [...(road.aliases ?? []), ...listRoadCities(road, network.gatesByRoadId.get(road.id))];
  return indexEntry({ key: `road:${road.id}`, name: road.name, operatorName, contacts }, extraTerms);
}

function createOperatorEntry(network: TollNetwork, { id, name }: Operator): IndexedEntry {
  // No road has an empty id, so this selects only the operator's general numbers.
  const contacts = listRoadContacts(network, { id: '', operatorId: id });
  return indexEntry({ key: `operator:${id}`, name, contacts });
}

const getDirectory = memoizeByObject((network: TollNetwork) => {
  const roadOperatorIds = new Set(network.roads.map((road) => road.operatorId));
  const operatorEntries = network.operators
    .filter((operator) => !roadOperatorIds.has(operator.id))
    .map((operator) => createOperatorEntry(network, operator))
    .filter((entry) => entry.contacts.length > 0);
  // An open road is listed even without a number, so a driver on it learns that none is known.
  const roadEntries = network.roads.flatMap((road) => {
    const entry = createRoadEntry(network, road);
    return road.status !== 'construction' || entry.contacts.length > 0 ? entry : [];
  });
  return [...roadEntries, ...operatorEntries].sort((left, right) =>
    left.searchText < right.searchText ? -1 : 1,
  );
});

/** Returns the entries that hold every word of `query`: name prefix matches first, then by name. */
export function searchCallDirectory(network: TollNetwork, query: string): DirectoryEntry[] {
  const phrase = normalizeQuery(query);
  const words = phrase.split(' ');
  const matches = getDirectory(network).filter(({ searchText }) =>
    words.every((word) => searchText.includes(word)),
  );
  const hasNamePrefix = (entry: IndexedEntry): boolean => entry.searchText.startsWith(phrase);
  return [...matches.filter(hasNamePrefix), ...matches.filter((entry) => !hasNamePrefix(entry))];
}
