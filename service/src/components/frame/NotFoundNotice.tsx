/** Shown alike for a missing page and a forbidden one, so that it reveals nothing about other operators. */
import { SearchX } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';
import { getMessages } from '@/lib/i18n/server';
import { frameMessages } from './messages';

export async function NotFoundNotice(): Promise<ReactNode> {
  const text = await getMessages(frameMessages);
  return (
    <EmptyNotice icon={SearchX} title={text.notFound} titleTag="h1" description={text.notFoundHelp}>
      <Button asChild>
        <Link href="/">{text.toOverview}</Link>
      </Button>
    </EmptyNotice>
  );
}
