/** Turns a record into the text that its form shows. */
import { toZonedDateTime } from '@lajur/core/formats';
import type { Content, Road, TimeZone } from '@lajur/core/schemas';
import { EDITOR_FIELDS } from './fields';
import type { EditorField, FieldName, FieldValues } from './fields';
import { DEFAULT_EXPIRY_HOURS } from './liveDefaults';
import type { EditorKind } from './sections';

/** The values that a form submits under each field's name. An expiry has a choice and then a time. */
export type FormValues = Partial<Record<FieldName, string[]>>;

export function getRoadTimeZone(content: Pick<Content, 'roads'>, roadId: string | undefined): TimeZone {
  return content.roads.find(({ id }) => id === roadId)?.timeZone ?? 'WIB';
}

export function formatField(field: EditorField, value: unknown, timeZone: TimeZone): string[] {
  if (field.type === 'expiry' && value === null) return ['never'];
  if (value === undefined || value === null || value === false) return [];
  switch (field.type) {
    case 'dateTime':
      return [toZonedDateTime(Date.parse(String(value)), timeZone)];
    case 'expiry':
      return ['custom', toZonedDateTime(Date.parse(String(value)), timeZone)];
    case 'lines':
      return [(value as string[]).join('\n')];
    case 'kmBreaks':
      return [
        (value as NonNullable<Road['kmBreaks']>)
          .map(({ lastKm, nextKm }) => `${lastKm} > ${nextKm}`)
          .join('\n'),
      ];
    default:
      return [value].flat().map(String);
  }
}

/** A value that equals what a blank field would give is shown blank, so it keeps following the other fields. */
export function toFormValues(kind: EditorKind, record: FieldValues, timeZone: TimeZone): FormValues {
  return Object.fromEntries(
    EDITOR_FIELDS[kind].map((field) => {
      const value = field.name in record ? record[field.name] : field.initial;
      return [field.name, value === field.getBlankValue?.(record) ? [] : formatField(field, value, timeZone)];
    }),
  );
}

/** Preselects `roadId`, or the only road or operator in `content`. */
export function getNewFormValues(
  kind: EditorKind,
  content: Content,
  roadId: string | undefined,
  nowMs: number,
): FormValues {
  const roads = content.roads.filter(({ id }) => !roadId || id === roadId);
  const getOnlyId = (records: { id: string }[]): string | undefined =>
    records.length === 1 ? records[0]?.id : undefined;
  const record = {
    roadId: getOnlyId(roads),
    operatorId: getOnlyId(content.operators),
    publishedAt: new Date(nowMs).toISOString(),
  };
  return { ...toFormValues(kind, record, 'WIB'), expiresAt: [String(DEFAULT_EXPIRY_HOURS)] };
}
