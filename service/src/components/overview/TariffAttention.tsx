/** The roads whose tariffs are missing, approximate or due for review. */
import type { Road } from '@lajur/core/schemas';
import { CalendarClock, EqualApproximately, RouteOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { getDisplayContext } from '@/components/editor/displayContext';
import { tariffMessages } from '@/components/tariffs/messages';
import { LinkRow } from '@/components/ui/LinkRow';
import { formatCalendarDate } from '@/lib/i18n/dates';
import { getContent } from '@/lib/runtime';
import { listTariffStatuses } from '@/lib/tariffs/tariffStatus';
import { AttentionGroup } from './AttentionGroup';
import { overviewMessages } from './messages';

function renderRoad(road: Road, description: string): ReactNode {
  return <LinkRow key={road.id} href={`/tariffs/${road.id}`} title={road.name} description={description} />;
}

export async function TariffAttention({ roads }: { roads: Road[] }): Promise<ReactNode> {
  const { language, nowMs } = await getDisplayContext();
  const messages = overviewMessages[language];
  const tariffText = tariffMessages[language];
  const statuses = await listTariffStatuses(await getContent(), roads, nowMs);

  function summarizePairs(
    field: 'unpricedPairCount' | 'approximatePairCount',
    describeCount: (count: number) => string,
  ): { count: number; rows: ReactNode[] } {
    const affected = statuses
      .filter((status) => status[field] > 0)
      .sort((left, right) => right[field] - left[field]);
    return {
      count: affected.reduce((sum, status) => sum + status[field], 0),
      rows: affected.map((status) => renderRoad(status.road, describeCount(status[field]))),
    };
  }

  const outdatedRows = statuses.flatMap(({ road, outdatedDate }) =>
    outdatedDate
      ? [renderRoad(road, tariffText.inForceSince(formatCalendarDate(outdatedDate, language)))]
      : [],
  );

  return (
    <>
      <AttentionGroup
        icon={RouteOff}
        title={messages.unpricedPairs}
        tone="danger"
        listHref="/tariffs"
        {...summarizePairs('unpricedPairCount', tariffText.unpricedPairs)}
      />
      <AttentionGroup
        icon={EqualApproximately}
        title={messages.approximatePairs}
        tone="warning"
        listHref="/tariffs"
        {...summarizePairs('approximatePairCount', tariffText.approximatePairs)}
      />
      <AttentionGroup
        icon={CalendarClock}
        title={messages.outdatedRoads}
        tone="warning"
        listHref="/tariffs"
        rows={outdatedRows}
      />
    </>
  );
}
