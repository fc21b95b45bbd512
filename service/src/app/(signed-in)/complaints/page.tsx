/** The complaint inbox. */
import { Download, Inbox } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { CountFilters } from '@/components/complaints/CountFilters';
import { InboxRow } from '@/components/complaints/InboxRow';
import { InboxSearch } from '@/components/complaints/InboxSearch';
import { countInView, getInboxView, INBOX_PATH, toInboxFilter } from '@/components/complaints/inboxViews';
import { complaintMessages } from '@/components/complaints/messages';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { PageHeader } from '@/components/ui/PageHeader';
import { Pagination } from '@/components/ui/Pagination';
import { requireStaff } from '@/lib/auth/access';
import { BASE_PATH } from '@/lib/basePath';
import { countComplaints, listComplaints } from '@/lib/db/complaintInbox';
import { createTitleMetadata, getMessages } from '@/lib/i18n/server';
import { getPool } from '@/lib/runtime';
import { buildHref, getPagination, readQuery } from '@/lib/searchParams';
import type { QueryPageProps } from '@/lib/searchParams';

const PAGE_SIZE = 25;

export const generateMetadata = createTitleMetadata(complaintMessages);

export default async function InboxPage({ searchParams }: QueryPageProps): Promise<ReactNode> {
  const staff = await requireStaff();
  const messages = await getMessages(complaintMessages);
  const query = await readQuery(searchParams);
  const filter = toInboxFilter(query);
  const counts = await countComplaints(getPool(), staff, filter);
  const totalCount = countInView(counts, 'all');
  const matchCount = countInView(counts, getInboxView(query));
  const { pageNumber, pageCount, offset } = getPagination(query, matchCount, PAGE_SIZE);
  const complaints = await listComplaints(getPool(), staff, { ...filter, limit: PAGE_SIZE, offset });

  return (
    <>
      <PageHeader title={messages.title} description={messages.description}>
        <Button asChild variant="outline">
          <a href={buildHref(`${BASE_PATH}${INBOX_PATH}/export`, query)}>
            <Download />
            {messages.exportCsv}
          </a>
        </Button>
      </PageHeader>
      <CountFilters counts={counts} query={query} />
      <InboxSearch staff={staff} query={query} />
      <Card>
        {complaints.length > 0 ? (
          <ul className="divide-y">
            {complaints.map((complaint) => (
              <InboxRow key={complaint.reference} complaint={complaint} />
            ))}
          </ul>
        ) : (
          <EmptyNotice icon={Inbox} title={messages.empty} description={messages.emptyHelp}>
            {totalCount > 0 && (
              <Button asChild variant="outline">
                <Link href={buildHref(INBOX_PATH, { ...query, status: 'all' })}>
                  {messages.showAll(totalCount)}
                </Link>
              </Button>
            )}
          </EmptyNotice>
        )}
      </Card>
      <Pagination pathname={INBOX_PATH} query={query} pageNumber={pageNumber} pageCount={pageCount} />
    </>
  );
}
