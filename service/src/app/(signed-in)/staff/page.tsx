/** The list of accounts. */
import { UserPlus } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { findAccessLevel, listAccessLevels } from '@/components/staff/accessLevels';
import { staffMessages } from '@/components/staff/messages';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { PageHeader } from '@/components/ui/PageHeader';
import { requireAdministrator } from '@/lib/auth/access';
import { listStaff } from '@/lib/auth/staffStore';
import { createTitleMetadata, getMessages } from '@/lib/i18n/server';
import { getPool } from '@/lib/runtime';

export const generateMetadata = createTitleMetadata(staffMessages);

export default async function StaffListPage(): Promise<ReactNode> {
  const administrator = await requireAdministrator();
  const messages = await getMessages(staffMessages);
  const accessLevels = await listAccessLevels();
  const accounts = await listStaff(getPool());

  return (
    <>
      <PageHeader title={messages.title} description={messages.description}>
        <Button asChild>
          <Link href="/staff/new">
            <UserPlus />
            {messages.add}
          </Link>
        </Button>
      </PageHeader>
      <Card>
        <ul className="divide-y">
          {accounts.map((account) => (
            <LinkRow
              key={account.id}
              href={`/staff/${account.id}`}
              title={account.name}
              description={account.email}
            >
              {account.id === administrator.id && <Badge tone="info">{messages.you}</Badge>}
              {account.isDisabled && <Badge tone="danger">{messages.disabled}</Badge>}
              <Badge>{findAccessLevel(accessLevels, account)?.label}</Badge>
            </LinkRow>
          ))}
        </ul>
      </Card>
    </>
  );
}
