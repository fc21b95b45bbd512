/** A rest area on the route, with its distance from the entry. It is marked when it is the last before a gap. */
import { formatDistance } from '@lajur/core/formats';
import { ENERGY_FACILITIES } from '@lajur/core/trips';
import type { RestStop, TripSheet } from '@lajur/core/trips';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FacilityIcons } from '@/components/restAreas/FacilityIcons';
import { Badge } from '@/components/ui/Badge';
import { KmPlate } from '@/components/ui/KmPlate';
import { ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function RestStopRow({
  stop,
  longestGaps,
}: Pick<TripSheet, 'longestGaps'> & { stop: RestStop }): ReactElement {
  const { t, language } = useTranslation();
  const { restArea, distanceKm } = stop;
  return (
    <ListRow
      title={restArea.type === 'C' ? t('trip.holidayRestArea') : t('trip.restArea')}
      subtitle={t('trip.fromEntry', { distance: formatDistance(distanceKm, language) })}
      leading={<KmPlate kind="restArea" kmMarker={restArea.kmMarker} direction={restArea.direction} />}
      hasDivider
      onPress={() => router.navigate(`/rest-areas/${restArea.id}`)}
    >
      <FacilityIcons restArea={restArea} />
      {ENERGY_FACILITIES.filter((facility) => longestGaps[facility].lastStop === stop).map((facility) => (
        <View key={facility} className="items-start pt-1.5">
          <Badge
            tone="info"
            label={t(`trip.lastStop.${facility}`, {
              distance: formatDistance(longestGaps[facility].lengthKm, language),
            })}
          />
        </View>
      ))}
    </ListRow>
  );
}
