/** The form fields of each content kind, in the order shown. The record schemas hold the limits. */
import {
  directionSchema,
  FACILITIES,
  gatePlacementSchema,
  gateSystemSchema,
  liveKindSchema,
  restAreaTypeSchema,
  roadStatusSchema,
  severitySchema,
  timeZoneSchema,
  weatherConditionSchema,
} from '@lajur/core/schemas';
import type { ContentRecord } from '@lajur/core/schemas';
import { LIVE_DEFAULTS } from './liveDefaults';
import type { EditorKind } from './sections';

export type FieldType =
  | 'text'
  | 'longText'
  | 'lines'
  | 'phone'
  | 'url'
  | 'decimal'
  | 'km'
  | 'kmBreaks'
  | 'latitude'
  | 'longitude'
  | 'dateTime'
  | 'expiry'
  | 'boolean'
  | 'select'
  | 'radio'
  | 'checkboxes'
  | 'reference'
  | 'references';

export type FieldName<Kind extends EditorKind = EditorKind> = Kind extends unknown
  ? keyof ContentRecord<Kind> & string
  : never;
export type FieldValues = Partial<Record<FieldName, unknown>>;

export interface EditorField<Name extends string = FieldName> {
  name: Name;
  type: FieldType;
  choices?: readonly string[];
  /** The choice that a new record, or a record without the field, shows. */
  initial?: string | boolean;
  /** Makes the field optional: returns its value when it is left blank, from the fields before it. */
  getBlankValue?: (values: FieldValues) => unknown;
}

const OPTIONAL = { getBlankValue: (): undefined => undefined };
const NULLABLE = { getBlankValue: (): null => null };
const EMPTY_STRING_DEFAULT = { getBlankValue: (): string => '' };

const NAME = { name: 'name', type: 'text' } as const;
const OPERATOR = { name: 'operatorId', type: 'reference' } as const;
const ROAD = { name: 'roadId', type: 'reference' } as const;
const KM_MARKER = { name: 'kmMarker', type: 'km' } as const;
const ALIASES = { name: 'aliases', type: 'lines', ...OPTIONAL } as const;
const DIRECTION = { name: 'direction', type: 'radio', choices: directionSchema.options } as const;

export const EDITOR_FIELDS: Record<EditorKind, EditorField[]> = {
  operators: [
    NAME,
    { name: 'callCentre', type: 'phone', ...EMPTY_STRING_DEFAULT },
    { name: 'complaintsEnabled', type: 'boolean', initial: true },
  ],
  roads: [
    NAME,
    OPERATOR,
    { name: 'status', type: 'radio', choices: roadStatusSchema.options },
    { name: 'lengthKm', type: 'decimal' },
    { name: 'timeZone', type: 'select', choices: timeZoneSchema.options, initial: 'WIB' },
    { name: 'kmStart', type: 'km', ...OPTIONAL },
    { name: 'kmEnd', type: 'km', ...OPTIONAL },
    { name: 'towardsA', type: 'text', ...OPTIONAL },
    { name: 'towardsB', type: 'text', ...OPTIONAL },
    { name: 'network', type: 'text', ...OPTIONAL },
    { name: 'fareGroup', type: 'text', ...OPTIONAL },
    ALIASES,
    { name: 'kmBreaks', type: 'kmBreaks', ...OPTIONAL },
    { name: 'surveyed', type: 'boolean' },
  ],
  gates: [
    NAME,
    ROAD,
    KM_MARKER,
    { name: 'city', type: 'text', ...OPTIONAL },
    { name: 'system', type: 'radio', choices: gateSystemSchema.options },
    { name: 'placement', type: 'radio', choices: gatePlacementSchema.options, initial: 'mainline' },
    { name: 'lat', type: 'latitude', ...NULLABLE },
    { name: 'lng', type: 'longitude', ...NULLABLE },
    { name: 'links', type: 'references', ...OPTIONAL },
    ALIASES,
  ],
  restAreas: [
    NAME,
    ROAD,
    KM_MARKER,
    { name: 'type', type: 'select', choices: restAreaTypeSchema.options, initial: 'unknown' },
    DIRECTION,
    { name: 'lat', type: 'latitude' },
    { name: 'lng', type: 'longitude' },
    { name: 'facilities', type: 'checkboxes', choices: FACILITIES, getBlankValue: () => [] },
    { name: 'facilitiesComplete', type: 'boolean', initial: true },
  ],
  callCentres: [
    { name: 'label', type: 'text' },
    { name: 'number', type: 'phone' },
    OPERATOR,
    { name: 'roadIds', type: 'references', getBlankValue: () => [] },
  ],
  relatedApps: [
    NAME,
    OPERATOR,
    { name: 'description', type: 'longText' },
    { name: 'storeUrlAndroid', type: 'url', ...EMPTY_STRING_DEFAULT },
    { name: 'storeUrlIos', type: 'url', ...EMPTY_STRING_DEFAULT },
  ],
  liveItems: [
    ROAD,
    { name: 'kind', type: 'radio', choices: liveKindSchema.options },
    { name: 'kmFrom', type: 'km' },
    { name: 'kmTo', type: 'km', getBlankValue: ({ kmFrom }) => kmFrom },
    { ...DIRECTION, initial: 'both' },
    { name: 'text', type: 'longText', getBlankValue: ({ kind }) => LIVE_DEFAULTS[String(kind)]?.text },
    { name: 'expiresAt', type: 'expiry' },
    {
      name: 'severity',
      type: 'select',
      choices: severitySchema.options,
      getBlankValue: ({ kind }) => LIVE_DEFAULTS[String(kind)]?.severity,
    },
  ],
  news: [
    { name: 'title', type: 'text' },
    { name: 'publishedAt', type: 'dateTime' },
    { name: 'summary', type: 'longText', ...EMPTY_STRING_DEFAULT },
    { name: 'url', type: 'url' },
    { name: 'imageUrl', type: 'url', ...EMPTY_STRING_DEFAULT },
  ],
  forecasts: [
    ROAD,
    { name: 'segment', type: 'text' },
    { name: 'time', type: 'dateTime' },
    { ...KM_MARKER, ...OPTIONAL },
    { name: 'condition', type: 'radio', choices: weatherConditionSchema.options },
    { name: 'tempC', type: 'decimal' },
    { name: 'rainProb', type: 'decimal', ...NULLABLE },
    { name: 'source', type: 'text', ...OPTIONAL },
  ],
} satisfies { [Kind in EditorKind]: EditorField<FieldName<Kind>>[] };
