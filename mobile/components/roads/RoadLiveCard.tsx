/** The live items on one road. */
import type { Road } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveItemRow } from '@/components/live/LiveItemRow';
import { Card } from '@/components/ui/Card';
import { CardTitle } from '@/components/ui/CardTitle';
import { FreshnessPill } from '@/components/ui/FreshnessPill';
import { Text } from '@/components/ui/Text';
import { useLiveFeed } from '@/lib/live/useLiveFeed';
import { useNoReportsText } from '@/lib/live/useNoReportsText';

export function RoadLiveCard({ road }: { road: Road }): ReactElement {
  const { t } = useTranslation();
  const feed = useLiveFeed();
  const noReportsText = useNoReportsText(feed.fetchedAtMs);
  const items = feed.data?.filter((item) => item.roadId === road.id) ?? [];
  return (
    <Card>
      <CardTitle icon="access-point" title={t('live.title')}>
        <FreshnessPill state={feed} />
      </CardTitle>
      {items.map((item) => (
        <LiveItemRow key={item.id} item={item} hasDivider />
      ))}
      {items.length === 0 && (
        <Text tone="muted" className="border-t border-line px-4 py-3">
          {feed.data ? noReportsText : t(feed.isLoading ? 'common.loading' : 'common.neverLoaded')}
        </Text>
      )}
    </Card>
  );
}
