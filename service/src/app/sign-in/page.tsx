/** The only page that needs no session. */
import { redirect } from 'next/navigation';
import type { ReactNode } from 'react';
import { signInStaff } from '@/components/account/actions';
import { signInMessages } from '@/components/account/messages';
import { ActionForm } from '@/components/forms/ActionForm';
import { TextField } from '@/components/forms/Fields';
import { HiddenFields } from '@/components/forms/HiddenFields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { LanguageSwitch } from '@/components/layout/LanguageSwitch';
import { layoutMessages } from '@/components/layout/messages';
import { Wordmark } from '@/components/layout/Wordmark';
import { Card } from '@/components/ui/Card';
import { PageHeader } from '@/components/ui/PageHeader';
import { findSignedInStaff } from '@/lib/auth/access';
import { RETURN_PATH_PARAMETER, toReturnPath } from '@/lib/auth/returnPath';
import { createTitleMetadata, getMessages } from '@/lib/i18n/server';
import { readQuery } from '@/lib/searchParams';
import type { QueryPageProps } from '@/lib/searchParams';

export const generateMetadata = createTitleMetadata(signInMessages);

export default async function SignInPage({ searchParams }: QueryPageProps): Promise<ReactNode> {
  const returnPath = toReturnPath((await readQuery(searchParams))[RETURN_PATH_PARAMETER]);
  if (await findSignedInStaff()) redirect(returnPath);
  const messages = await getMessages(signInMessages);
  const { backOffice } = await getMessages(layoutMessages);

  return (
    <main className="mx-auto flex min-h-dvh max-w-md flex-col justify-center gap-4 px-4 py-8">
      <div className="flex flex-wrap items-center justify-between gap-2">
        <Wordmark caption={backOffice} />
        <LanguageSwitch />
      </div>
      <Card className="space-y-5 border-t-2 border-t-primary p-4 sm:p-6">
        <PageHeader title={messages.title} description={messages.description} />
        <ActionForm action={signInStaff}>
          <HiddenFields values={{ [RETURN_PATH_PARAMETER]: returnPath }} />
          <TextField name="email" type="email" label={messages.email} autoComplete="username" />
          <TextField
            name="password"
            type="password"
            label={messages.password}
            autoComplete="current-password"
          />
          <SubmitButton>{messages.title}</SubmitButton>
        </ActionForm>
      </Card>
      <p className="text-center text-sm text-balance text-muted-foreground">{messages.help}</p>
    </main>
  );
}
