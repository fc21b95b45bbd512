export type { FacilityGap } from './facilityGaps';
export { listLiveStops } from './stops';
export type { LiveStop, RestStop, TripStop } from './stops';
export * from './tripSheet';
