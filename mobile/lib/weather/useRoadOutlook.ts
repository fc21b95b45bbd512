/** One road's forecast, reduced to a segment and its outlook from now. */
import type { Forecast, Road } from '@lajur/core/schemas';
import { findNearestSegment, getOutlook, listSegments } from '@lajur/core/weather';
import type { ForecastSegment, Outlook } from '@lajur/core/weather';
import { useMemo } from 'react';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { useForecastQuery } from '@/lib/offline/feedQueries';
import type { ContentState } from '@/lib/offline/useContentQuery';

export interface SegmentChoice {
  segmentName?: string;
  /** Selects the nearest segment when none is called `segmentName`. */
  kmMarker?: number;
}

export interface RoadOutlook {
  state: ContentState<Forecast[]>;
  segments: ForecastSegment[];
  segment: ForecastSegment | undefined;
  outlook: Outlook;
  nowMs: number;
}

export function useRoadOutlook(road: Road, { segmentName, kmMarker }: SegmentChoice = {}): RoadOutlook {
  const state = useForecastQuery(road.id);
  const nowMs = useNowMs();
  const segments = useMemo(() => listSegments(road, state.data ?? []), [road, state.data]);
  const segment =
    segments.find(({ name }) => name === segmentName) ?? findNearestSegment(road, segments, kmMarker);
  const outlook = useMemo(() => getOutlook(segment?.forecasts ?? [], nowMs), [segment, nowMs]);
  return { state, segments, segment, outlook, nowMs };
}
