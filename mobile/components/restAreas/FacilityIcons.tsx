/** The row of icons for what a rest area is known to have. */
import { FACILITIES } from '@lajur/core/schemas';
import type { RestArea } from '@lajur/core/schemas';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FACILITY_ICONS } from '@/constants/facilities';
import { useTranslation } from '@/lib/i18n/useTranslation';

export const FacilityIcons = memo(function FacilityIcons({ restArea }: { restArea: RestArea }): ReactElement {
  const { t } = useTranslation();
  const facilities = FACILITIES.filter((facility) => restArea.facilities.includes(facility));
  const labels = facilities.map((facility) => t(`restAreas.facility.${facility}`));
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 pt-0.5">
      {facilities.length > 0 && (
        <View accessible role="img" aria-label={labels.join(', ')} className="shrink">
          <Icon name={facilities.map((facility) => FACILITY_ICONS[facility])} tone="muted" size={17} />
        </View>
      )}
      {restArea.facilitiesComplete === false && (
        <Text variant="caption" tone="muted" className="shrink">
          {t('restAreas.incomplete')}
        </Text>
      )}
    </View>
  );
});
