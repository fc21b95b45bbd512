/** The Map tab. The road list replaces the map in a build that has no map. */
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { RoadListScreen } from '@/components/roads/RoadListScreen';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useReference } from '@/lib/offline/ReferenceProvider';
import { useAdapters } from '@/lib/runtime/context';
import { NetworkMap } from './NetworkMap';

export function MapTab(): ReactElement {
  const { t } = useTranslation();
  const { MapCanvas } = useAdapters();
  const reference = useReference();
  if (!MapCanvas) return <RoadListScreen />;
  return (
    <Screen title={t('map.title')} testID="map-screen">
      <Stack.Screen options={{ headerShown: !reference.data }} />
      {reference.data ? <NetworkMap /> : <ContentBoundary state={reference}>{() => null}</ContentBoundary>}
    </Screen>
  );
}
