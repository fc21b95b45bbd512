/** Says in one line why a road has no current forecast step. */
import type { Forecast } from '@lajur/core/schemas';
import type { TFunction } from 'i18next';
import type { ContentState } from '@/lib/offline/useContentQuery';

export function describeMissingForecast({ data, isLoading }: ContentState<Forecast[]>, t: TFunction): string {
  if (data === undefined) return t(isLoading ? 'common.loading' : 'common.neverLoaded');
  return t(data.length === 0 ? 'weather.empty' : 'weather.ended');
}
