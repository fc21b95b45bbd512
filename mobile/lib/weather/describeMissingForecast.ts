/** The status text of a road that has no current forecast step. */
import type { Forecast } from '@lajur/core/schemas';
import type { TFunction } from 'i18next';
import { describeMissingData } from '@/lib/offline/describeMissingData';
import type { ContentState } from '@/lib/offline/useContentQuery';

export function describeMissingForecast({ data, isLoading }: ContentState<Forecast[]>, t: TFunction): string {
  if (data === undefined) return describeMissingData(isLoading, t);
  return t(data.length === 0 ? 'weather.empty' : 'weather.ended');
}
