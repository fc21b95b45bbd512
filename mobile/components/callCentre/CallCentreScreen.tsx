/** Call Centre: the current road's numbers, the emergency numbers, and every road and operator. */
import { searchCallDirectory } from '@lajur/core/contacts';
import type { DirectoryEntry } from '@lajur/core/contacts';
import type { TollNetwork } from '@lajur/core/network';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardGap } from '@/components/ui/CardGap';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useScrollProps } from '@/lib/hooks/useScrollProps';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useCallHint } from '@/lib/location/useCallHint';
import { useDeviceLocation } from '@/lib/location/useDeviceLocation';
import { useMatchedPosition } from '@/lib/location/useMatchedPosition';
import { useReference } from '@/lib/offline/ReferenceProvider';
import { CurrentRoadCard } from './CurrentRoadCard';
import { DirectoryCard } from './DirectoryCard';
import { EmergencyNumbers } from './EmergencyNumbers';

function renderEntry({ item }: { item: DirectoryEntry }): ReactElement {
  return <DirectoryCard entry={item} />;
}

interface CallDirectoryProps {
  network: TollNetwork;
  onRefresh: () => Promise<unknown>;
}

function CallDirectory({ network, onRefresh }: CallDirectoryProps): ReactElement {
  const { t } = useTranslation();
  const matchedPosition = useMatchedPosition(useDeviceLocation().fix);
  const callHint = useCallHint(matchedPosition);
  const [query, setQuery] = useState('');
  const entries = useMemo(() => searchCallDirectory(network, query), [network, query]);
  const isSearching = query.trim() !== '';

  return (
    <FlashList
      {...useScrollProps(onRefresh)}
      data={entries}
      keyExtractor={(entry) => entry.key}
      renderItem={renderEntry}
      ItemSeparatorComponent={CardGap}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <SearchField label={t('callCentre.search')} value={query} onChangeText={setQuery} />
          {!isSearching && <CurrentRoadCard matchedPosition={matchedPosition} callHint={callHint} />}
          {(!isSearching || entries.length === 0) && <EmergencyNumbers callHint={callHint} />}
          {!isSearching && <GroupLabel label={t('callCentre.directory')} />}
        </View>
      }
      ListEmptyComponent={
        isSearching ? (
          <EmptyState
            icon="magnify"
            title={t('callCentre.noMatch')}
            hint={t('common.roadPicker.noMatchHint')}
          />
        ) : (
          <EmptyState icon="phone-off" title={t('callCentre.empty')} hint={t('callCentre.emptyHint')} />
        )
      }
    />
  );
}

export function CallCentreScreen(): ReactElement {
  const { t } = useTranslation();
  const state = useReference();
  return (
    <Screen title={t('home.sections.callCentre')} testID="call-centre-screen">
      <ContentBoundary state={state} fallbackHeader={<EmergencyNumbers />}>
        {(network) => <CallDirectory network={network} onRefresh={state.refresh} />}
      </ContentBoundary>
    </Screen>
  );
}
