'use client';
/** The segmented bar of sections. It wraps into rows on a phone and with large text. */
import {
  Banknote,
  FileUp,
  History,
  LayoutDashboard,
  MessageSquareWarning,
  Radio,
  Signpost,
  Users,
} from 'lucide-react';
import Link from 'next/link';
import { useSelectedLayoutSegment } from 'next/navigation';
import type { ReactNode } from 'react';
import { findSectionKind } from '@/lib/editor/sections';
import { useMessages } from './LanguageProvider';
import { layoutMessages } from './messages';

const SECTIONS = [
  { name: 'overview', href: '/', icon: LayoutDashboard },
  { name: 'live', href: '/live', icon: Radio },
  { name: 'complaints', href: '/complaints', icon: MessageSquareWarning },
  { name: 'tariffs', href: '/tariffs', icon: Banknote },
  { name: 'content', href: '/content', icon: Signpost },
  { name: 'import', href: '/import', icon: FileUp },
  { name: 'log', href: '/log', icon: History },
  { name: 'staff', href: '/staff', icon: Users },
] as const;

export function SectionBar({ isAdministrator }: { isAdministrator: boolean }): ReactNode {
  const messages = useMessages(layoutMessages);
  const segment = useSelectedLayoutSegment() ?? '';
  // Roads, gates and the other kinds without a segment of their own belong to Content.
  const currentHref = findSectionKind(segment) && segment !== 'live' ? '/content' : `/${segment}`;

  return (
    <nav aria-label={messages.mainMenu} className="@container grid-fit-18 rounded-xl bg-muted p-1">
      {SECTIONS.filter(({ name }) => isAdministrator || name !== 'staff').map(
        ({ name, href, icon: Icon }) => (
          <Link
            key={name}
            href={href}
            aria-current={href === currentHref ? 'page' : undefined}
            className="flex min-h-11 flex-col items-center justify-center gap-x-2 gap-y-0.5 rounded-lg py-1.5 text-xs font-semibold text-muted-foreground transition hover:text-foreground active:opacity-80 aria-[current]:bg-primary aria-[current]:text-primary-foreground @4xl:flex-row @4xl:text-sm"
          >
            <Icon className="size-4 shrink-0" />
            {messages.sections[name]}
          </Link>
        ),
      )}
    </nav>
  );
}
