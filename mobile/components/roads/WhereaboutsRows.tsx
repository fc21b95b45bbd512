/** "Where am I": the road, km, direction and operator, with a choice wherever the position leaves doubt. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useRoadLabels } from '@/lib/hooks/useRoadLabels';
import { chooseRoad, rememberDirection } from '@/lib/location/useWhereabouts';
import type { Whereabouts } from '@/lib/location/useWhereabouts';
import { ChoiceChips } from './ChoiceChips';
import { DirectionChips } from './DirectionChips';

export function WhereaboutsRows({ whereabouts }: { whereabouts: Whereabouts }): ReactElement {
  const { t } = useTranslation();
  const { describeDirection, describeLocation } = useRoadLabels();
  const { roadLocation, candidates, isCertain, isDirectionMeasured } = whereabouts;
  const icon = <Icon name="crosshairs-gps" tone={roadLocation ? 'good' : 'muted'} size={22} />;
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
              onPress={() => rememberDirection(road.id, direction === 'A' ? 'B' : 'A')}
            />
          )
        }
      />
      {offersRoads && (
        <ChoiceChips
          question={t('location.whichRoad')}
          options={candidates.map((candidate) => ({ value: candidate.road.id, label: candidate.road.name }))}
          selectedValue={road.id}
          onSelect={chooseRoad}
        />
      )}
      {!direction && (
        <DirectionChips
          road={road}
          direction={null}
          onSelect={(chosen) => rememberDirection(road.id, chosen)}
        />
      )}
    </>
  );
}
