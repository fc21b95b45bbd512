/** Chooses one vehicle class or all of them, and says what the choice means. */
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { VehicleClass } from '@lajur/core/schemas';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { RadioChipGroup } from '@/components/ui/RadioChipGroup';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';

interface ClassSelectorProps {
  value: VehicleClass | null;
  onChange: (value: VehicleClass | null) => void;
}

export const ClassSelector = memo(function ClassSelector({
  value,
  onChange,
}: ClassSelectorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <GroupLabel label={t('fare.vehicleClass')} />
      <RadioChipGroup
        label={t('fare.vehicleClass')}
        options={[null, ...VEHICLE_CLASSES].map((vehicleClass) => ({
          value: vehicleClass,
          label: vehicleClass ?? t('fare.all'),
          accessibleName: vehicleClass ? t('fare.classLabel', { vehicleClass }) : undefined,
        }))}
        selectedValue={value}
        onSelect={onChange}
        groupClasses="flex-row flex-wrap gap-1.5"
        chipClasses="grow"
      />
      <Text variant="caption" tone="muted">
        {value ? t(`fare.classMeaning.${value}`) : t('fare.allClassesHint')}
      </Text>
    </>
  );
});
