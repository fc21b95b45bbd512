/** One complaint, with its history and the reply form. */
import { notFound } from 'next/navigation';
import type { ReactNode } from 'react';
import { ComplaintStatusBadge } from '@/components/complaints/ComplaintStatusBadge';
import { HistoryCard } from '@/components/complaints/HistoryCard';
import { INBOX_PATH } from '@/components/complaints/inboxViews';
import { complaintMessages } from '@/components/complaints/messages';
import { ReplyCard } from '@/components/complaints/ReplyCard';
import { ReportCard } from '@/components/complaints/ReportCard';
import { Alert } from '@/components/ui/Alert';
import { PageHeader } from '@/components/ui/PageHeader';
import { requireStaff } from '@/lib/auth/access';
import { findComplaint } from '@/lib/db/complaintInbox';
import { formatTimestamp } from '@/lib/i18n/dates';
import { createTitleMetadata, getLanguage } from '@/lib/i18n/server';
import { getPool } from '@/lib/runtime';

export const generateMetadata = createTitleMetadata(complaintMessages);

export default async function ComplaintPage({
  params,
}: {
  params: Promise<{ reference: string }>;
}): Promise<ReactNode> {
  const staff = await requireStaff();
  const complaint = (await findComplaint(getPool(), staff, (await params).reference)) ?? notFound();
  const { amendedAt, timeZone } = complaint;
  const language = await getLanguage();
  const messages = complaintMessages[language];

  return (
    <>
      <PageHeader
        title={messages.categories[complaint.category]}
        description={`No. ${complaint.reference}`}
        back={{ href: INBOX_PATH, label: messages.title }}
      >
        <ComplaintStatusBadge status={complaint.status} />
      </PageHeader>
      {amendedAt && (
        <Alert tone="info" title={messages.amendedNotice(formatTimestamp(amendedAt, language, timeZone))} />
      )}
      <div className="grid items-start gap-3 md:grid-cols-[5fr_2fr]">
        <div className="flex min-w-0 flex-col gap-3">
          <ReportCard complaint={complaint} />
          <ReplyCard complaint={complaint} />
        </div>
        <HistoryCard history={complaint.history} timeZone={timeZone} />
      </div>
    </>
  );
}
