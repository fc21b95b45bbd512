/** A call centre number under another row of a card. It opens the call confirmation. */
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { promptCall } from '@/lib/feedback/callPrompt';
import type { CallRequest } from '@/lib/feedback/callPrompt';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function ContactRow({ contact }: { contact: CallRequest }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Icon name="phone" tone="accent" size={22} />}
      title={contact.number}
      subtitle={contact.label}
      accessibleName={t('roads.call', { label: contact.label, number: contact.number })}
      hasDivider
      onPress={() => promptCall(contact)}
    />
  );
}
