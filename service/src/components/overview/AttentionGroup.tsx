/** One category of items that need attention: its count, which expands to the list. */
import { ChevronDown } from 'lucide-react';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { LinkRow } from '@/components/ui/LinkRow';
import type { Tone } from '@/components/ui/tones';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { getMessages } from '@/lib/i18n/server';
import { overviewMessages } from './messages';

export const MAX_ROW_COUNT = 50;
const HEADING_CLASSES = 'flex min-h-15 flex-wrap items-center gap-3 px-4 py-2';

interface AttentionGroupProps {
  icon: LucideIcon;
  title: string;
  tone: Tone;
  rows: ReactNode[];
  /** The number shown, if it is not the number of rows. */
  count?: number;
  /** The number of rows that exist, if `rows` holds only the first ones. */
  rowCount?: number;
  /** The page that lists the rows past `MAX_ROW_COUNT`. */
  listHref: string;
}

export async function AttentionGroup({
  icon: Icon,
  title,
  tone,
  rows,
  rowCount = rows.length,
  count = rowCount,
  listHref,
}: AttentionGroupProps): Promise<ReactNode> {
  const messages = await getMessages(overviewMessages);
  const { andMore } = await getMessages(commonMessages);
  const heading = (
    <>
      <Icon className="size-9 shrink-0 rounded-lg bg-muted p-2 text-accent" />
      <span className="min-w-0 flex-1 basis-32 font-semibold">{title}</span>
      <Badge tone={count ? tone : 'success'} className="text-sm tabular-nums">
        {count || messages.none}
      </Badge>
    </>
  );
  if (count === 0) return <div className={HEADING_CLASSES}>{heading}</div>;
  return (
    <details className="group">
      <summary className={`${HEADING_CLASSES} cursor-pointer -outline-offset-2 hover:bg-muted/40`}>
        {heading}
        <ChevronDown className="size-4 shrink-0 text-muted-foreground transition group-open:rotate-180" />
      </summary>
      <ul className="max-h-96 divide-y overflow-y-auto border-t bg-background/50 text-sm">
        {rows.slice(0, MAX_ROW_COUNT)}
        {rowCount > MAX_ROW_COUNT && <LinkRow href={listHref} title={andMore(rowCount - MAX_ROW_COUNT)} />}
      </ul>
    </details>
  );
}
