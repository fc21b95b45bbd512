/** Turns one field's submitted text into its value. */
import { HOUR_MS, parseKmMarker } from '@lajur/core/formats';
import type { TimeZone } from '@lajur/core/schemas';
import { KM_BREAKS } from '../import/cells/cellTypes';
import { parseDateTime } from '../import/cells/dates';
import { parseDecimal } from '../import/cells/numbers';
import type { FieldErrorCode } from './fieldErrors';
import type { FieldType } from './fields';
import { EXPIRY_HOURS } from './liveDefaults';

/** Indonesia's extent, which catches swapped coordinates and most typing errors. */
const COORDINATE_RANGES = { latitude: { min: -11, max: 6 }, longitude: { min: 94, max: 142 } };

export type ParsedField = { value: unknown } | { code: FieldErrorCode };

export interface ParseContext {
  timeZone: TimeZone;
  nowMs: number;
}

function toParsedField(value: unknown, code: FieldErrorCode): ParsedField {
  return value === null ? { code } : { value };
}

function listDistinct(texts: string[]): string[] {
  return [...new Set(texts.map((text) => text.trim()).filter(Boolean))];
}

function parseExpiry([choice, time = '']: string[], { timeZone, nowMs }: ParseContext): ParsedField {
  if (choice === 'never') return { value: null };
  if (EXPIRY_HOURS.includes(Number(choice)))
    return { value: new Date(nowMs + Number(choice) * HOUR_MS).toISOString() };
  const expiresAt = parseDateTime(time, timeZone);
  return expiresAt && Date.parse(expiresAt) <= nowMs
    ? { code: 'pastExpiry' }
    : toParsedField(expiresAt, 'dateTime');
}

export function parseField(type: FieldType, texts: string[], context: ParseContext): ParsedField {
  const text = texts[0]?.trim() ?? '';
  switch (type) {
    case 'boolean':
      return { value: text === 'true' };
    case 'decimal':
      return toParsedField(parseDecimal(text), type);
    case 'km':
      return toParsedField(parseKmMarker(text), type);
    case 'kmBreaks':
      return toParsedField(KM_BREAKS.parse(text.replaceAll('\n', '|')), type);
    case 'latitude':
    case 'longitude': {
      const degrees = parseDecimal(text);
      const { min, max } = COORDINATE_RANGES[type];
      return degrees !== null && degrees >= min && degrees <= max ? { value: degrees } : { code: type };
    }
    case 'dateTime':
      return toParsedField(parseDateTime(text, context.timeZone), type);
    case 'expiry':
      return parseExpiry(texts, context);
    case 'lines':
      return { value: listDistinct(text.split('\n')) };
    case 'checkboxes':
    case 'references':
      return { value: listDistinct(texts) };
    default:
      return { value: text };
  }
}
