/** Gives a row without an id the id of the record that it describes, or a new one. */
import { groupBy } from '@lajur/core/network';
import type { ContentKind } from '@lajur/core/schemas';
import { listMatches } from '../nameResolver';
import { findSimilar, normalizeName, toSlug } from '../names';
import type { NamedRecord } from '../names';
import type { ImportContext } from '../staging';
import type { TableRow } from './tableRow';

const MIN_DUPLICATE_SIMILARITY = 0.8;
/** Comparing names is slow, and more new records than this are a bulk load and not typos. */
const MAX_COMPARED_ROW_COUNT = 200;

/** A record is identified by `nameField` among the records that share its `scopeFields`. */
const IDENTITIES: Partial<Record<ContentKind, { nameField: string; scopeFields: string[] }>> = {
  gates: { nameField: 'name', scopeFields: ['roadId'] },
  restAreas: { nameField: 'name', scopeFields: ['roadId'] },
  callCentres: { nameField: 'label', scopeFields: ['operatorId'] },
  liveItems: { nameField: 'text', scopeFields: ['roadId', 'postedAt'] },
  news: { nameField: 'title', scopeFields: ['publishedAt'] },
};

/** The function returns the identifying fields, or logs an error and returns null if several records fit. */
export function createIdentityFinder(
  { draft, log }: ImportContext,
  kind: ContentKind,
): (fields: object, row: TableRow) => Record<string, string> | null {
  const { nameField, scopeFields } = IDENTITIES[kind] ?? { nameField: 'name', scopeFields: [] };
  const getName = (fields: object): string => String(Reflect.get(fields, nameField) ?? '');
  const getScope = (fields: object): string =>
    scopeFields.map((field) => Reflect.get(fields, field)).join(' ');
  const recordsByScope = groupBy(
    draft
      .listRecords(kind)
      .flatMap((record): NamedRecord[] => ('id' in record ? [{ ...record, name: getName(record) }] : [])),
    getScope,
  );
  const newIdsByName = new Map<string, string>();

  function generateId(text: string): string {
    const slug = toSlug(text) || kind;
    let id = slug;
    for (let suffix = newIdsByName.size + 2; draft.getRecord(kind, id); suffix += 1) id = `${slug}-${suffix}`;
    return id;
  }

  return (fields, row) => {
    const [name, scope] = [getName(fields), getScope(fields)];
    const candidates = recordsByScope.get(scope) ?? [];
    const matches = listMatches(name, candidates);
    if (matches.length > 1) {
      row.addError(nameField, 'ambiguous_record', { ids: matches.map(({ id }) => id).join(', ') });
      return null;
    }
    // The row may spell the name differently or use an alias; renaming a record takes its id.
    if (matches[0]) return { id: matches[0].id, [nameField]: matches[0].name };

    const comparedRecords = newIdsByName.size < MAX_COMPARED_ROW_COUNT ? candidates : [];
    const [similar] = findSimilar(name, comparedRecords, MIN_DUPLICATE_SIMILARITY);
    if (similar) log.addWarning(row.location, 'similar_name', { name, otherName: similar.name });
    const key = `${scope} ${normalizeName(name)}`;
    const id = newIdsByName.get(key) ?? generateId(`${scope} ${name}`);
    newIdsByName.set(key, id);
    return { id };
  };
}
