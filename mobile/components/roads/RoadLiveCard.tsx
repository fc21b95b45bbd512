/** The live items on one road. */
import type { Road } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { LiveItemRow } from '@/components/live/LiveItemRow';
import { Card } from '@/components/ui/Card';
import { CardTitleRow } from '@/components/ui/CardTitleRow';
import { FreshnessPill } from '@/components/ui/FreshnessPill';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useLiveFeed } from '@/lib/live/useLiveFeed';
import { useNoReportsText } from '@/lib/live/useNoReportsText';
import { describeMissingData } from '@/lib/offline/describeMissingData';

export function RoadLiveCard({ road }: { road: Road }): ReactElement {
  const { t } = useTranslation();
  const feed = useLiveFeed();
  const noReportsText = useNoReportsText(feed.fetchedAtMs);
  const items = feed.data?.filter((item) => item.roadId === road.id) ?? [];
  return (
    <Card>
      <CardTitleRow icon="access-point" title={t('live.title')}>
        <FreshnessPill state={feed} />
      </CardTitleRow>
      {items.map((item) => (
        <LiveItemRow key={item.id} item={item} hasDivider />
      ))}
      {items.length === 0 && (
        <Text tone="muted" className="border-t border-line px-4 py-3">
          {feed.data ? noReportsText : describeMissingData(feed.isLoading, t)}
        </Text>
      )}
    </Card>
  );
}
