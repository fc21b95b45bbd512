/** One complaint in the inbox list. */
import { Camera } from 'lucide-react';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { KmPlate } from '@/components/ui/KmPlate';
import { LinkRow } from '@/components/ui/LinkRow';
import { WAITING_STATUSES } from '@/lib/db/complaintInbox';
import type { InboxComplaint } from '@/lib/db/complaintInbox';
import { formatTimestamp } from '@/lib/i18n/dates';
import { getLanguage } from '@/lib/i18n/server';
import { ComplaintStatusBadge } from './ComplaintStatusBadge';
import { INBOX_PATH } from './inboxViews';
import { complaintMessages } from './messages';

export async function InboxRow({ complaint }: { complaint: InboxComplaint }): Promise<ReactNode> {
  const language = await getLanguage();
  const messages = complaintMessages[language];
  const { reference, status, kmMarker, photoCount, ageDays } = complaint;
  return (
    <LinkRow
      href={`${INBOX_PATH}/${reference}`}
      title={`${messages.categories[complaint.category]} · ${complaint.roadName}`}
      leading={kmMarker !== null && <KmPlate kmMarker={kmMarker} language={language} />}
      description={
        <>
          <p className="line-clamp-2 wrap-anywhere text-foreground">{complaint.description}</p>
          No. {reference} · {formatTimestamp(complaint.createdAt, language, complaint.timeZone)}
        </>
      }
    >
      {photoCount > 0 && (
        <Badge>
          <Camera />
          {messages.photoCount(photoCount)}
        </Badge>
      )}
      {complaint.amendedAt && <Badge>{messages.fields.amendedAt}</Badge>}
      {WAITING_STATUSES.includes(status) && ageDays > 0 && (
        <Badge tone="danger">{messages.waitingDays(ageDays)}</Badge>
      )}
      <ComplaintStatusBadge status={status} />
    </LinkRow>
  );
}
