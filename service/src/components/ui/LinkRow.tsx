/** A list item whose whole area opens `href`. Use it inside `<ul className="divide-y">`. */
import { ChevronRight } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';

interface LinkRowProps {
  href: string;
  title: string;
  description?: ReactNode;
  leading?: ReactNode;
  /** Badges or buttons at the end of the row. */
  children?: ReactNode;
}

export function LinkRow({ href, title, description, leading, children }: LinkRowProps): ReactNode {
  return (
    <li className="relative flex items-center gap-2 px-4 py-3 hover:bg-muted/40 has-[a:active]:bg-muted">
      <div className="flex min-w-0 flex-1 flex-wrap items-center gap-x-3 gap-y-2">
        {leading}
        <div className="min-w-0 flex-1 basis-44">
          <Link href={href} prefetch={false} className="font-semibold after:absolute after:inset-0">
            {title}
          </Link>
          <div className="text-sm text-muted-foreground">{description}</div>
        </div>
        <div className="flex flex-wrap items-center gap-2 empty:hidden [&_button]:relative">{children}</div>
      </div>
      <ChevronRight className="size-4 shrink-0 text-muted-foreground" />
    </li>
  );
}
