/** One road: operator, call centre, live items, weather, and its gates and rest areas. */
import type { Road } from '@lajur/core/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { RoadWeatherCard } from '@/components/weather/RoadWeatherCard';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useReference } from '@/lib/offline/ReferenceProvider';
import { RoadLiveCard } from './RoadLiveCard';
import { RoadOverview } from './RoadOverview';
import { RoadStops } from './RoadStops';

function RoadDetail({ road }: { road: Road | undefined }): ReactElement {
  const { t } = useTranslation();
  if (!road) return <MissingRecord title={t('roads.notFound')} />;
  return (
    <ScrollBody>
      <RoadOverview road={road} />
      <DeferredContent>
        <RoadLiveCard road={road} />
        <RoadWeatherCard road={road} />
        <RoadStops road={road} />
        {!road.surveyed && road.geometry.coordinates.length > 0 && (
          <Text variant="caption" tone="muted">
            {t('roads.approximateLine')}
          </Text>
        )}
      </DeferredContent>
    </ScrollBody>
  );
}

export function RoadDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('roads.detailTitle')} testID="road-screen">
      <ContentBoundary state={useReference()}>
        {({ roadsById }) => <RoadDetail key={id} road={roadsById.get(id)} />}
      </ContentBoundary>
    </Screen>
  );
}
