/** The labels of a live item, shared by every view of it. */
import { formatKmRange } from '@lajur/core/formats';
import type { LiveItem } from '@lajur/core/schemas';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { useRoadLabels } from '@/lib/hooks/useRoadLabels';
import { formatAge } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { formatZonedTimestamp } from '@/lib/i18n/zonedTimes';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';

interface LiveItemLabels {
  kind: string;
  road: string;
  direction: string;
  age: string;
  /** The km range where the plate alone does not give it, the age, and the end time if there is one. */
  details: string;
}

export function useLiveItemLabels(item: LiveItem): LiveItemLabels {
  const { t, language } = useTranslation();
  const nowMs = useNowMs();
  const { describeDirection } = useRoadLabels();
  const road = useTollNetwork().roadsById.get(item.roadId);

  const age = formatAge(Date.parse(item.postedAt), nowMs, t);
  const isWholeKm = item.kmFrom === item.kmTo && Number.isInteger(item.kmFrom);
  const details = isWholeKm ? [age] : [formatKmRange(item.kmFrom, item.kmTo, language), age];
  if (item.expiresAt !== null) {
    const time = formatZonedTimestamp(Date.parse(item.expiresAt), nowMs, language, road?.timeZone);
    details.push(t('live.until', { time }));
  }

  return {
    kind: t(`live.kinds.${item.kind}`),
    road: road?.name ?? t('live.unknownRoad'),
    direction: describeDirection(road, item.direction ?? 'both'),
    age,
    details: details.join(' · '),
  };
}
