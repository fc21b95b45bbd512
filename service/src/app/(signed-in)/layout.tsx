/** The header and section bar. A layout is skipped on navigation, so every page checks access itself too. */
import Link from 'next/link';
import type { ReactNode } from 'react';
import { AccountMenu } from '@/components/layout/AccountMenu';
import { LanguageSwitch } from '@/components/layout/LanguageSwitch';
import { layoutMessages } from '@/components/layout/messages';
import { SectionBar } from '@/components/layout/SectionBar';
import { Wordmark } from '@/components/layout/Wordmark';
import { requireStaff } from '@/lib/auth/access';
import { getMessages } from '@/lib/i18n/server';
import { getContent } from '@/lib/runtime';

export default async function SignedInLayout({ children }: { children: ReactNode }): Promise<ReactNode> {
  const staff = await requireStaff();
  const messages = await getMessages(layoutMessages);
  const operator = (await getContent()).operators.find(({ id }) => id === staff.operatorId);

  return (
    <>
      <header className="border-b bg-bar">
        <a
          href="#content"
          className="sr-only font-semibold text-accent focus:not-sr-only focus:block focus:p-3"
        >
          {messages.skipToContent}
        </a>
        <div className="mx-auto flex max-w-5xl flex-wrap items-center justify-end gap-1 px-4 py-2.5">
          <div className="flex min-w-0 flex-1 basis-40">
            <Link href="/" className="min-w-0 rounded-xl py-0.5">
              <Wordmark caption={operator?.name ?? messages.backOffice} />
            </Link>
          </div>
          <LanguageSwitch />
          <AccountMenu name={staff.name} email={staff.email} />
        </div>
      </header>
      <div className="mx-auto max-w-5xl px-4 pt-4 pb-24">
        <SectionBar isAdministrator={staff.role === 'administrator'} />
        <main id="content" className="mt-6 flex flex-col gap-4">
          {children}
        </main>
      </div>
    </>
  );
}
