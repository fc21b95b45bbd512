/** The seven reference record types. Optional fields extend the base data model. */
import { z } from 'zod';
import {
  aliasesSchema,
  callCentreNumberSchema,
  dateSchema,
  dateTimeSchema,
  directionSchema,
  httpsUrlSchema,
  idSchema,
  kmMarkerSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
} from './fields';

export const timeZoneSchema = z.enum(['WIB', 'WITA', 'WIT']);
export type TimeZone = z.infer<typeof timeZoneSchema>;

export const roadStatusSchema = z.enum(['operating', 'partial', 'construction']);
export type RoadStatus = z.infer<typeof roadStatusSchema>;

const lineStringSchema = z.object({
  type: z.literal('LineString'),
  /** `[lng, lat]` in direction A. Empty when no position on the road is known. */
  coordinates: z.array(z.tuple([longitudeSchema, latitudeSchema])),
});
export type LineString = z.infer<typeof lineStringSchema>;

export const roadSchema = z.object({
  id: idSchema,
  name: nameSchema,
  operatorId: idSchema,
  lengthKm: z.number().min(0).max(3000),
  status: roadStatusSchema,
  geometry: lineStringSchema,
  updatedAt: dateTimeSchema,
  /** The island network's display name, such as `Jawa`. */
  network: nameSchema.optional(),
  aliases: aliasesSchema.optional(),
  /** Defaults to WIB. */
  timeZone: timeZoneSchema.optional(),
  kmStart: kmMarkerSchema.optional(),
  kmEnd: kmMarkerSchema.optional(),
  /** Points, in direction A, where the markers stop at `lastKm` and continue from `nextKm`. */
  kmBreaks: z.array(z.object({ lastKm: kmMarkerSchema, nextKm: kmMarkerSchema })).optional(),
  towardsA: nameSchema.optional(),
  towardsB: nameSchema.optional(),
  /** Roads of one group share one flat tariff: the newest with `fromGateId === toGateId` on any of them. */
  fareGroup: nameSchema.optional(),
  /** Unless true, `geometry` is derived from the road's gates and rest areas. */
  surveyed: z.boolean().optional(),
});
export type Road = z.infer<typeof roadSchema>;

export const operatorSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** Empty when no reliable number is known. */
  callCentre: callCentreNumberSchema.or(z.literal('')),
  complaintsEnabled: z.boolean(),
});
export type Operator = z.infer<typeof operatorSchema>;

export const gatePlacementSchema = z.enum(['mainline', 'ramp', 'junction']);
export const gateSystemSchema = z.enum(['open', 'closed']);

export const gateSchema = z.object({
  id: idSchema,
  roadId: idSchema,
  name: nameSchema,
  kmMarker: kmMarkerSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  system: gateSystemSchema,
  /** Defaults to mainline. */
  placement: gatePlacementSchema.optional(),
  /** Ids of gates on other roads. A link listed on either gate is drivable in both directions. */
  links: z.array(idSchema).max(20).optional(),
  aliases: aliasesSchema.optional(),
  city: nameSchema.optional(),
});
export type Gate = z.infer<typeof gateSchema>;

export const VEHICLE_CLASSES = ['I', 'II', 'III', 'IV', 'V'] as const;
export const vehicleClassSchema = z.enum(VEHICLE_CLASSES);
export type VehicleClass = z.infer<typeof vehicleClassSchema>;

export const tariffSchema = z.object({
  roadId: idSchema,
  fromGateId: idSchema,
  toGateId: idSchema,
  class: vehicleClassSchema,
  amountIdr: z.int().min(0).max(100_000_000),
  effectiveFrom: dateSchema,
  /** True when the amount was derived and not published. */
  approximate: z.boolean().optional(),
});
export type Tariff = z.infer<typeof tariffSchema>;

export const FACILITIES = ['fuel', 'ev_charging', 'mosque', 'food', 'toilets', 'atm', 'workshop'] as const;
export type Facility = (typeof FACILITIES)[number];

export const restAreaTypeSchema = z.enum(['A', 'B', 'C', 'unknown']);

export const restAreaSchema = z.object({
  id: idSchema,
  roadId: idSchema,
  name: nameSchema,
  kmMarker: kmMarkerSchema,
  direction: directionSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  facilities: z.array(z.enum(FACILITIES)),
  type: restAreaTypeSchema,
  /** Defaults to true. When false, an unlisted facility is unknown and not absent. */
  facilitiesComplete: z.boolean().optional(),
});
export type RestArea = z.infer<typeof restAreaSchema>;

export const callCentreSchema = z.object({
  id: idSchema,
  operatorId: idSchema,
  /** Empty means every road of the operator. */
  roadIds: z.array(idSchema),
  label: nameSchema,
  number: callCentreNumberSchema,
});
export type CallCentre = z.infer<typeof callCentreSchema>;

export const relatedAppSchema = z.object({
  id: idSchema,
  name: nameSchema,
  description: z.string().trim().min(1).max(500),
  operatorId: idSchema,
  storeUrlAndroid: httpsUrlSchema.or(z.literal('')),
  storeUrlIos: httpsUrlSchema.or(z.literal('')),
});
export type RelatedApp = z.infer<typeof relatedAppSchema>;
