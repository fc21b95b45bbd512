export * from './kmMarker';
export * from './links';
export * from './numbers';
export * from './timeZones';
