/** The rest areas of a picked road, in km order. `children` come above the road's card. */
import { listRoadRestAreas } from '@lajur/core/geo';
import type { Carriageway, Road } from '@lajur/core/schemas';
import { useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { DirectionChips } from '@/components/roads/DirectionChips';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { RestAreaList } from './RestAreaList';

interface RoadRestAreasProps {
  road: Road;
  onChangeRoad: () => void;
}

export function RoadRestAreas({
  road,
  onChangeRoad,
  children,
}: PropsWithChildren<RoadRestAreasProps>): ReactElement {
  const { t } = useTranslation();
  const network = useTollNetwork();
  const [direction, setDirection] = useState<Carriageway | null>(null);
  const travel = { road, kmMarker: null, direction };
  return (
    <RestAreaList rows={listRoadRestAreas(network, travel)} travel={travel} footnote={t('restAreas.kmOrder')}>
      {children}
      <Card>
        <ListRow
          leading={<Icon name="road-variant" tone="accent" size={22} />}
          title={road.name}
          trailing={<Icon name="chevron-down" tone="muted" />}
          accessibleName={t('restAreas.changeRoad', { road: road.name })}
          onPress={onChangeRoad}
        />
        <DirectionChips road={road} direction={direction} onSelect={setDirection} />
      </Card>
    </RestAreaList>
  );
}
