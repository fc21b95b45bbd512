export * from './fareChanges';
export * from './gateSearch';
export { getPlaceId, isSamePlace, listPlaceGates } from './places';
export * from './pricing';
export * from './routes';
export type * from './types';
