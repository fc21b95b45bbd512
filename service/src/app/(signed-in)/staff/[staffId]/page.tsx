/** One account: its access, its password, and whether it may sign in. */
import { KeyRound, UserRound, UserX } from 'lucide-react';
import { notFound } from 'next/navigation';
import type { ReactNode } from 'react';
import { passwordMessages } from '@/components/account/messages';
import { ActionForm } from '@/components/forms/ActionForm';
import { ConfirmAction } from '@/components/forms/ConfirmAction';
import { SelectField, TextField } from '@/components/forms/Fields';
import { HiddenFields } from '@/components/forms/HiddenFields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { findAccessLevel, listAccessLevels } from '@/components/staff/accessLevels';
import { resetAccountPassword, setAccountDisabled, updateStaffAccount } from '@/components/staff/actions';
import { staffMessages } from '@/components/staff/messages';
import { Card, CardHeader } from '@/components/ui/Card';
import { PageHeader } from '@/components/ui/PageHeader';
import { requireAdministrator } from '@/lib/auth/access';
import { PASSWORD_LENGTH } from '@/lib/auth/staff';
import { findStaff } from '@/lib/auth/staffStore';
import { commonMessages } from '@/lib/i18n/commonMessages';
import { createTitleMetadata, getMessages } from '@/lib/i18n/server';
import { getPool } from '@/lib/runtime';

export const generateMetadata = createTitleMetadata(staffMessages);

export default async function StaffAccountPage({
  params,
}: {
  params: Promise<{ staffId: string }>;
}): Promise<ReactNode> {
  const administrator = await requireAdministrator();
  const { staffId } = await params;
  const account = (await findStaff(getPool(), staffId)) ?? notFound();
  const messages = await getMessages(staffMessages);
  const { save } = await getMessages(commonMessages);
  const { newPassword } = await getMessages(passwordMessages);
  const accessLevels = await listAccessLevels();

  return (
    <>
      <PageHeader
        title={account.name}
        description={account.email}
        back={{ href: '/staff', label: messages.title }}
      >
        {account.isDisabled ? (
          <ActionForm action={setAccountDisabled}>
            <HiddenFields values={{ staffId, isDisabled: 'false' }} />
            <SubmitButton variant="outline">{messages.enable}</SubmitButton>
          </ActionForm>
        ) : (
          <ConfirmAction
            action={setAccountDisabled}
            values={{ staffId, isDisabled: 'true' }}
            title={messages.disableQuestion(account.name)}
            description={messages.disableHelp}
          >
            <UserX />
            {messages.disable}
          </ConfirmAction>
        )}
      </PageHeader>
      <div className="grid items-start gap-3 md:grid-cols-2">
        <Card>
          <CardHeader title={messages.profile} icon={UserRound} />
          <ActionForm action={updateStaffAccount} autoComplete="off" className="p-4">
            <HiddenFields values={{ staffId }} />
            <TextField name="name" label={messages.name} defaultValue={account.name} />
            <SelectField
              name="access"
              label={messages.access}
              hint={messages.accessHint}
              options={accessLevels}
              defaultValue={findAccessLevel(accessLevels, account)?.value}
            />
            <SubmitButton className="self-start">{save}</SubmitButton>
          </ActionForm>
        </Card>
        {account.id !== administrator.id && (
          <Card>
            <CardHeader title={messages.resetPassword} icon={KeyRound} />
            <ActionForm action={resetAccountPassword} className="p-4">
              <HiddenFields values={{ staffId }} />
              <TextField
                name="password"
                type="password"
                label={newPassword}
                hint={messages.passwordHint(PASSWORD_LENGTH.min)}
                autoComplete="new-password"
              />
              <SubmitButton variant="outline" className="self-start">
                {messages.resetPassword}
              </SubmitButton>
            </ActionForm>
          </Card>
        )}
      </div>
    </>
  );
}
