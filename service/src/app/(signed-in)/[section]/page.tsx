/** The searchable list of any editor kind. */
import { CONTENT_PATHS } from '@lajur/core/schemas';
import { Plus, SearchX } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { getDisplayContext } from '@/components/editor/displayContext';
import { fieldMessages } from '@/components/editor/fieldMessages';
import { listRecords } from '@/components/editor/listRecords';
import { editorMessages } from '@/components/editor/messages';
import { generateSectionMetadata, loadSection } from '@/components/editor/loadSection';
import type { SectionPageProps } from '@/components/editor/loadSection';
import { RecordRow } from '@/components/editor/RecordRow';
import { toNameOptions } from '@/components/editor/referenceOptions';
import { SECTION_ICONS } from '@/components/editor/sectionIcons';
import { FilterBar } from '@/components/forms/FilterBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { PageHeader } from '@/components/ui/PageHeader';
import { Pagination } from '@/components/ui/Pagination';
import { canAddAndRemove } from '@/lib/auth/scope';
import { getRecordKey } from '@/lib/db/records';
import { EDITOR_FIELDS } from '@/lib/editor/fields';
import { buildHref, getPagination } from '@/lib/searchParams';

const PAGE_SIZE = 40;

export const generateMetadata = generateSectionMetadata;

export default async function RecordListPage(props: SectionPageProps): Promise<ReactNode> {
  const { staff, kind, content, query } = await loadSection(props);
  const context = await getDisplayContext();
  const messages = editorMessages[context.language];
  const pathname = CONTENT_PATHS[kind];

  const records = listRecords(kind, content, query, context);
  const { pageNumber, pageCount, offset } = getPagination(query, records.length, PAGE_SIZE);
  const roadFilter = {
    name: 'road',
    label: fieldMessages[context.language].labels.roadId,
    placeholder: messages.allRoads,
    options: toNameOptions(content.roads),
  };
  const hasRoad = EDITOR_FIELDS[kind].some(({ name }) => name === 'roadId');

  return (
    <>
      <PageHeader
        title={messages.subjects[kind]}
        description={messages.sections[kind].description}
        back={kind === 'liveItems' ? undefined : { href: '/content', label: messages.title }}
      >
        {canAddAndRemove(staff, kind) && (
          <Button asChild>
            <Link href={buildHref(`${pathname}/new`, { road: query.road })}>
              <Plus />
              {messages.sections[kind].add}
            </Link>
          </Button>
        )}
      </PageHeader>
      <FilterBar
        pathname={pathname}
        query={query}
        searchLabel={messages.searchLabel}
        filters={hasRoad ? [roadFilter] : []}
      />
      <Card>
        {content[kind].length === 0 && (
          <EmptyNotice icon={SECTION_ICONS[kind]} title={messages.empty} description={messages.emptyHelp} />
        )}
        {content[kind].length > 0 && records.length === 0 && (
          <EmptyNotice icon={SearchX} title={messages.noMatch}>
            <Button asChild variant="outline">
              <Link href={pathname}>{messages.clearSearch}</Link>
            </Button>
          </EmptyNotice>
        )}
        {records.length > 0 && (
          <>
            <p role="status" className="border-b px-4 py-2 text-xs font-semibold text-muted-foreground">
              {messages.recordCount(records.length)}
            </p>
            <ul className="divide-y">
              {records.slice(offset, offset + PAGE_SIZE).map((record) => (
                <RecordRow
                  key={getRecordKey(kind, record)}
                  kind={kind}
                  record={record}
                  listRoad={query.road}
                  context={context}
                />
              ))}
            </ul>
          </>
        )}
      </Card>
      <Pagination pathname={pathname} query={query} pageNumber={pageNumber} pageCount={pageCount} />
    </>
  );
}
