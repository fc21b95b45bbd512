/** A tile for each kind of content. */
import { CONTENT_PATHS } from '@lajur/core/schemas';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { editorMessages } from '@/components/editor/messages';
import { SECTION_ICONS } from '@/components/editor/sectionIcons';
import { PageHeader } from '@/components/ui/PageHeader';
import { requireStaff } from '@/lib/auth/access';
import { canEditKind, scopeContent } from '@/lib/auth/scope';
import { EDITOR_KINDS } from '@/lib/editor/sections';
import { createTitleMetadata, getMessages } from '@/lib/i18n/server';
import { getContent } from '@/lib/runtime';

export const generateMetadata = createTitleMetadata(editorMessages);

export default async function ContentKindsPage(): Promise<ReactNode> {
  const staff = await requireStaff();
  const messages = await getMessages(editorMessages);
  const content = scopeContent(staff, await getContent());

  return (
    <>
      <PageHeader title={messages.title} description={messages.description} />
      <div className="grid grid-cols-1 gap-3 sm:grid-cols-2 lg:grid-cols-3">
        {EDITOR_KINDS.filter((kind) => canEditKind(staff, kind)).map((kind) => {
          const Icon = SECTION_ICONS[kind];
          return (
            <Link
              key={kind}
              href={CONTENT_PATHS[kind]}
              className="rounded-[14px] border border-t-2 border-t-primary bg-card p-4 transition hover:bg-muted/50 active:bg-muted"
            >
              <span className="flex flex-wrap items-center gap-x-2.5">
                <Icon className="size-5 shrink-0 text-accent" />
                <span className="flex-1 font-semibold">{messages.subjects[kind]}</span>
                <span className="text-xl font-bold tabular-nums">{content[kind].length}</span>
              </span>
              <span className="mt-2 block text-sm text-muted-foreground">
                {messages.sections[kind].description}
              </span>
            </Link>
          );
        })}
      </div>
    </>
  );
}
