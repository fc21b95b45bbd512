/** A rest area with its km plate, side and facilities. It opens the rest area's detail. */
import { formatDistance } from '@lajur/core/formats';
import type { ListedRestArea } from '@lajur/core/geo';
import type { RestArea } from '@lajur/core/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { KmPlate } from '@/components/ui/KmPlate';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useRoadLabels } from '@/lib/hooks/useRoadLabels';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { FacilityIcons } from './FacilityIcons';

/** A name of this form only repeats the km plate. */
const PLATE_NAME_PATTERN = /^rest area km \d+ ?[ab]?$/i;

interface RestAreaRowProps extends Partial<ListedRestArea> {
  restArea: RestArea;
  /** Set it in a list that also has gates or other record types. */
  showsName?: boolean;
  showsRoad?: boolean;
  hasDivider?: boolean;
}

export function RestAreaRow(props: RestAreaRowProps): ReactElement {
  const { restArea, distanceKm = null, relation, showsName, showsRoad, hasDivider } = props;
  const { t, language } = useTranslation();
  const { describeDirection } = useRoadLabels();
  const road = useTollNetwork().roadsById.get(restArea.roadId);
  const [title = '', ...details] = [
    ...(showsName || !PLATE_NAME_PATTERN.test(restArea.name) ? [restArea.name] : []),
    describeDirection(road, restArea.direction),
    ...(showsRoad && road ? [road.name] : []),
  ];
  const isUnreachable = relation === 'otherSide' || relation === 'passed';
  const trailing = (
    <View className="items-end gap-0.5">
      {distanceKm !== null && (
        <Text variant="heading" tabular>
          {formatDistance(distanceKm, language)}
        </Text>
      )}
      {isUnreachable && <Badge label={t(`restAreas.relation.${relation}`)} />}
    </View>
  );
  return (
    <ListRow
      leading={<KmPlate kind="restArea" kmMarker={restArea.kmMarker} direction={restArea.direction} />}
      title={title}
      subtitle={details.join(' · ')}
      trailing={distanceKm !== null || isUnreachable ? trailing : undefined}
      hasDivider={hasDivider}
      onPress={() => router.push(`/rest-areas/${restArea.id}`)}
    >
      <FacilityIcons restArea={restArea} />
    </ListRow>
  );
}
