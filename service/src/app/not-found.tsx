/** The page for a URL that matches no route. */
import type { ReactNode } from 'react';
import { NotFoundNotice } from '@/components/layout/NotFoundNotice';

export default function UnknownRoutePage(): ReactNode {
  return (
    <main className="grid min-h-dvh content-center">
      <NotFoundNotice />
    </main>
  );
}
