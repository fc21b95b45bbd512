/** The Weather screen once a road is selected. */
import type { Road } from '@lajur/core/schemas';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/roads/ChoiceChips';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { RoadPickerSheet } from '@/components/ui/RoadPickerSheet';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { UnreadableRecordsNotice } from '@/components/ui/UnreadableRecordsNotice';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { useRoadOutlook } from '@/lib/weather/useRoadOutlook';
import type { SegmentChoice } from '@/lib/weather/useRoadOutlook';
import { useStarredRoads } from '@/lib/weather/useStarredRoads';
import { OutlookDetails } from './OutlookDetails';
import { RoadChooser } from './RoadChooser';
import type { RoadShortcut } from './RoadChooser';

interface RoadForecastProps extends SegmentChoice {
  road: Road;
  shortcuts: readonly RoadShortcut[];
  onSelectRoad: (road: Road) => void;
  onSelectSegment: (segmentName: string) => void;
}

export function RoadForecast(props: RoadForecastProps): ReactElement {
  const { road, shortcuts, onSelectRoad, onSelectSegment, ...segmentChoice } = props;
  const { t } = useTranslation();
  const { store } = useStarredRoads();
  const { roads } = useTollNetwork();
  const [isPicking, setIsPicking] = useState(false);
  const roadOutlook = useRoadOutlook(road, segmentChoice);
  const { state, segments, segment } = roadOutlook;

  const pickers = (
    <RoadChooser
      road={road}
      shortcuts={shortcuts}
      onSelect={onSelectRoad}
      onOpenPicker={() => setIsPicking(true)}
    >
      {segments.length > 1 && (
        <ChoiceChips
          question={t('weather.segment')}
          options={segments.map(({ name }) => ({ value: name, label: name }))}
          selectedValue={segment?.name ?? null}
          onSelect={onSelectSegment}
        />
      )}
    </RoadChooser>
  );

  return (
    <Screen title={t('weather.title')} testID="weather-screen" actions={<RefreshButton state={state} />}>
      <ContentBoundary state={state} fallbackHeader={pickers}>
        {() => (
          <ScrollBody onRefresh={state.refresh}>
            <UnreadableRecordsNotice store={store} />
            {pickers}
            <OutlookDetails roadOutlook={roadOutlook} timeZone={road.timeZone} />
          </ScrollBody>
        )}
      </ContentBoundary>
      {isPicking && (
        <RoadPickerSheet
          roads={roads}
          selectedRoadId={road.id}
          pinnedRoads={shortcuts.map((shortcut) => ({ roadId: shortcut.road.id, icon: shortcut.icon }))}
          onSelect={onSelectRoad}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
