/** The complaints that the inbox's current filter selects, as CSV. */
import { toZonedDate } from '@lajur/core/formats';
import type { NextRequest } from 'next/server';
import { formatComplaintCsv } from '@/components/complaints/complaintCsv';
import { countInView, getInboxView, toInboxFilter } from '@/components/complaints/inboxViews';
import { complaintMessages } from '@/components/complaints/messages';
import { requireStaffForDownload } from '@/lib/auth/access';
import { countComplaints, listComplaints } from '@/lib/db/complaintInbox';
import { getLanguage } from '@/lib/i18n/server';
import { getPool } from '@/lib/runtime';
import { readQuery } from '@/lib/searchParams';

const MAX_ROW_COUNT = 20_000;

export async function GET(request: NextRequest): Promise<Response> {
  const staff = await requireStaffForDownload();
  const language = await getLanguage();
  const messages = complaintMessages[language];
  const query = await readQuery(Promise.resolve(Object.fromEntries(request.nextUrl.searchParams)));
  const filter = toInboxFilter(query);

  const counts = await countComplaints(getPool(), staff, filter);
  if (countInView(counts, getInboxView(query)) > MAX_ROW_COUNT) {
    return new Response(messages.exportTooLarge(MAX_ROW_COUNT), { status: 422 });
  }

  const complaints = await listComplaints(getPool(), staff, { ...filter, limit: MAX_ROW_COUNT });
  return new Response(formatComplaintCsv(complaints, language), {
    headers: {
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': `attachment; filename="${messages.title.toLowerCase()}-${toZonedDate(Date.now())}.csv"`,
      'cache-control': 'private, no-store',
    },
  });
}
