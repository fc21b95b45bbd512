/** Filters, searches and sorts the records of one kind. */
import { isExpired } from '@lajur/core/live';
import { toChainageKm } from '@lajur/core/network';
import type { Content } from '@lajur/core/schemas';
import type { EditorKind, EditorRecord } from '@/lib/editor/sections';
import { splitWords } from '@/lib/import/names';
import type { Query } from '@/lib/searchParams';
import { describeValue } from './describeValue';
import type { DisplayContext } from './displayContext';

const SEARCHED_FIELDS = [
  'name',
  'aliases',
  'city',
  'label',
  'title',
  'summary',
  'text',
  'segment',
  'number',
  'callCentre',
  'operatorId',
  'roadId',
  'roadIds',
  'links',
  'network',
  'kind',
  'facilities',
  'kmMarker',
  'kmFrom',
];

function getSearchText(record: EditorRecord, context: DisplayContext): string {
  const roadAliases = 'roadId' in record ? context.network.roadsById.get(record.roadId)?.aliases : undefined;
  const texts = SEARCHED_FIELDS.filter((name) => name in record).map((name) =>
    describeValue(record, name, context),
  );
  return splitWords([...texts, ...(roadAliases ?? [])].join(' ')).join(' ');
}

/** Records sort by `group`, then by `rank`. */
function getSortKey(
  record: EditorRecord,
  { network, nowMs }: DisplayContext,
): { group: string; rank: number } {
  if ('postedAt' in record)
    return { group: isExpired(record, nowMs) ? 'ended' : 'active', rank: -Date.parse(record.postedAt) };
  if ('publishedAt' in record) return { group: '', rank: -Date.parse(record.publishedAt) };
  if (!('roadId' in record)) return { group: 'label' in record ? record.label : record.name, rank: 0 };
  const road = network.roadsById.get(record.roadId);
  if ('segment' in record) return { group: `${road?.name} ${record.segment}`, rank: Date.parse(record.time) };
  return { group: road?.name ?? '', rank: toChainageKm(road ?? {}, record.kmMarker) };
}

/** `query.road` is a road id, and every word of `query.q` must occur in the record. */
export function listRecords(
  kind: EditorKind,
  content: Content,
  query: Query,
  context: DisplayContext,
): EditorRecord[] {
  const words = splitWords(query.q ?? '');
  const records: EditorRecord[] = content[kind];

  function isMatch(record: EditorRecord): boolean {
    if (query.road && 'roadId' in record && record.roadId !== query.road) return false;
    const searchText = words.length > 0 ? getSearchText(record, context) : '';
    return words.every((word) => searchText.includes(word));
  }

  return records
    .filter(isMatch)
    .map((record) => ({ record, ...getSortKey(record, context) }))
    .sort((left, right) => left.group.localeCompare(right.group) || left.rank - right.rank)
    .map(({ record }) => record);
}
