/** A toll gate with its km plate, and Navigate when its position is known. */
import { getGatePosition } from '@lajur/core/geo';
import type { Gate } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { KmPlate } from '@/components/ui/KmPlate';
import { ListRow } from '@/components/ui/ListRow';
import { useMapsNavigation } from '@/lib/hooks/useMapsNavigation';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function GateRow({ gate, hasDivider }: { gate: Gate; hasDivider?: boolean }): ReactElement {
  const { t } = useTranslation();
  const openMapsApp = useMapsNavigation();
  const position = getGatePosition(gate);
  return (
    <ListRow
      leading={<KmPlate kmMarker={gate.kmMarker} />}
      title={gate.name}
      subtitle={[t('roads.gate'), gate.city].filter(Boolean).join(' · ')}
      trailing={
        position && (
          <IconButton
            variant="raised"
            icon="navigation-variant"
            label={t('roads.navigateTo', { name: gate.name })}
            onPress={() => openMapsApp(position, gate.name)}
          />
        )
      }
      hasDivider={hasDivider}
    />
  );
}
