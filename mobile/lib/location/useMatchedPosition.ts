/** Combines the roads that match a fix with the road and direction that the driver chose. */
import { MINUTE_MS } from '@lajur/core/formats';
import { locatePosition } from '@lajur/core/geo';
import type { GpsFix, LocatedPosition, RoadLocation } from '@lajur/core/geo';
import type { Carriageway } from '@lajur/core/schemas';
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';

/** Long enough for a jam or a stop, and short enough not to apply to the return trip. */
const DIRECTION_LIFETIME_MS = 30 * MINUTE_MS;
const UNLOCATED: LocatedPosition = { candidates: [], isCertain: false };

interface TravelChoice {
  chosenRoadId: string | null;
  lastDirection: { roadId: string; direction: Carriageway; expiresAtMs: number } | null;
}

/** Shared by all screens, so the call centre and the complaint form name the road that the driver confirmed. */
export const useTravelChoiceStore = create<TravelChoice>(() => ({ chosenRoadId: null, lastDirection: null }));

export function chooseRoad(roadId: string): void {
  useTravelChoiceStore.setState({ chosenRoadId: roadId });
}

export function setLastDirection(roadId: string, direction: Carriageway): void {
  useTravelChoiceStore.setState({
    lastDirection: { roadId, direction, expiresAtMs: Date.now() + DIRECTION_LIFETIME_MS },
  });
}

export interface MatchedPosition extends LocatedPosition {
  /** The chosen candidate, else the likeliest. */
  roadLocation: RoadLocation | null;
  /** True while the GPS course gives the direction, which the driver then cannot override. */
  isDirectionMeasured: boolean;
}

export function useMatchedPosition(fix: GpsFix | null): MatchedPosition {
  const network = useTollNetwork();
  const nowMs = useNowMs();
  const { chosenRoadId, lastDirection } = useTravelChoiceStore();
  const located = useMemo(() => (fix ? locatePosition(network, fix) : UNLOCATED), [network, fix]);
  const candidate = located.candidates.find(({ road }) => road.id === chosenRoadId) ?? located.candidates[0];
  const isLastDirectionValid =
    lastDirection && lastDirection.roadId === candidate?.road.id && lastDirection.expiresAtMs > nowMs;
  const direction = candidate?.direction ?? (isLastDirectionValid ? lastDirection.direction : null);

  useEffect(() => {
    if (candidate?.direction) setLastDirection(candidate.road.id, candidate.direction);
  }, [candidate]);

  return useMemo(
    () => ({
      ...located,
      roadLocation: candidate ? { ...candidate, direction } : null,
      isDirectionMeasured: Boolean(candidate?.direction),
    }),
    [located, candidate, direction],
  );
}
