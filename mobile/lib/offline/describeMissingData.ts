/** The status text of a query that has no data. */
import type { TFunction } from 'i18next';

export function describeMissingData(isLoading: boolean, t: TFunction): string {
  return t(isLoading ? 'common.loading' : 'common.neverLoaded');
}
