/** What needs attention, beside the fare tester. */
import type { ReactNode } from 'react';
import { AttentionCard } from '@/components/overview/AttentionCard';
import { FareTester } from '@/components/overview/FareTester';
import { overviewMessages } from '@/components/overview/messages';
import { PageHeader } from '@/components/ui/PageHeader';
import { requireStaff } from '@/lib/auth/access';
import { createTitleMetadata, getMessages } from '@/lib/i18n/server';
import { readQuery } from '@/lib/searchParams';
import type { QueryPageProps } from '@/lib/searchParams';

export const generateMetadata = createTitleMetadata(overviewMessages);

export default async function OverviewPage({ searchParams }: QueryPageProps): Promise<ReactNode> {
  const staff = await requireStaff();
  const messages = await getMessages(overviewMessages);
  return (
    <>
      <PageHeader title={messages.title} description={messages.description} />
      <div className="grid items-start gap-4 lg:grid-cols-2">
        <AttentionCard staff={staff} />
        <FareTester query={await readQuery(searchParams)} />
      </div>
    </>
  );
}
