'use client';
/** The page for an unexpected error, such as an unreachable database. `digest` matches the server's log. */
import { TriangleAlert } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useMessages } from '@/components/layout/LanguageProvider';
import { layoutMessages } from '@/components/layout/messages';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';

interface FailurePageProps {
  error: Error & { digest?: string };
  retry: () => void;
}

export default function FailurePage({ error, retry }: FailurePageProps): ReactNode {
  const messages = useMessages(layoutMessages);
  return (
    <main className="grid min-h-dvh content-center">
      <EmptyNotice
        icon={TriangleAlert}
        title={messages.failure}
        titleTag="h1"
        description={messages.failureHelp}
      >
        <div className="flex flex-wrap justify-center gap-2">
          <Button onClick={retry}>{messages.retry}</Button>
          <Button asChild variant="outline">
            <Link href="/">{messages.toOverview}</Link>
          </Button>
        </div>
        {error.digest && (
          <p className="mt-4 text-xs text-muted-foreground">
            {messages.errorCode}: {error.digest}
          </p>
        )}
      </EmptyNotice>
    </main>
  );
}
