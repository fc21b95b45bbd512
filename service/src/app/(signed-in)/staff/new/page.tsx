/** The form for a new account. */
import type { ReactNode } from 'react';
import { ActionForm } from '@/components/forms/ActionForm';
import { SelectField, TextField } from '@/components/forms/Fields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { listAccessLevels } from '@/components/staff/accessLevels';
import { addStaffAccount } from '@/components/staff/actions';
import { staffMessages } from '@/components/staff/messages';
import { Card } from '@/components/ui/Card';
import { PageHeader } from '@/components/ui/PageHeader';
import { requireAdministrator } from '@/lib/auth/access';
import { PASSWORD_LENGTH } from '@/lib/auth/staff';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { createTitleMetadata, getMessages } from '@/lib/i18n/server';

export const generateMetadata = createTitleMetadata(staffMessages);

export default async function NewStaffPage(): Promise<ReactNode> {
  await requireAdministrator();
  const messages = await getMessages(staffMessages);
  const common = await getMessages(commonMessages);

  return (
    <>
      <PageHeader title={messages.add} back={{ href: '/staff', label: messages.title }} />
      <Card className="max-w-lg p-4">
        <ActionForm action={addStaffAccount} autoComplete="off">
          <TextField name="name" label={messages.name} />
          <TextField name="email" type="email" label={messages.email} />
          <SelectField
            name="access"
            label={messages.access}
            hint={messages.accessHint}
            placeholder={common.choose}
            options={await listAccessLevels()}
          />
          <TextField
            name="password"
            type="password"
            label={messages.firstPassword}
            hint={messages.passwordHint(PASSWORD_LENGTH.min)}
            autoComplete="new-password"
          />
          <SubmitButton className="self-start">{common.save}</SubmitButton>
        </ActionForm>
      </Card>
    </>
  );
}
