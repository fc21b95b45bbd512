/** A road's status, in the colour of its line on the map. */
import type { RoadStatus } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { ROAD_STATUS_TONES } from '@/lib/map/mapDrawing';

export function RoadStatusBadge({ status }: { status: RoadStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`roads.status.${status}`)} tone={ROAD_STATUS_TONES[status]} />;
}
