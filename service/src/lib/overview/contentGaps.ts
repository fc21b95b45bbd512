/** Finds the roads that lack a phone number or a full day's forecast. */
import { groupBy, listRoadContacts } from '@lajur/core/network';
import type { TollNetwork } from '@lajur/core/network';
import type { Forecast, Road } from '@lajur/core/schemas';
import { getForecastWindow, listSegments } from '@lajur/core/weather';

interface EndingForecast {
  road: Road;
  segment: string;
  endMs: number;
}

export function listRoadsWithoutPhone(network: TollNetwork, roads: readonly Road[]): Road[] {
  return roads.filter(
    (road) => road.status !== 'construction' && listRoadContacts(network, road).length === 0,
  );
}

/** Returns the segments for which the app cannot show 24 hours, those that end first at the top. */
export function listEndingForecasts(
  roads: readonly Road[],
  forecasts: readonly Forecast[],
  nowMs: number,
): EndingForecast[] {
  const forecastsByRoadId = groupBy(forecasts, ({ roadId }) => roadId);
  return roads
    .flatMap((road) =>
      listSegments(road, forecastsByRoadId.get(road.id) ?? []).flatMap((segment) => {
        const { isTruncated, endMs } = getForecastWindow(segment.forecasts, nowMs);
        return isTruncated ? { road, segment: segment.name, endMs } : [];
      }),
    )
    .sort((left, right) => left.endMs - right.endMs);
}
