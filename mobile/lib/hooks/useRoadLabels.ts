/** Labels for a direction and for a position on a road. */
import type { RoadLocation } from '@lajur/core/geo';
import { getDestination } from '@lajur/core/network';
import type { Direction, Road } from '@lajur/core/schemas';
import { useTranslation } from '@/lib/i18n/useTranslation';

interface RoadLabels {
  /** Returns "towards X", or "side A" for a road that names no destination. */
  describeDirection: (road: Road | undefined, direction: Direction) => string;
  /** Returns the road and its approximate km. */
  describeLocation: (location: RoadLocation) => string;
}

export function useRoadLabels(): RoadLabels {
  const { t } = useTranslation();
  return {
    describeDirection(road, direction) {
      if (direction === 'both') return t('location.bothSides');
      const destination = road && getDestination(road, direction);
      return destination ? t('common.towards', { destination }) : t('location.side', { direction });
    },
    describeLocation: ({ road, kmMarker }) =>
      t('location.position', { road: road.name, km: Math.round(kmMarker) }),
  };
}
