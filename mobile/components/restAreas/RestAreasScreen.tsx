/** The Rest areas screen, which holds the picked road. */
import type { Road } from '@lajur/core/schemas';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { IconButton } from '@/components/ui/IconButton';
import { RoadPickerSheet } from '@/components/ui/RoadPickerSheet';
import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useReference, useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { RestAreaFinder } from './RestAreaFinder';

export function RestAreasScreen(): ReactElement {
  const { t } = useTranslation();
  const reference = useReference();
  const network = useTollNetwork();
  const [pickedRoadId, setPickedRoadId] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const roads = useMemo(
    () => network.roads.filter((road) => network.restAreasByRoadId.has(road.id)),
    [network],
  );

  function describeRoad(road: Road): string {
    const count = network.restAreasByRoadId.get(road.id)?.length ?? 0;
    return [road.network, t('restAreas.count', { count })].filter(Boolean).join(' · ');
  }

  return (
    <Screen
      title={t('restAreas.title')}
      testID="rest-areas-screen"
      actions={
        reference.data && (
          <IconButton
            icon="road-variant"
            label={t('restAreas.browseByRoad')}
            onPress={() => setIsPickerOpen(true)}
          />
        )
      }
    >
      <ContentBoundary state={reference}>
        {() => (
          <RestAreaFinder
            roads={roads}
            pickedRoad={roads.find((road) => road.id === pickedRoadId)}
            describeRoad={describeRoad}
            onPickRoad={setPickedRoadId}
            onOpenPicker={() => setIsPickerOpen(true)}
          />
        )}
      </ContentBoundary>
      {isPickerOpen && (
        <RoadPickerSheet
          roads={roads}
          selectedRoadId={pickedRoadId}
          describeRoad={describeRoad}
          onSelect={(road) => setPickedRoadId(road.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
