/** The road picker, and the offer to fill in the road and km from the driver's position. */
import type { RoadLocation } from '@lajur/core/geo';
import type { Road } from '@lajur/core/schemas';
import { clsx } from 'clsx';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RoadPickerSheet } from '@/components/ui/RoadPickerSheet';
import { useRoadLabels } from '@/lib/hooks/useRoadLabels';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useCurrentRoad } from '@/lib/location/useCurrentRoad';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { FormField } from './FormField';

interface RoadFieldProps {
  road?: Road;
  error?: string;
  offersPosition: boolean;
  onSelectRoad: (road: Road) => void;
  onSelectPosition: (location: RoadLocation) => void;
}

export function RoadField({
  road,
  error,
  offersPosition,
  onSelectRoad,
  onSelectPosition,
}: RoadFieldProps): ReactElement {
  const { t } = useTranslation();
  const { roads, operatorsById } = useTollNetwork();
  const { describeLocation } = useRoadLabels();
  const location = useCurrentRoad();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = road?.name ?? t('complaintForm.chooseRoad');

  return (
    <FormField name="roadId" error={error}>
      <Card className={clsx('border', error ? 'border-danger' : 'border-line')}>
        <ListRow
          leading={<Icon name="highway" tone="accent" size={22} />}
          title={title}
          subtitle={road && operatorsById.get(road.operatorId)?.name}
          trailing={<Icon name="chevron-down" tone="muted" />}
          accessibleName={`${t('complaintForm.labels.roadId')}: ${title}`}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
        />
        {location && offersPosition && (
          <ListRow
            leading={<Icon name="crosshairs-gps" tone="success" size={22} />}
            title={t('complaintForm.usePosition')}
            subtitle={describeLocation(location)}
            trailing={null}
            hasDivider
            onPress={() => onSelectPosition(location)}
          />
        )}
      </Card>
      {isPickerOpen && (
        <RoadPickerSheet
          roads={roads}
          selectedRoadId={road?.id}
          pinnedRoads={location ? [{ roadId: location.road.id, icon: 'crosshairs-gps' }] : []}
          onSelect={onSelectRoad}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormField>
  );
}
