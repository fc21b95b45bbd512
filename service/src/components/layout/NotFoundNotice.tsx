/** Shown alike for a missing page and a forbidden one, so that it reveals nothing about other operators. */
import { SearchX } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { getMessages } from '@/lib/i18n/server';
import { layoutMessages } from './messages';

export async function NotFoundNotice(): Promise<ReactNode> {
  const messages = await getMessages(layoutMessages);
  return (
    <EmptyNotice icon={SearchX} title={messages.notFound} titleTag="h1" description={messages.notFoundHelp}>
      <Button asChild>
        <Link href="/">{messages.toOverview}</Link>
      </Button>
    </EmptyNotice>
  );
}
