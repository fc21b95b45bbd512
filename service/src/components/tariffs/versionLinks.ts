/** The address of a road's tariff version. */
export const NEW_VERSION = 'new';

/** `version` is an effective date or `NEW_VERSION`. */
export function getVersionHref(roadId: string, version: string): string {
  return `/tariffs/${roadId}?${new URLSearchParams({ version })}`;
}
