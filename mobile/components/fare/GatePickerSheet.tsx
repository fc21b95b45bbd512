/** Lists the gates by road in km order, and searches them as the user types. It is open while it is mounted. */
import { listGatesByRoad, searchGates } from '@lajur/core/fares';
import type { TollNetwork } from '@lajur/core/network';
import type { Gate, Road } from '@lajur/core/schemas';
import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TextInput } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { KmPlate } from '@/components/ui/KmPlate';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { formatGateLocation } from '@/lib/trips/tripText';

type PickerRow = { kind: 'road'; record: Road } | { kind: 'gate'; record: Gate };

interface GatePickerSheetProps {
  title: string;
  networkName: string;
  selectedGateId: string;
  onSelect: (gate: Gate) => void;
  onClose: () => void;
}

function toGateRow(gate: Gate): PickerRow {
  return { kind: 'gate', record: gate };
}

/** A query with no match in `networkName` is tried on the other road networks. */
function listRows(network: TollNetwork, networkName: string, query: string): PickerRow[] {
  if (query.trim() === '') {
    return listGatesByRoad(network, networkName).flatMap(({ road, gates }): PickerRow[] => [
      { kind: 'road', record: road },
      ...gates.map(toGateRow),
    ]);
  }
  const gates = searchGates(network, query, networkName);
  return (gates.length > 0 ? gates : searchGates(network, query)).map(toGateRow);
}

export function GatePickerSheet(props: GatePickerSheetProps): ReactElement {
  const { title, networkName, selectedGateId, onSelect, onClose } = props;
  const { t } = useTranslation();
  const network = useTollNetwork();
  const listRef = useRef<FlashListRef<PickerRow>>(null);
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const rows = useMemo(() => listRows(network, networkName, query), [network, networkName, query]);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderRow({ item: { kind, record } }: { item: PickerRow }): ReactElement {
    if (kind === 'road') {
      return (
        <Text variant="label" tone="accent" role="heading" aria-level={3} className="px-4 pb-2 pt-5">
          {record.name}
        </Text>
      );
    }
    return (
      <ListRow
        title={record.name}
        subtitle={formatGateLocation(network, record)}
        accessibleName={`${record.name}, ${formatGateLocation(network, record)}`}
        leading={<KmPlate kmMarker={record.kmMarker} />}
        trailing={record.id === selectedGateId && <Icon name="check" tone="accent" />}
        hasDivider
        onPress={() => onSelect(record)}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose} onShow={() => inputRef.current?.focus()} isTall>
      <View className="px-4 pb-3">
        <SearchField
          label={t('fare.picker.search')}
          value={query}
          onChangeText={changeQuery}
          ref={inputRef}
        />
      </View>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ kind, record }) => `${kind} ${record.id}`}
        getItemType={(row) => row.kind}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('fare.picker.noMatch')} hint={t('fare.picker.noMatchHint')} />
        }
      />
    </Sheet>
  );
}
