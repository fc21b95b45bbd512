/** Weather: the forecast for the `road` and `segment` parameters, else for a starred or the current road. */
import type { RoadLocation } from '@lajur/core/geo';
import type { Road } from '@lajur/core/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { RoadSearchList } from '@/components/roads/RoadSearchList';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { UnreadableRecordsNotice } from '@/components/ui/UnreadableRecordsNotice';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useCurrentRoad } from '@/lib/location/useCurrentRoad';
import { useReference, useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { useStarredRoads } from '@/lib/weather/useStarredRoads';
import { RoadForecast } from './RoadForecast';
import type { RoadShortcut } from './RoadSelector';

function selectRoad(roadId: string): void {
  router.setParams({ road: roadId, segment: '' });
}

function listShortcuts(starredRoads: readonly Road[], location: RoadLocation | null): RoadShortcut[] {
  const shortcuts = starredRoads.map((road): RoadShortcut => ({ road, icon: 'star' }));
  if (location && !starredRoads.some(({ id }) => id === location.road.id)) {
    shortcuts.push({ road: location.road, icon: 'crosshairs-gps' });
  }
  return shortcuts;
}

function InitialRoadPicker({ isUnknownRoad }: { isUnknownRoad: boolean }): ReactElement {
  const { t } = useTranslation();
  const { store } = useStarredRoads();
  return (
    <Screen title={t('weather.title')} testID="weather-screen">
      <ContentBoundary state={useReference()}>
        {({ roads }) => (
          <RoadSearchList
            roads={roads}
            renderRoad={(road) => (
              <ListRow title={road.name} subtitle={road.network} onPress={() => selectRoad(road.id)} />
            )}
          >
            <UnreadableRecordsNotice store={store} />
            <Text tone="muted">{t(isUnknownRoad ? 'weather.unknownRoad' : 'weather.chooseRoadHint')}</Text>
          </RoadSearchList>
        )}
      </ContentBoundary>
    </Screen>
  );
}

export function ForecastScreen(): ReactElement {
  const params = useLocalSearchParams<{ road?: string; segment?: string }>();
  const { roadsById } = useTollNetwork();
  const location = useCurrentRoad();
  const shortcuts = listShortcuts(useStarredRoads().starredRoads, location);

  // Set once, so removing a star or driving onto the next road does not change the road on screen.
  const [defaultRoadId, setDefaultRoadId] = useState('');
  if (defaultRoadId === '' && shortcuts[0]) setDefaultRoadId(shortcuts[0].road.id);

  const road = roadsById.get(params.road ?? defaultRoadId);
  if (!road) return <InitialRoadPicker isUnknownRoad={params.road !== undefined} />;
  return (
    <RoadForecast
      road={road}
      segmentName={params.segment}
      kmMarker={location?.road.id === road.id ? location.kmMarker : undefined}
      shortcuts={shortcuts}
      onSelectRoad={selectRoad}
      onSelectSegment={(segment) => router.setParams({ segment })}
    />
  );
}
