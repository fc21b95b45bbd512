export type { MapPin } from './clusterPins';
export * from './mapScene';
export { getGateSites, getIncidentSites } from './pinLayers';
export type { PinKind, PinLayer } from './pinLayers';
export * from './routeOverlay';
export * from './viewport';
