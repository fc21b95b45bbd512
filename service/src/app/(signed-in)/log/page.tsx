/** Who changed what. An operator's staff see only the entries about their operator's records. */
import { History } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { getDisplayContext } from '@/components/editor/displayContext';
import { LogEntryRow } from '@/components/log/LogEntryRow';
import { logMessages } from '@/components/log/messages';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { PageHeader } from '@/components/ui/PageHeader';
import { requireStaff } from '@/lib/auth/access';
import { listChangeLog } from '@/lib/db/changeLog';
import { createTitleMetadata } from '@/lib/i18n/server';
import { getPool } from '@/lib/runtime';
import { readQuery } from '@/lib/searchParams';
import type { QueryPageProps } from '@/lib/searchParams';

const PAGE_SIZE = 25;

export const generateMetadata = createTitleMetadata(logMessages);

export default async function ChangeLogPage({ searchParams }: QueryPageProps): Promise<ReactNode> {
  const staff = await requireStaff();
  const context = await getDisplayContext();
  const messages = logMessages[context.language];
  const { before = '' } = await readQuery(searchParams);
  const beforeId = /^\d{1,10}$/.test(before) ? Number(before) : undefined;

  // One entry more than a page shows whether there is an older page.
  const entries = await listChangeLog(getPool(), {
    operatorId: staff.operatorId ?? undefined,
    omitsStaff: staff.role !== 'administrator',
    beforeId,
    limit: PAGE_SIZE + 1,
  });
  const shownEntries = entries.slice(0, PAGE_SIZE);

  return (
    <>
      <PageHeader title={messages.title} description={messages.description} />
      <Card className="divide-y">
        {entries.length === 0 && (
          <EmptyNotice icon={History} title={messages.empty} description={messages.emptyHelp} />
        )}
        {shownEntries.map((entry) => (
          <LogEntryRow key={entry.id} entry={entry} context={context} />
        ))}
      </Card>
      <div className="flex flex-wrap justify-center gap-2">
        {beforeId !== undefined && (
          <Button asChild variant="outline">
            <Link href="/log">{messages.newest}</Link>
          </Button>
        )}
        {entries.length > PAGE_SIZE && (
          <Button asChild variant="outline">
            <Link href={`/log?before=${shownEntries.at(-1)?.id}`}>{messages.older}</Link>
          </Button>
        )}
      </div>
    </>
  );
}
