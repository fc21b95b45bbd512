export * from './fareChanges';
export * from './gateSearch';
export { findPlacePosition, getPlaceId, isSamePlace } from './places';
export * from './pricing';
export * from './routes';
export type * from './types';
