/** AsyncStorage key prefixes. A change of format needs a new version here and a migration from the old one. */
export const CACHE_KEYS = {
  reference: 'lajur.cache.v1.reference',
  referenceMeta: 'lajur.cache.v1.meta',
  feeds: 'lajur.cache.v1.feeds',
} as const;

export const USER_RECORD_PREFIXES = {
  complaints: 'lajur.complaints.v1',
  trips: 'lajur.trips.v1',
  favourites: 'lajur.favourites.v1',
} as const;
