/** How each content kind is stored. Table and column names are the kind and field names in snake case. */
import { memoizeByObject } from '@lajur/core/network';
import { RECORD_SCHEMAS } from '@lajur/core/schemas';
import type { ContentKind, ContentRecord } from '@lajur/core/schemas';
import type { ZodObject, ZodType } from 'zod';

export type ReferencedKind = 'operators' | 'roads' | 'gates';

interface TableDefinition<Field extends string = string> {
  /** The primary key, which is also the sort order. */
  keyFields: Field[];
  /** Fields that hold the id, or a list of ids, of another record. */
  references?: { field: Field; target: ReferencedKind }[];
  /** Values that an absent optional field stands for. They are stored as NULL. */
  defaults?: Partial<Record<Field, string | boolean>>;
  /** A list of ids that is stored in a join table, so that foreign keys cover it. */
  joinTable?: { field: Field; name: string; ownerColumn: string; valueColumn: string };
}

const OPERATOR_REFERENCE = { field: 'operatorId', target: 'operators' } as const;
const ROAD_REFERENCE = { field: 'roadId', target: 'roads' } as const;

export const TABLES: Record<ContentKind, TableDefinition> = {
  operators: { keyFields: ['id'] },
  roads: {
    keyFields: ['id'],
    references: [OPERATOR_REFERENCE],
    defaults: { timeZone: 'WIB', surveyed: false },
  },
  gates: {
    keyFields: ['id'],
    references: [ROAD_REFERENCE, { field: 'links', target: 'gates' }],
    defaults: { placement: 'mainline' },
    joinTable: { field: 'links', name: 'gate_links', ownerColumn: 'gate_id', valueColumn: 'linked_gate_id' },
  },
  tariffs: {
    keyFields: ['roadId', 'fromGateId', 'toGateId', 'effectiveFrom', 'class'],
    references: [
      ROAD_REFERENCE,
      { field: 'fromGateId', target: 'gates' },
      { field: 'toGateId', target: 'gates' },
    ],
    defaults: { approximate: false },
  },
  restAreas: { keyFields: ['id'], references: [ROAD_REFERENCE], defaults: { facilitiesComplete: true } },
  callCentres: {
    keyFields: ['id'],
    references: [OPERATOR_REFERENCE, { field: 'roadIds', target: 'roads' }],
    joinTable: {
      field: 'roadIds',
      name: 'call_centre_roads',
      ownerColumn: 'call_centre_id',
      valueColumn: 'road_id',
    },
  },
  relatedApps: { keyFields: ['id'], references: [OPERATOR_REFERENCE] },
  liveItems: { keyFields: ['id'], references: [ROAD_REFERENCE], defaults: { direction: 'both' } },
  news: { keyFields: ['id'] },
  forecasts: { keyFields: ['roadId', 'segment', 'time'], references: [ROAD_REFERENCE] },
} satisfies { [Kind in ContentKind]: TableDefinition<keyof ContentRecord<Kind> & string> };

export const DATE_TIME_FIELDS: ReadonlySet<string> = new Set([
  'updatedAt',
  'postedAt',
  'expiresAt',
  'publishedAt',
  'time',
]);
export const DATE_FIELDS: ReadonlySet<string> = new Set(['effectiveFrom']);

export interface FieldDefinition {
  name: string;
  isOptional: boolean;
}

const listSchemaFields = memoizeByObject((schema: ZodObject): FieldDefinition[] =>
  Object.entries<ZodType>(schema.shape).map(([name, field]) => ({
    name,
    isOptional: field.type === 'optional',
  })),
);

/** Returns the fields of a `kind` record in schema order. */
export function listFields(kind: ContentKind): FieldDefinition[] {
  return listSchemaFields(RECORD_SCHEMAS[kind]);
}

export function getFieldValue(record: ContentRecord, field: string): unknown {
  return Reflect.get(record, field);
}

/** Returns `name` in snake case, as the database and the exported tables spell it. */
export function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
