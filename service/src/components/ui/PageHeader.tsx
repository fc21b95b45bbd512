/** A page's title, with an optional link back and its main buttons. */
import { ChevronLeft } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';

interface PageHeaderProps {
  title: string;
  description?: string;
  back?: { href: string; label: string };
  children?: ReactNode;
}

export function PageHeader({ title, description, back, children }: PageHeaderProps): ReactNode {
  return (
    <div>
      {back && (
        <Link
          href={back.href}
          className="-mt-3 -ml-1 inline-flex min-h-11 items-center gap-1 rounded-lg pr-2 text-sm font-semibold text-accent hover:underline"
        >
          <ChevronLeft className="size-4 shrink-0" />
          {back.label}
        </Link>
      )}
      <div className="flex flex-wrap items-center gap-3">
        <div className={description ? 'min-w-0 flex-1 basis-64' : 'min-w-0 flex-auto'}>
          <h1 className="text-xl font-bold tracking-tight sm:text-2xl">{title}</h1>
          {description && <p className="mt-1 text-sm text-muted-foreground">{description}</p>}
        </div>
        {children}
      </div>
    </div>
  );
}
