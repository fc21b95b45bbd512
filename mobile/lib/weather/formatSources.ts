/** Joins the distinct sources of forecasts. The result is empty when none has a `source`. */
import type { Forecast } from '@lajur/core/schemas';

export function formatSources(forecasts: readonly Forecast[]): string {
  const sources = new Set(forecasts.flatMap((forecast) => forecast.source ?? []));
  return [...sources].join(', ');
}
