/** The matched road, km, direction and operator, with a selector for each value that is ambiguous. */
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RadioChipRow } from '@/components/ui/RadioChipRow';
import { useRoadLabels } from '@/lib/hooks/useRoadLabels';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { chooseRoad, setLastDirection } from '@/lib/location/useMatchedPosition';
import type { MatchedPosition } from '@/lib/location/useMatchedPosition';
import { DirectionChips } from './DirectionChips';

export function MatchedPositionRows({ matchedPosition }: { matchedPosition: MatchedPosition }): ReactElement {
  const { t } = useTranslation();
  const { describeDirection, describeLocation } = useRoadLabels();
  const { roadLocation, candidates, isCertain, isDirectionMeasured } = matchedPosition;
  const icon = <Icon name="crosshairs-gps" tone={roadLocation ? 'success' : 'muted'} size={22} />;
  if (!roadLocation)
    return <ListRow leading={icon} title={t('location.offRoad')} subtitle={t('location.offRoadHint')} />;

  const { road, direction, operator } = roadLocation;
  const position = describeLocation(roadLocation);
  const offersRoads = candidates.length > 1;
  const details = [direction && describeDirection(road, direction), operator?.name];
  return (
    <>
      <ListRow
        leading={icon}
        title={isCertain || offersRoads ? position : t('location.likely', { position })}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          direction &&
          !isDirectionMeasured && (
            <IconButton
              icon="swap-horizontal"
              label={t('location.swapDirection')}
              onPress={() => setLastDirection(road.id, direction === 'A' ? 'B' : 'A')}
            />
          )
        }
      />
      {offersRoads && (
        <RadioChipRow
          label={t('location.whichRoad')}
          options={candidates.map((candidate) => ({ value: candidate.road.id, label: candidate.road.name }))}
          selectedValue={road.id}
          onSelect={chooseRoad}
        />
      )}
      {!direction && (
        <DirectionChips
          road={road}
          direction={null}
          onSelect={(chosen) => setLastDirection(road.id, chosen)}
        />
      )}
    </>
  );
}
