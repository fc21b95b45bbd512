/** Lets the driver pick "towards X" or "towards Y". */
import { carriagewaySchema } from '@lajur/core/schemas';
import type { Carriageway, Road } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { RadioChipRow } from '@/components/ui/RadioChipRow';
import { useRoadLabels } from '@/lib/hooks/useRoadLabels';
import { useTranslation } from '@/lib/i18n/useTranslation';

interface DirectionChipsProps {
  road: Road;
  direction: Carriageway | null;
  onSelect: (direction: Carriageway) => void;
}

export function DirectionChips({ road, direction, onSelect }: DirectionChipsProps): ReactElement {
  const { t } = useTranslation();
  const { describeDirection } = useRoadLabels();
  return (
    <RadioChipRow
      label={t('location.whichDirection')}
      options={carriagewaySchema.options.map((value) => ({ value, label: describeDirection(road, value) }))}
      selectedValue={direction}
      onSelect={onSelect}
    />
  );
}
