/** Lajur's mark and name. */
import type { ReactNode } from 'react';
import { BASE_PATH } from '@/lib/basePath';

export function Wordmark({ caption }: { caption: string }): ReactNode {
  return (
    <span className="flex min-w-0 items-center gap-3">
      <img src={`${BASE_PATH}/icon.svg`} alt="" width={40} height={40} />
      <span className="min-w-0">
        <span className="block text-lg/tight font-bold">Lajur</span>
        <span className="block text-xs text-muted-foreground">{caption}</span>
      </span>
    </span>
  );
}
