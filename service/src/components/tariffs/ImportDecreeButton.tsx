/** Opens the import page, with `roadId` chosen if it is given. */
import { Upload } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { getMessages } from '@/lib/i18n/server';
import { buildHref } from '@/lib/searchParams';
import { tariffMessages } from './messages';

export async function ImportDecreeButton({ roadId }: { roadId?: string }): Promise<ReactNode> {
  const messages = await getMessages(tariffMessages);
  return (
    <Button asChild variant="outline">
      <Link href={buildHref('/import', { road: roadId })}>
        <Upload />
        {messages.importDecree}
      </Link>
    </Button>
  );
}
