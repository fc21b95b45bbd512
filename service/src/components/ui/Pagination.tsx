/** Previous and next links for a list, which keep the page's other query parameters. */
import { ChevronLeft, ChevronRight } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { getMessages } from '@/lib/i18n/server';
import { buildHref } from '@/lib/searchParams';
import type { Query } from '@/lib/searchParams';
import { Button } from './Button';

interface PaginationProps {
  pathname: string;
  query: Query;
  pageNumber: number;
  pageCount: number;
}

export async function Pagination({
  pathname,
  query,
  pageNumber,
  pageCount,
}: PaginationProps): Promise<ReactNode> {
  if (pageCount <= 1) return null;
  const messages = await getMessages(commonMessages);

  function renderLink(targetPage: number, label: string, icon: ReactNode): ReactNode {
    if (targetPage < 1 || targetPage > pageCount) return <span className="w-11" />;
    return (
      <Button asChild variant="outline" size="icon">
        <Link href={buildHref(pathname, { ...query, page: String(targetPage) })} aria-label={label}>
          {icon}
        </Link>
      </Button>
    );
  }

  return (
    <nav aria-label={messages.pages} className="flex items-center justify-center gap-4">
      {renderLink(pageNumber - 1, messages.previousPage, <ChevronLeft />)}
      <span className="text-center text-sm text-muted-foreground">
        {messages.pageOf(pageNumber, pageCount)}
      </span>
      {renderLink(pageNumber + 1, messages.nextPage, <ChevronRight />)}
    </nav>
  );
}
