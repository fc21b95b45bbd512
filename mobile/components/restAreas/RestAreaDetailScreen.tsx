/** One rest area: its pin, side, facilities and road, and Navigate. */
import { getBoundsAround } from '@lajur/core/geo';
import type { RestArea } from '@lajur/core/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StaticMap } from '@/components/map/StaticMap';
import { RoadRow } from '@/components/roads/RoadRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { KmPlate } from '@/components/ui/KmPlate';
import { ListRow } from '@/components/ui/ListRow';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useMapsNavigation } from '@/lib/hooks/useMapsNavigation';
import { useRoadLabels } from '@/lib/hooks/useRoadLabels';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { toPlainPin } from '@/lib/map/mapDrawing';
import { useReference, useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { FacilityList } from './FacilityList';

const MAP_RADIUS_KM = 0.5;

function RestAreaDetail({ restArea }: { restArea: RestArea }): ReactElement {
  const { t } = useTranslation();
  const { describeDirection } = useRoadLabels();
  const openMapsApp = useMapsNavigation();
  const road = useTollNetwork().roadsById.get(restArea.roadId);
  const { name, kmMarker, direction, type } = restArea;
  return (
    <ScrollBody>
      <Card>
        <StaticMap
          target={getBoundsAround(restArea, MAP_RADIUS_KM)}
          pins={[toPlainPin('restArea', restArea)]}
        />
        <ListRow
          leading={<KmPlate kind="restArea" kmMarker={kmMarker} direction={direction} />}
          title={name}
          subtitle={describeDirection(road, direction)}
        >
          {type !== 'unknown' && (
            <Text variant="caption" tone={type === 'C' ? 'warning' : 'muted'}>
              {t(`restAreas.type.${type}`)}
            </Text>
          )}
        </ListRow>
      </Card>
      <Button
        label={t('common.navigate')}
        icon="navigation-variant"
        onPress={() => openMapsApp(restArea, name)}
      />
      <GroupLabel label={t('restAreas.facilities')} />
      <FacilityList restArea={restArea} />
      {road && (
        <Card>
          <RoadRow road={road} />
        </Card>
      )}
    </ScrollBody>
  );
}

export function RestAreaDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const restArea = useTollNetwork().restAreasById.get(id);
  return (
    <Screen title={t('restAreas.detailTitle')} testID="rest-area-screen">
      <ContentBoundary state={useReference()}>
        {() =>
          restArea ? (
            <RestAreaDetail key={id} restArea={restArea} />
          ) : (
            <MissingRecord title={t('restAreas.notFound')} />
          )
        }
      </ContentBoundary>
    </Screen>
  );
}
