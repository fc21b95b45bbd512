/** How each type of field is read from a cell and written to one. */
import { callCentreNumberSchema, httpsUrlSchema, idSchema, roadSchema } from '@lajur/core/schemas';
import type { LineString, Road, TimeZone } from '@lajur/core/schemas';
import type { ZodType } from 'zod';
import { splitWords } from '../names';
import type { ProblemCode } from '../problemMessages';
import { parseDate, parseDateTime } from './dates';
import { formatList, parseEach, parseList } from './lists';
import { parseAmount, parseDecimal, parseKm } from './numbers';
import { parseVehicleClasses } from './vehicleClasses';

export interface CellType<Value = unknown> {
  /** Returns null when `text` is not of this type. */
  parse(text: string, timeZone?: TimeZone): Value | null;
  /** Omitted where the value is written as it is. */
  format?(value: Value): string;
  errorCode: ProblemCode;
  choices?: string;
}

type KmBreak = NonNullable<Road['kmBreaks']>[number];

function defineType<Value>(errorCode: ProblemCode, parse: CellType<Value>['parse']): CellType<Value> {
  return { errorCode, parse };
}

function defineSchemaType(errorCode: ProblemCode, schema: ZodType<string>): CellType<string> {
  return defineType(errorCode, (text) => schema.safeParse(text).data ?? null);
}

/** `synonyms` maps each value to its other spellings, separated by commas. */
export function defineChoice(synonyms: Record<string, string>): CellType<string> {
  const valuesBySpelling = new Map(
    Object.entries(synonyms).flatMap(([value, spellings]) =>
      [value, ...spellings.split(',')].map((spelling) => [splitWords(spelling).join(''), value] as const),
    ),
  );
  return {
    errorCode: 'invalid_choice',
    choices: Object.keys(synonyms).join(', '),
    parse: (text) => valuesBySpelling.get(splitWords(text).join('')) ?? null,
  };
}

export function defineChoiceList(synonyms: Record<string, string>): CellType<string[]> {
  const choice = defineChoice(synonyms);
  return {
    ...choice,
    format: formatList,
    parse(text) {
      const values = parseEach(parseList(text.replace(/[,;\n]/g, '|')), (item) => choice.parse(item));
      return values && [...new Set(values)];
    },
  };
}

function parseKmBreak(text: string): KmBreak | null {
  const markers = text.split('>').map((marker) => marker.trim());
  const [lastKm, nextKm] = parseEach(markers, parseKm) ?? [];
  return lastKm !== undefined && nextKm !== undefined && markers.length === 2 ? { lastKm, nextKm } : null;
}

function parsePhone(text: string): string | null {
  const number = text.replace(/^'/, '');
  // Short codes have at most seven digits, so a longer number without 0 or + has lost its first character.
  return /^[1-9]\d{7,}$/.test(number) ? null : (callCentreNumberSchema.safeParse(number).data ?? null);
}

function parseCoordinate(text: string): number | null {
  return parseDecimal(text.replace(/°$/, ''));
}

function parseLineString(text: string): LineString | null {
  try {
    return roadSchema.shape.geometry.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

const BOOLEAN_CHOICE = defineChoice({ true: 'ya, y, yes, benar, 1', false: 'tidak, n, no, salah, 0' });

export const TEXT = defineType('invalid_value', (text) => text);
export const TEXT_LIST: CellType<string[]> = {
  errorCode: 'invalid_value',
  parse: parseList,
  format: formatList,
};
export const ID = defineSchemaType('invalid_id', idSchema);
export const HTTPS_URL = defineSchemaType('invalid_url', httpsUrlSchema);
export const PHONE = defineType('invalid_phone', parsePhone);
export const AMOUNT = defineType('invalid_amount', parseAmount);
export const MEASUREMENT = defineType('invalid_number', (text) =>
  parseDecimal(text.replace(/\s?(?:%|°C?)$/i, '')),
);
export const COORDINATE = defineType('invalid_number', parseCoordinate);
export const LINE_STRING = defineType('invalid_line_string', parseLineString);
export const KM = defineType('invalid_km', parseKm);
export const DATE = defineType('invalid_date', parseDate);
export const DATE_TIME = defineType('invalid_date_time', parseDateTime);
export const CLASSES = { ...defineType('invalid_choice', parseVehicleClasses), choices: 'I, II, III, IV, V' };

export const BOOLEAN: CellType<boolean> = {
  errorCode: BOOLEAN_CHOICE.errorCode,
  choices: BOOLEAN_CHOICE.choices,
  parse(text) {
    const value = BOOLEAN_CHOICE.parse(text);
    return value === null ? null : value === 'true';
  },
};

export const KM_BREAKS: CellType<KmBreak[]> = {
  errorCode: 'invalid_km_breaks',
  parse: (text) => parseEach(parseList(text), parseKmBreak),
  format: (breaks) => formatList(breaks.map(({ lastKm, nextKm }) => `${lastKm}>${nextKm}`)),
};
