/** Everything in the user's scope that needs attention. */
import { BellRing, CloudOff, MessageSquareText, PhoneOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { InboxRow } from '@/components/complaints/InboxRow';
import { INBOX_PATH } from '@/components/complaints/inboxViews';
import { getDisplayContext } from '@/components/editor/displayContext';
import { Card, CardHeader } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { scopeContent } from '@/lib/auth/scope';
import type { Staff } from '@/lib/auth/staff';
import { countComplaints, listComplaints, WAITING_STATUSES } from '@/lib/db/complaintInbox';
import { formatTimestamp } from '@/lib/i18n/dates';
import { listEndingForecasts, listRoadsWithoutPhone } from '@/lib/overview/contentGaps';
import { getContent, getPool } from '@/lib/runtime';
import { buildHref } from '@/lib/searchParams';
import { AttentionGroup, MAX_ROW_COUNT } from './AttentionGroup';
import { overviewMessages } from './messages';
import { TariffAttention } from './TariffAttention';

export async function AttentionCard({ staff }: { staff: Staff }): Promise<ReactNode> {
  const { network, language, nowMs } = await getDisplayContext();
  const messages = overviewMessages[language];
  const { roads, forecasts } = scopeContent(staff, await getContent());
  const [counts, complaints] = await Promise.all([
    countComplaints(getPool(), staff),
    listComplaints(getPool(), staff, { statuses: WAITING_STATUSES, limit: MAX_ROW_COUNT }),
  ]);

  return (
    <Card>
      <CardHeader icon={BellRing} title={messages.attention} />
      <div className="divide-y">
        <AttentionGroup
          icon={MessageSquareText}
          title={messages.waitingComplaints}
          tone="danger"
          listHref={INBOX_PATH}
          rowCount={WAITING_STATUSES.reduce((sum, status) => sum + counts[status], 0)}
          rows={complaints.map((complaint) => (
            <InboxRow key={complaint.reference} complaint={complaint} />
          ))}
        />
        <TariffAttention roads={roads} />
        <AttentionGroup
          icon={PhoneOff}
          title={messages.roadsWithoutPhone}
          tone="danger"
          listHref="/call-centres"
          rows={listRoadsWithoutPhone(network, roads).map(({ id, name }) => (
            <LinkRow
              key={id}
              href={buildHref('/call-centres/new', { road: id })}
              title={name}
              description={messages.addNumber}
            />
          ))}
        />
        <AttentionGroup
          icon={CloudOff}
          title={messages.endingForecasts}
          tone="warning"
          listHref="/forecasts"
          rows={listEndingForecasts(roads, forecasts, nowMs).map(({ road, segment, endMs }) => (
            <LinkRow
              key={`${road.id} ${segment}`}
              href={buildHref('/import', { road: road.id, segment })}
              title={`${road.name} · ${segment}`}
              description={messages.until(formatTimestamp(endMs, language, road.timeZone))}
            />
          ))}
        />
      </div>
    </Card>
  );
}
