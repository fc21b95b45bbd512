/** Shows the nearest rest areas, or those of a picked road, or the road picker when neither is possible. */
import { listNearbyRestAreas, NEARBY_RADIUS_KM } from '@lajur/core/geo';
import type { Road } from '@lajur/core/schemas';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { LocationNotice } from '@/components/roads/LocationNotice';
import { MatchedPositionRows } from '@/components/roads/MatchedPositionRows';
import { RoadSearchList } from '@/components/roads/RoadSearchList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PlaceholderRows } from '@/components/ui/PlaceholderRows';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useDeviceLocation } from '@/lib/location/useDeviceLocation';
import { useMatchedPosition } from '@/lib/location/useMatchedPosition';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { RestAreaList } from './RestAreaList';
import { RoadRestAreas } from './RoadRestAreas';

interface RestAreaFinderProps {
  roads: readonly Road[];
  pickedRoad: Road | undefined;
  describeRoad: (road: Road) => string;
  /** Called with null to return to the nearest rest areas. */
  onPickRoad: (roadId: string | null) => void;
  onOpenPicker: () => void;
}

export function RestAreaFinder(props: RestAreaFinderProps): ReactElement {
  const { roads, pickedRoad, describeRoad, onPickRoad, onOpenPicker } = props;
  const { t } = useTranslation();
  const network = useTollNetwork();
  const { status, fix, enableLocation } = useDeviceLocation();
  const matchedPosition = useMatchedPosition(fix);
  const { roadLocation } = matchedPosition;
  const nearbyRows = useMemo(
    () => (fix ? listNearbyRestAreas(network, fix, roadLocation) : []),
    [network, fix, roadLocation],
  );

  async function showNearestOnceAllowed(): Promise<void> {
    if (await enableLocation()) onPickRoad(null);
  }

  function renderLocationState(): ReactElement {
    if (!fix) return <LocationNotice status={status} onEnable={showNearestOnceAllowed} />;
    if (nearbyRows.length === 0)
      return <Notice message={t('restAreas.noneNearby', { km: NEARBY_RADIUS_KM })} />;
    return (
      <Button
        label={t('restAreas.showNearest')}
        icon="crosshairs-gps"
        variant="secondary"
        size="compact"
        onPress={() => onPickRoad(null)}
      />
    );
  }

  if (pickedRoad) {
    return (
      <RoadRestAreas key={pickedRoad.id} road={pickedRoad} onChangeRoad={onOpenPicker}>
        {renderLocationState()}
      </RoadRestAreas>
    );
  }
  if (nearbyRows.length > 0) {
    return (
      <RestAreaList
        rows={nearbyRows}
        travel={roadLocation}
        footnote={t('restAreas.straightLine', { km: NEARBY_RADIUS_KM })}
      >
        <Card testID="matched-position">
          <MatchedPositionRows matchedPosition={matchedPosition} />
        </Card>
      </RestAreaList>
    );
  }
  if (status === 'searching') {
    return (
      <ScrollBody>
        {renderLocationState()}
        <PlaceholderRows />
      </ScrollBody>
    );
  }
  return (
    <RoadSearchList
      roads={roads}
      renderRoad={(road) => (
        <ListRow title={road.name} subtitle={describeRoad(road)} onPress={() => onPickRoad(road.id)} />
      )}
    >
      {renderLocationState()}
      <GroupLabel label={t('common.roadPicker.title')} />
    </RoadSearchList>
  );
}
