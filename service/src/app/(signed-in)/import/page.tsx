/** Imports a tariff decree or any other content file. */
import type { ReactNode } from 'react';
import { toNameOptions } from '@/components/editor/referenceOptions';
import { ImportForm } from '@/components/import/ImportForm';
import { importMessages } from '@/components/import/messages';
import { PageHeader } from '@/components/ui/PageHeader';
import { requireStaff } from '@/lib/auth/access';
import { scopeContent } from '@/lib/auth/scope';
import { createTitleMetadata, getMessages } from '@/lib/i18n/server';
import { getContent } from '@/lib/runtime';
import { readQuery } from '@/lib/searchParams';
import type { QueryPageProps } from '@/lib/searchParams';

export const generateMetadata = createTitleMetadata(importMessages);

export default async function ImportPage({ searchParams }: QueryPageProps): Promise<ReactNode> {
  const staff = await requireStaff();
  const messages = await getMessages(importMessages);
  const { roads } = scopeContent(staff, await getContent());
  const query = await readQuery(searchParams);
  return (
    <>
      <PageHeader title={messages.title} description={messages.description} />
      <ImportForm
        roadOptions={toNameOptions(roads)}
        defaultRoadId={query.road}
        defaultSegment={query.segment}
      />
    </>
  );
}
