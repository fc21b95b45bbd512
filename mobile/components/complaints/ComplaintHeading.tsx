/** The first row of a complaint's card: km plate, category, road and status. */
import type { Complaint } from '@lajur/core/complaints';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { KmPlate } from '@/components/ui/KmPlate';
import { ListRow } from '@/components/ui/ListRow';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { CATEGORY_ICONS, STATUS_STYLES } from '@/constants/complaints';
import { useRoadOperator } from '@/lib/complaints/useRoadOperator';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function ComplaintHeading({ complaint }: { complaint: Complaint }): ReactElement {
  const { t } = useTranslation();
  const { roadId, kmMarker, category, status } = complaint;
  const { road } = useRoadOperator(roadId);
  return (
    <ListRow
      leading={
        kmMarker === null ? (
          <TintedIcon name={CATEGORY_ICONS[category ?? 'other']} />
        ) : (
          <KmPlate kmMarker={kmMarker} />
        )
      }
      title={category ? t(`complaints.categories.${category}`) : t('complaints.untitled')}
      subtitle={road?.name ?? t(roadId === null ? 'complaints.noRoad' : 'complaints.unknownRoad')}
      trailing={
        <View testID="complaint-status" className="max-w-full">
          <Badge label={t(`complaints.statuses.${status}`)} tone={STATUS_STYLES[status].tone} />
        </View>
      }
    />
  );
}
