/** Bulk SQL for the content tables. Identifiers come from `TABLES` and the schemas, never from input. */
import type { Content, ContentKind, ContentRecord } from '@lajur/core/schemas';
import type { PoolClient } from 'pg';
import { forEachInBatches, splitIntoBatches } from '../batches';
import { DATE_FIELDS, getFieldValue, listFields, TABLES, toSnakeCase } from './tables';
import type { FieldDefinition } from './tables';

function toIdentifier(name: string): string {
  return `"${toSnakeCase(name)}"`;
}

function getKeyColumns(kind: ContentKind): string {
  return TABLES[kind].keyFields.map(toIdentifier).join(', ');
}

function getSelectExpression(kind: ContentKind, { name: field, isOptional }: FieldDefinition): string {
  const { joinTable } = TABLES[kind];
  if (joinTable?.field === field) {
    const { name, ownerColumn, valueColumn } = joinTable;
    const list = `ARRAY(SELECT ${valueColumn}::text FROM ${name} WHERE ${ownerColumn} = record.id ORDER BY list_index)`;
    return isOptional ? `NULLIF(${list}, '{}')` : list;
  }
  // pg would parse a date as local midnight, which is the previous day in UTC.
  return DATE_FIELDS.has(field) ? `to_char(${toIdentifier(field)}, 'YYYY-MM-DD')` : toIdentifier(field);
}

function createRowConverter(fields: readonly FieldDefinition[]): (row: unknown[]) => object {
  // Ids and dates repeat in thousands of tariffs, so equal strings share one instance.
  const strings = new Map<string, string>();

  function convertValue(value: unknown): unknown {
    if (value instanceof Date) return value.toISOString();
    if (typeof value !== 'string') return value;
    if (!strings.has(value)) strings.set(value, value);
    return strings.get(value);
  }

  return (row) => {
    const record: Record<string, unknown> = {};
    fields.forEach(({ name, isOptional }, index) => {
      if (row[index] !== null || !isOptional) record[name] = convertValue(row[index]);
    });
    return record;
  };
}

export async function selectRecords<Kind extends ContentKind>(
  client: PoolClient,
  kind: Kind,
): Promise<Content[Kind]> {
  const fields = listFields(kind);
  const { rows } = await client.query<unknown[]>({
    text: `SELECT ${fields.map((field) => getSelectExpression(kind, field)).join(', ')}
           FROM ${toIdentifier(kind)} AS record ORDER BY ${getKeyColumns(kind)}`,
    rowMode: 'array',
  });
  const toRecord = createRowConverter(fields);
  const records: object[] = [];
  await forEachInBatches(rows, (row) => records.push(toRecord(row)));
  return records as Content[Kind];
}

/** Serializes `fields` of `records` under their column names, as the input of `json_populate_recordset`. */
function toRowsJson(records: readonly ContentRecord[], fields: readonly string[]): string {
  const columns = fields.map((field) => ({ field, name: toSnakeCase(field) }));
  return JSON.stringify(
    records.map((record) =>
      Object.fromEntries(columns.map(({ field, name }) => [name, getFieldValue(record, field)])),
    ),
  );
}

async function replaceJoinRows(
  client: PoolClient,
  kind: ContentKind,
  records: readonly ContentRecord[],
): Promise<void> {
  const { joinTable } = TABLES[kind];
  if (!joinTable) return;
  const { field, name, ownerColumn, valueColumn } = joinTable;
  const lists = records.map((record) => ({
    id: getFieldValue(record, 'id'),
    ids: getFieldValue(record, field),
  }));
  await client.query(`DELETE FROM ${name} WHERE ${ownerColumn} = ANY($1::text[])`, [
    lists.map(({ id }) => id),
  ]);
  await client.query(
    `INSERT INTO ${name} (${ownerColumn}, list_index, ${valueColumn})
     SELECT list.id, item.list_index, item.id
     FROM json_to_recordset($1) AS list(id text, ids text[]), unnest(list.ids) WITH ORDINALITY AS item(id, list_index)`,
    [JSON.stringify(lists)],
  );
}

export async function upsertRecords(
  client: PoolClient,
  kind: ContentKind,
  records: readonly ContentRecord[],
): Promise<void> {
  const table = toIdentifier(kind);
  const fields = listFields(kind)
    .map(({ name }) => name)
    .filter((name) => name !== TABLES[kind].joinTable?.field);
  const columns = fields.map(toIdentifier);
  for (const batch of splitIntoBatches(records)) {
    await client.query(
      `INSERT INTO ${table} (${columns.join(', ')})
       SELECT ${columns.join(', ')} FROM json_populate_recordset(NULL::${table}, $1)
       ON CONFLICT (${getKeyColumns(kind)})
       DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
      [toRowsJson(batch, fields)],
    );
    await replaceJoinRows(client, kind, batch);
  }
}

export async function deleteRecords(
  client: PoolClient,
  kind: ContentKind,
  records: readonly ContentRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const table = toIdentifier(kind);
  const keyColumns = getKeyColumns(kind);
  await client.query(
    `DELETE FROM ${table}
     WHERE (${keyColumns}) IN (SELECT ${keyColumns} FROM json_populate_recordset(NULL::${table}, $1))`,
    [toRowsJson(records, TABLES[kind].keyFields)],
  );
}
