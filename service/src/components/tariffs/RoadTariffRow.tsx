/** One road in the tariff list, with what is missing or due. */
import type { Language } from '@lajur/core/formats';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { LinkRow } from '@/components/ui/LinkRow';
import { formatCalendarDate } from '@/lib/i18n/dates';
import type { TariffStatus } from '@/lib/tariffs/tariffStatus';
import { tariffMessages } from './messages';

export function RoadTariffRow({ status, language }: { status: TariffStatus; language: Language }): ReactNode {
  const messages = tariffMessages[language];
  const { road, currentDate, nextDate, outdatedDate, approximatePairCount, unpricedPairCount } = status;
  const summary = currentDate
    ? messages.inForceSince(formatCalendarDate(currentDate, language))
    : messages.noTariff;
  return (
    <LinkRow
      href={`/tariffs/${road.id}`}
      title={road.name}
      description={road.fareGroup ? `${messages.flatFare} · ${summary}` : summary}
    >
      {nextDate && <Badge tone="info">{messages.nextVersion(formatCalendarDate(nextDate, language))}</Badge>}
      {unpricedPairCount > 0 && <Badge tone="danger">{messages.unpricedPairs(unpricedPairCount)}</Badge>}
      {approximatePairCount > 0 && (
        <Badge tone="warning">{messages.approximatePairs(approximatePairCount)}</Badge>
      )}
      {outdatedDate && <Badge>{messages.outdated}</Badge>}
    </LinkRow>
  );
}
