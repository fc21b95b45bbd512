/** A road's gates and rest areas in km order. */
import { listRoadStops } from '@lajur/core/geo';
import type { Road } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { RestAreaRow } from '@/components/restAreas/RestAreaRow';
import { Card } from '@/components/ui/Card';
import { CardTitleRow } from '@/components/ui/CardTitleRow';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { GateRow } from './GateRow';

export function RoadStops({ road }: { road: Road }): ReactElement {
  const { t } = useTranslation();
  const stops = listRoadStops(useTollNetwork(), road);
  if (stops.length === 0) return <Notice message={t('roads.noStops')} />;
  return (
    <Card testID="road-stops">
      <CardTitleRow icon="map-marker-distance" title={t('roads.stops')} />
      {stops.map((stop) =>
        'facilities' in stop ? (
          <RestAreaRow key={`rest area ${stop.id}`} restArea={stop} showsName hasDivider />
        ) : (
          <GateRow key={`gate ${stop.id}`} gate={stop} hasDivider />
        ),
      )}
    </Card>
  );
}
