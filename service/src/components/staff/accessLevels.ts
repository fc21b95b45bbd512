/** The staff form's one "access" choice, which stands for a role and an operator. */
import type { SelectOption } from '@/components/ui/Input';
import type { Staff } from '@/lib/auth/staff';
import { getMessages } from '@/lib/i18n/server';
import { getContent } from '@/lib/runtime';
import { staffMessages } from './messages';

type Access = Pick<Staff, 'role' | 'operatorId'>;
type AccessLevel = SelectOption & { access: Access };

export async function listAccessLevels(): Promise<AccessLevel[]> {
  const messages = await getMessages(staffMessages);
  const { operators } = await getContent();
  return [
    {
      value: 'administrator',
      label: messages.administrator,
      access: { role: 'administrator', operatorId: null },
    },
    { value: 'national', label: messages.national, access: { role: 'staff', operatorId: null } },
    ...operators.map(({ id, name }): AccessLevel => ({
      value: `operator:${id}`,
      label: messages.operatorStaff(name),
      access: { role: 'staff', operatorId: id },
    })),
  ];
}

export function findAccessLevel(
  levels: AccessLevel[],
  { role, operatorId }: Access,
): AccessLevel | undefined {
  return levels.find(({ access }) => access.role === role && access.operatorId === operatorId);
}
