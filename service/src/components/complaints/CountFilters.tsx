/** A count card for each status view, which is also the link to that view. */
import Link from 'next/link';
import type { ReactNode } from 'react';
import type { StatusCounts } from '@/lib/db/complaintInbox';
import { getMessages } from '@/lib/i18n/server';
import { buildHref } from '@/lib/searchParams';
import type { Query } from '@/lib/searchParams';
import { countInView, getInboxView, INBOX_PATH, INBOX_VIEWS } from './inboxViews';
import { complaintMessages } from './messages';

export async function CountFilters({
  counts,
  query,
}: {
  counts: StatusCounts;
  query: Query;
}): Promise<ReactNode> {
  const messages = await getMessages(complaintMessages);
  return (
    <nav aria-label={messages.statusFilter} className="grid-fit-24 gap-2 sm:gap-3">
      {INBOX_VIEWS.map((view) => (
        <Link
          key={view}
          href={buildHref(INBOX_PATH, { ...query, status: view, page: undefined })}
          prefetch={false}
          aria-current={view === getInboxView(query)}
          className="rounded-xl border bg-card p-3 hover:bg-muted/40 active:bg-muted aria-[current=true]:border-accent aria-[current=true]:ring-1 aria-[current=true]:ring-accent"
        >
          <span className="block text-2xl font-bold tabular-nums">{countInView(counts, view)}</span>
          <span className="block text-sm text-muted-foreground">{messages.views[view]}</span>
        </Link>
      ))}
    </nav>
  );
}
