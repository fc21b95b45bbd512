export type { MapPin } from './groupPins';
export * from './mapScene';
export { getPlazaSites, getIncidentSites } from './pinLayers';
export type { MapSite, PinKind, PinLayer } from './pinLayers';
export * from './routeOverlay';
export * from './viewport';
