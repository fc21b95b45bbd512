/** Chooses one vehicle class or all of them, and says what the choice means. */
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { VehicleClass } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Text } from '@/components/ui/Text';

interface ClassSelectorProps {
  value: VehicleClass | null;
  onChange: (value: VehicleClass | null) => void;
}

export function ClassSelector({ value, onChange }: ClassSelectorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <GroupLabel label={t('fare.vehicleClass')} />
      <View role="radiogroup" aria-label={t('fare.vehicleClass')} className="flex-row flex-wrap gap-1.5">
        {[null, ...VEHICLE_CLASSES].map((vehicleClass) => (
          <Chip
            key={vehicleClass ?? 'all'}
            role="radio"
            label={vehicleClass ?? t('fare.all')}
            accessibleName={vehicleClass ? t('fare.classLabel', { vehicleClass }) : undefined}
            isSelected={vehicleClass === value}
            onPress={() => onChange(vehicleClass)}
            className="grow"
          />
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {value ? t(`fare.classMeaning.${value}`) : t('fare.allClassesHint')}
      </Text>
    </>
  );
}
