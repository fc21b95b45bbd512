/** The roads, with the state of each one's tariff. */
import { searchRoads } from '@lajur/core/network';
import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { FilterBar } from '@/components/forms/FilterBar';
import { ImportDecreeButton } from '@/components/tariffs/ImportDecreeButton';
import { tariffMessages } from '@/components/tariffs/messages';
import { RoadTariffRow } from '@/components/tariffs/RoadTariffRow';
import { Card } from '@/components/ui/Card';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { PageHeader } from '@/components/ui/PageHeader';
import { Pagination } from '@/components/ui/Pagination';
import { requireStaff } from '@/lib/auth/access';
import { scopeContent } from '@/lib/auth/scope';
import { createTitleMetadata } from '@/lib/i18n/server';
import { getDisplayContext } from '@/components/editor/displayContext';
import { getContent } from '@/lib/runtime';
import { getPagination, readQuery } from '@/lib/searchParams';
import type { QueryPageProps } from '@/lib/searchParams';
import { listTariffStatuses } from '@/lib/tariffs/tariffStatus';

const PAGE_SIZE = 50;

export const generateMetadata = createTitleMetadata(tariffMessages);

export default async function TariffListPage({ searchParams }: QueryPageProps): Promise<ReactNode> {
  const staff = await requireStaff();
  const { language, nowMs } = await getDisplayContext();
  const messages = tariffMessages[language];
  const query = await readQuery(searchParams);
  const content = await getContent();
  const roads = searchRoads(scopeContent(staff, content).roads, query.q ?? '');
  const { pageNumber, pageCount, offset } = getPagination(query, roads.length, PAGE_SIZE);
  const statuses = await listTariffStatuses(content, roads.slice(offset, offset + PAGE_SIZE), nowMs);

  return (
    <>
      <PageHeader title={messages.title} description={messages.description}>
        <ImportDecreeButton />
      </PageHeader>
      <FilterBar pathname="/tariffs" query={query} searchLabel={messages.searchLabel} />
      <Card>
        {statuses.length > 0 ? (
          <ul className="divide-y">
            {statuses.map((status) => (
              <RoadTariffRow key={status.road.id} status={status} language={language} />
            ))}
          </ul>
        ) : (
          <EmptyNotice icon={SearchX} title={messages.noMatch} description={messages.noMatchHelp} />
        )}
      </Card>
      <Pagination pathname="/tariffs" query={query} pageNumber={pageNumber} pageCount={pageCount} />
    </>
  );
}
