/** Staff change their own password here. */
import type { ReactNode } from 'react';
import { changeOwnPassword } from '@/components/account/actions';
import { passwordMessages } from '@/components/account/messages';
import { ActionForm } from '@/components/forms/ActionForm';
import { TextField } from '@/components/forms/Fields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Card } from '@/components/ui/Card';
import { PageHeader } from '@/components/ui/PageHeader';
import { requireStaff } from '@/lib/auth/access';
import { PASSWORD_LENGTH } from '@/lib/auth/staff';
import { createTitleMetadata, getMessages } from '@/lib/i18n/server';

export const generateMetadata = createTitleMetadata(passwordMessages);

export default async function OwnPasswordPage(): Promise<ReactNode> {
  const staff = await requireStaff();
  const messages = await getMessages(passwordMessages);
  return (
    <>
      <PageHeader title={messages.title} description={messages.description} />
      <Card className="max-w-lg p-4">
        <ActionForm action={changeOwnPassword} resetOnSuccess>
          {/* Tells a password manager which login to update. */}
          <input hidden readOnly autoComplete="username" value={staff.email} />
          <TextField
            name="currentPassword"
            type="password"
            label={messages.currentPassword}
            autoComplete="current-password"
          />
          <TextField
            name="newPassword"
            type="password"
            label={messages.newPassword}
            hint={messages.lengthHint(PASSWORD_LENGTH.min)}
            autoComplete="new-password"
          />
          <TextField
            name="confirmation"
            type="password"
            label={messages.confirmation}
            autoComplete="new-password"
          />
          <SubmitButton className="self-start">{messages.title}</SubmitButton>
        </ActionForm>
      </Card>
    </>
  );
}
