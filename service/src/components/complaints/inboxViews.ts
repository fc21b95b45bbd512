/** The inbox's status views, and the filter that a page's query string selects. */
import { remoteStatusSchema } from '@lajur/core/complaints';
import type { RemoteStatus } from '@lajur/core/complaints';
import { WAITING_STATUSES } from '@/lib/db/complaintInbox';
import type { InboxFilter, StatusCounts } from '@/lib/db/complaintInbox';
import type { Query } from '@/lib/searchParams';

export const INBOX_PATH = '/complaints';
export const INBOX_VIEWS = ['waiting', ...remoteStatusSchema.options, 'all'] as const;
type InboxView = (typeof INBOX_VIEWS)[number];

function listViewStatuses(view: InboxView): readonly RemoteStatus[] {
  if (view === 'waiting') return WAITING_STATUSES;
  return view === 'all' ? remoteStatusSchema.options : [view];
}

export function getInboxView(query: Query): InboxView {
  return INBOX_VIEWS.find((view) => view === query.status) ?? 'waiting';
}

export function countInView(counts: StatusCounts, view: InboxView): number {
  return listViewStatuses(view).reduce((sum, status) => sum + counts[status], 0);
}

export function toInboxFilter(query: Query): InboxFilter & { statuses: readonly RemoteStatus[] } {
  return {
    roadId: query.road,
    category: query.category,
    searchText: query.q,
    statuses: listViewStatuses(getInboxView(query)),
  };
}
