/** The Weather screen once a road is selected. */
import type { Road } from '@lajur/core/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { RadioChipRow } from '@/components/ui/RadioChipRow';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { RoadPickerSheet } from '@/components/ui/RoadPickerSheet';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { UnreadableRecordsNotice } from '@/components/ui/UnreadableRecordsNotice';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { useRoadForecast } from '@/lib/weather/useRoadForecast';
import type { SegmentChoice } from '@/lib/weather/useRoadForecast';
import { useStarredRoads } from '@/lib/weather/useStarredRoads';
import { ForecastDetails } from './ForecastDetails';
import { RoadSelector } from './RoadSelector';
import type { RoadShortcut } from './RoadSelector';

interface RoadForecastProps extends SegmentChoice {
  road: Road;
  shortcuts: readonly RoadShortcut[];
  onSelectRoad: (roadId: string) => void;
  onSelectSegment: (segmentName: string) => void;
}

export function RoadForecast(props: RoadForecastProps): ReactElement {
  const { road, shortcuts, onSelectRoad, onSelectSegment, ...segmentChoice } = props;
  const { t } = useTranslation();
  const { store } = useStarredRoads();
  const { roads } = useTollNetwork();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const roadForecast = useRoadForecast(road, segmentChoice);
  const { state, segments, segment } = roadForecast;

  const pickers = (
    <RoadSelector
      road={road}
      shortcuts={shortcuts}
      onSelect={onSelectRoad}
      onOpenPicker={() => setIsPickerOpen(true)}
    >
      {segments.length > 1 && (
        <RadioChipRow
          label={t('weather.segment')}
          options={segments.map(({ name }) => ({ value: name, label: name }))}
          selectedValue={segment?.name ?? null}
          onSelect={onSelectSegment}
        />
      )}
    </RoadSelector>
  );

  return (
    <Screen title={t('weather.title')} testID="weather-screen" actions={<RefreshButton state={state} />}>
      <ContentBoundary state={state} fallbackHeader={pickers}>
        {() => (
          <ScrollBody onRefresh={state.refresh}>
            <UnreadableRecordsNotice store={store} />
            {pickers}
            <ForecastDetails roadForecast={roadForecast} timeZone={road.timeZone} />
          </ScrollBody>
        )}
      </ContentBoundary>
      {isPickerOpen && (
        <RoadPickerSheet
          roads={roads}
          selectedRoadId={road.id}
          pinnedRoads={shortcuts.map((shortcut) => ({ roadId: shortcut.road.id, icon: shortcut.icon }))}
          onSelect={({ id }) => onSelectRoad(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
