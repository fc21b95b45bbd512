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
  const text = await getMessages(passwordMessages);
  return (
    <>
      <PageHeader title={text.title} description={text.description} />
      <Card className="max-w-lg p-4">
        <ActionForm action={changeOwnPassword} resetOnSuccess>
          {/* Tells a password manager which login to update. */}
          <input hidden readOnly autoComplete="username" value={staff.email} />
          <TextField
            name="currentPassword"
            type="password"
            label={text.currentPassword}
            autoComplete="current-password"
          />
          <TextField
            name="newPassword"
            type="password"
            label={text.newPassword}
            hint={text.lengthHint(PASSWORD_LENGTH.min)}
            autoComplete="new-password"
          />
          <TextField
            name="confirmation"
            type="password"
            label={text.confirmation}
            autoComplete="new-password"
          />
          <SubmitButton className="self-start">{text.title}</SubmitButton>
        </ActionForm>
      </Card>
    </>
  );
}
