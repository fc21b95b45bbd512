/** A record's stored form, key and version. */
import { createHash } from 'node:crypto';
import type { ContentKind, ContentRecord, LineString } from '@lajur/core/schemas';
import { DATE_TIME_FIELDS, getFieldValue, listFields, TABLES } from './tables';

/** Five decimals are about one metre. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(5));
}

function normalizeValue(field: string, value: unknown): unknown {
  if (typeof value === 'string' && DATE_TIME_FIELDS.has(field)) return new Date(value).toJSON();
  if (typeof value === 'number' && (field === 'lat' || field === 'lng')) return roundCoordinate(value);
  if (field === 'geometry') {
    const { type, coordinates } = value as LineString;
    return { type, coordinates: coordinates.map((position) => position.map(roundCoordinate)) };
  }
  return value;
}

/**
 * Returns `record` as it is stored and loaded: fields in schema order, times in UTC, coordinates with
 * five decimals, and no optional field that is empty or equal to its default.
 */
export function normalizeRecord<Kind extends ContentKind>(
  kind: Kind,
  record: ContentRecord<Kind>,
): ContentRecord<Kind> {
  const { defaults } = TABLES[kind];
  const normalized: Record<string, unknown> = {};
  for (const { name, isOptional } of listFields(kind)) {
    const value = getFieldValue(record, name);
    const isEmpty = value === undefined || (Array.isArray(value) && value.length === 0);
    if (isOptional && (isEmpty || value === defaults?.[name])) continue;
    normalized[name] = normalizeValue(name, value);
  }
  return normalized as ContentRecord<Kind>;
}

/** Returns the record's id or, for tariffs and forecasts, its key fields joined by `|`. */
export function getRecordKey<Kind extends ContentKind>(kind: Kind, record: ContentRecord<Kind>): string {
  return TABLES[kind].keyFields.map((field) => normalizeValue(field, getFieldValue(record, field))).join('|');
}

/** `updatedAt` is omitted because it is the result of a change and never a change itself. */
function serializeRecord(kind: ContentKind, record: ContentRecord): string {
  return JSON.stringify({ ...normalizeRecord(kind, record), updatedAt: undefined });
}

export function isSameRecord<Kind extends ContentKind>(
  kind: Kind,
  left: ContentRecord<Kind>,
  right: ContentRecord<Kind>,
): boolean {
  return serializeRecord(kind, left) === serializeRecord(kind, right);
}

/** Returns a hash of the record's content, for optimistic locking through `expectedVersions`. */
export function getRecordVersion<Kind extends ContentKind>(kind: Kind, record: ContentRecord<Kind>): string {
  return createHash('sha256').update(serializeRecord(kind, record)).digest('hex').slice(0, 20);
}

/** Returns the record's display name or, for tariffs and forecasts, its key fields. */
export function getRecordLabel(kind: ContentKind, record: ContentRecord): string {
  if ('name' in record) return record.name;
  if ('label' in record) return record.label;
  if ('title' in record) return record.title;
  if ('text' in record) return record.text;
  return getRecordKey(kind, record).replaceAll('|', ' ');
}
