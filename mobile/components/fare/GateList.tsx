/** The gates that match a query or, for a blank query, all gates by road in km order. */
import { listGatesByRoad, searchGates } from '@lajur/core/fares';
import type { TollNetwork } from '@lajur/core/network';
import type { Gate, Road } from '@lajur/core/schemas';
import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useLayoutEffect, useMemo, useRef } from 'react';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { KmPlate } from '@/components/ui/KmPlate';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { formatGateLocation } from '@/lib/trips/tripText';

type PickerRow = { kind: 'road'; record: Road } | { kind: 'gate'; record: Gate };

export interface GateListProps {
  query: string;
  networkName: string;
  selectedGateId: string;
  onSelect: (gate: Gate) => void;
}

function toGateRow(gate: Gate): PickerRow {
  return { kind: 'gate', record: gate };
}

function listRows(network: TollNetwork, networkName: string, query: string): PickerRow[] {
  if (query.trim() === '') {
    return listGatesByRoad(network, networkName).flatMap(({ road, gates }): PickerRow[] => [
      { kind: 'road', record: road },
      ...gates.map(toGateRow),
    ]);
  }
  return searchGates(network, query, networkName).map(toGateRow);
}

export const GateList = memo(function GateList(props: GateListProps): ReactElement {
  const { query, networkName, selectedGateId, onSelect } = props;
  const { t } = useTranslation();
  const network = useTollNetwork();
  const listRef = useRef<FlashListRef<PickerRow>>(null);
  const rows = useMemo(() => listRows(network, networkName, query), [network, networkName, query]);

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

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
  );
});
