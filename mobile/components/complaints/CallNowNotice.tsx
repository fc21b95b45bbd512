/** Recommends a call for road damage and safety, because staff do not read complaints at once. */
import { listRoadContacts } from '@lajur/core/network';
import type { Road } from '@lajur/core/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { promptCall } from '@/lib/feedback/callPrompt';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';

export function CallNowNotice({ road }: { road?: Road }): ReactElement {
  const { t } = useTranslation();
  const network = useTollNetwork();
  const contact = road && listRoadContacts(network, road)[0];
  return (
    <Notice tone="warning" message={t('complaints.call.urgent')}>
      <Button
        label={contact ? t('complaints.call.now', { number: contact.number }) : t('complaints.call.showAll')}
        icon="phone"
        variant="secondary"
        onPress={() => (contact ? promptCall(contact) : router.push('/call-centre'))}
        className="border border-warning"
      />
    </Notice>
  );
}
