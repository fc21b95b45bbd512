/** Every facility of a rest area, as present, absent or unknown. */
import { getFacilityAvailability } from '@lajur/core/geo';
import { FACILITIES } from '@lajur/core/schemas';
import type { RestArea } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { FACILITY_ICONS } from '@/constants/facilities';
import { useTranslation } from '@/lib/i18n/useTranslation';

const AVAILABILITY_TONES = { present: 'success', absent: 'muted', unknown: 'warning' } as const;

export function FacilityList({ restArea }: { restArea: RestArea }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="p-4">
      {/* Yoga counts a row's own padding in a percentage width, so the padding is on the parent. */}
      <View className="flex-row flex-wrap gap-4">
        {FACILITIES.map((facility) => {
          const availability = getFacilityAvailability(restArea, facility);
          const tone = AVAILABILITY_TONES[availability];
          return (
            <View
              key={facility}
              testID={`facility-${facility}`}
              accessible
              className="min-w-[46%] max-w-full flex-row items-center gap-2.5"
            >
              <TintedIcon
                name={FACILITY_ICONS[facility]}
                tone={availability === 'present' ? 'info' : 'muted'}
              />
              <View className="shrink">
                <Text variant="label">{t(`restAreas.facility.${facility}`)}</Text>
                <Text variant="caption" tone={tone}>
                  {t(`restAreas.availability.${availability}`)}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
