/** Reads a table that has a row per record. A column that the table lacks leaves its field as it was. */
import type { ContentKind, ContentRecord, LineString, TimeZone } from '@lajur/core/schemas';
import { forEachInBatches } from '../../batches';
import { getRecordKey } from '../../db/records';
import { parseEach } from '../cells/lists';
import { NameResolver } from '../nameResolver';
import { stageFields } from '../staging';
import type { ImportContext } from '../staging';
import type { NamedKind } from '../types';
import { COLUMNS } from './columns';
import type { Column } from './columns';
import { createIdentityFinder } from './recordIds';
import type { Table } from './table';
import type { TableRow } from './tableRow';

type Fields = Record<string, unknown>;

function getEmptyFields(columns: Column[]): Fields {
  return Object.fromEntries(columns.map(({ field, emptyValue }) => [field, emptyValue]));
}

function getNewRecordFields(kind: ContentKind, nowMs: number): Fields {
  const fields = getEmptyFields(COLUMNS[kind].filter(({ emptyValue }) => emptyValue !== undefined));
  return kind === 'roads' ? { ...fields, updatedAt: new Date(nowMs).toISOString() } : fields;
}

/**
 * `declaredIds` holds `kind id` for each row of the import. Such a reference is valid before its row is
 * read (gates link to later gates), and is not reported again when that row has an error.
 */
export async function readRecordTable(
  table: Table,
  context: ImportContext,
  declaredIds: ReadonlySet<string>,
): Promise<void> {
  const { kind } = table;
  const { draft, options, nowMs } = context;
  const resolver = new NameResolver(context);
  const findIdentity = createIdentityFinder(context, kind);
  const columns = COLUMNS[kind].filter(({ field }) => table.columns.has(field));
  const hasField = (name: string): boolean => COLUMNS[kind].some(({ field }) => field === name);

  function resolveId(target: NamedKind, name: string, { location }: TableRow): string | null {
    if (declaredIds.has(`${target} ${name}`)) return name;
    return resolver.resolveName({ kind: target, name, location })?.id ?? null;
  }

  function readValue(row: TableRow, { field, type, references }: Column, timeZone?: TimeZone): unknown {
    const value = row.parseCell(field, type, timeZone);
    if (!references) return value;
    const resolveReference = (name: string): string | null => resolveId(references, name, row);
    return Array.isArray(value) ? parseEach(value, resolveReference) : resolveReference(String(value));
  }

  function readFields(row: TableRow): Fields | null {
    const fields: Fields = {};
    if (options.road && hasField('roadId') && !row.getText('roadId')) {
      fields.roadId = resolveId('roads', options.road, row);
    }
    for (const column of columns.filter(({ field }) => row.getText(field))) {
      fields[column.field] = readValue(
        row,
        column,
        draft.getRecord('roads', String(fields.roadId))?.timeZone,
      );
    }
    if (Object.values(fields).includes(null)) return null;
    const allFields = { ...getEmptyFields(columns), ...fields };
    const geometry = allFields.geometry as LineString | undefined;
    return geometry ? { ...allFields, surveyed: geometry.coordinates.length > 1 } : allFields;
  }

  await forEachInBatches(table.rows, (row) => {
    const fields = readFields(row);
    if (!fields) return;
    const identity = hasField('id') && !fields.id ? findIdentity(fields, row) : {};
    if (!identity) return;
    Object.assign(fields, identity);
    const existing = draft.getRecord(kind, getRecordKey(kind, fields as ContentRecord));
    // The store stamps a changed road; a file's time only restores a road into a database that lacks it.
    if (existing || !fields.updatedAt) delete fields.updatedAt;
    stageFields(context, kind, { ...(existing ?? getNewRecordFields(kind, nowMs)), ...fields }, row.location);
  });
}
