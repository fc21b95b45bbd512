'use client';
/** The page for an unexpected error, such as an unreachable database. `digest` matches the server's log. */
import { TriangleAlert } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { useMessages } from '@/components/frame/LanguageProvider';
import { frameMessages } from '@/components/frame/messages';
import { Button } from '@/components/ui/Button';
import { EmptyNotice } from '@/components/ui/EmptyNotice';

interface FailurePageProps {
  error: Error & { digest?: string };
  retry: () => void;
}

export default function FailurePage({ error, retry }: FailurePageProps): ReactNode {
  const text = useMessages(frameMessages);
  return (
    <main className="grid min-h-dvh content-center">
      <EmptyNotice icon={TriangleAlert} title={text.failure} titleTag="h1" description={text.failureHelp}>
        <div className="flex flex-wrap justify-center gap-2">
          <Button onClick={retry}>{text.retry}</Button>
          <Button asChild variant="outline">
            <Link href="/">{text.toOverview}</Link>
          </Button>
        </div>
        {error.digest && (
          <p className="mt-4 text-xs text-muted-foreground">
            {text.errorCode}: {error.digest}
          </p>
        )}
      </EmptyNotice>
    </main>
  );
}
