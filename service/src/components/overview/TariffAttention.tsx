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
  const text = overviewMessages[language];
  const tariffText = tariffMessages[language];
  const statuses = await listTariffStatuses(await getContent(), roads, nowMs);

  function summarizePairs(
    field: 'unpricedPairCount' | 'approximatePairCount',
    describe: (count: number) => string,
  ): { count: number; rows: ReactNode[] } {
    const affected = statuses
      .filter((status) => status[field] > 0)
      .sort((left, right) => right[field] - left[field]);
    return {
      count: affected.reduce((sum, status) => sum + status[field], 0),
      rows: affected.map((status) => renderRoad(status.road, describe(status[field]))),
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
        title={text.unpricedPairs}
        tone="bad"
        listHref="/tariffs"
        {...summarizePairs('unpricedPairCount', tariffText.unpricedPairs)}
      />
      <AttentionGroup
        icon={EqualApproximately}
        title={text.approximatePairs}
        tone="caution"
        listHref="/tariffs"
        {...summarizePairs('approximatePairCount', tariffText.approximatePairs)}
      />
      <AttentionGroup
        icon={CalendarClock}
        title={text.outdatedRoads}
        tone="caution"
        listHref="/tariffs"
        rows={outdatedRows}
      />
    </>
  );
}
