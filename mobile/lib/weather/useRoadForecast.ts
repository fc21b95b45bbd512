/** One road's forecast, reduced to a segment and its forecast window. */
import type { Forecast, Road } from '@lajur/core/schemas';
import { findNearestSegment, getForecastWindow, listSegments } from '@lajur/core/weather';
import type { ForecastSegment, ForecastWindow } from '@lajur/core/weather';
import { useMemo } from 'react';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { useForecastQuery } from '@/lib/offline/feedQueries';
import type { ContentState } from '@/lib/offline/useContentQuery';

export interface SegmentChoice {
  segmentName?: string;
  /** Selects the nearest segment when none is called `segmentName`. */
  kmMarker?: number;
}

export interface RoadForecastState {
  state: ContentState<Forecast[]>;
  segments: ForecastSegment[];
  segment: ForecastSegment | undefined;
  forecastWindow: ForecastWindow;
  nowMs: number;
}

export function useRoadForecast(
  road: Road,
  { segmentName, kmMarker }: SegmentChoice = {},
): RoadForecastState {
  const state = useForecastQuery(road.id);
  const nowMs = useNowMs();
  const segments = useMemo(() => listSegments(road, state.data ?? []), [road, state.data]);
  const segment =
    segments.find(({ name }) => name === segmentName) ?? findNearestSegment(road, segments, kmMarker);
  const forecastWindow = useMemo(() => getForecastWindow(segment?.forecasts ?? [], nowMs), [segment, nowMs]);
  return { state, segments, segment, forecastWindow, nowMs };
}
