/** The ten content kinds: their record schemas and endpoint paths. */
import { forecastSchema, liveItemSchema, newsItemSchema } from './feeds';
import type { Forecast, LiveItem, NewsItem } from './feeds';
import {
  callCentreSchema,
  gateSchema,
  operatorSchema,
  relatedAppSchema,
  restAreaSchema,
  roadSchema,
  tariffSchema,
} from './reference';
import type { CallCentre, Gate, Operator, RelatedApp, RestArea, Road, Tariff } from './reference';

export interface ReferenceData {
  operators: Operator[];
  roads: Road[];
  gates: Gate[];
  tariffs: Tariff[];
  restAreas: RestArea[];
  callCentres: CallCentre[];
  relatedApps: RelatedApp[];
}

export interface Content extends ReferenceData {
  liveItems: LiveItem[];
  news: NewsItem[];
  forecasts: Forecast[];
}

export type ReferenceKind = keyof ReferenceData;
export type ContentKind = keyof Content;
export type ContentRecord<Kind extends ContentKind = ContentKind> = Content[Kind][number];

/** In dependency order: a kind refers only to itself and to kinds before it. */
export const REFERENCE_KINDS = [
  'operators',
  'roads',
  'gates',
  'tariffs',
  'restAreas',
  'callCentres',
  'relatedApps',
] as const satisfies readonly ReferenceKind[];

export const CONTENT_KINDS = [
  ...REFERENCE_KINDS,
  'liveItems',
  'news',
  'forecasts',
] as const satisfies readonly ContentKind[];

/** Strict schemas, for records that are about to be published. */
export const RECORD_SCHEMAS = {
  operators: operatorSchema,
  roads: roadSchema,
  gates: gateSchema,
  tariffs: tariffSchema,
  restAreas: restAreaSchema,
  callCentres: callCentreSchema,
  relatedApps: relatedAppSchema,
  liveItems: liveItemSchema,
  news: newsItemSchema,
  forecasts: forecastSchema,
} as const;

export const CONTENT_PATHS: Record<ContentKind, string> = {
  operators: '/operators',
  roads: '/roads',
  gates: '/gates',
  tariffs: '/tariffs',
  restAreas: '/rest-areas',
  callCentres: '/call-centres',
  relatedApps: '/related-apps',
  liveItems: '/live',
  news: '/news',
  forecasts: '/forecasts',
};

/** The seven reference responses are one consistent set only if this header is equal on all of them. */
export const REVISION_HEADER = 'x-content-revision';
