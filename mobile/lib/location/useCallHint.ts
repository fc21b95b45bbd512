/** The position to read out during a call. */
import { useRoadLabels } from '@/lib/hooks/useRoadLabels';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { MatchedPosition } from './useMatchedPosition';

export function useCallHint({ roadLocation: location, isCertain }: MatchedPosition): string | undefined {
  const { t } = useTranslation();
  const { describeDirection, describeLocation } = useRoadLabels();
  if (!location) return undefined;
  const direction = location.direction ? `, ${describeDirection(location.road, location.direction)}` : '';
  const position = describeLocation(location) + direction;
  return t(isCertain ? 'callCentre.readOut' : 'callCentre.readOutLikely', { position });
}
