/** The road's call centre numbers, as the direct alternative to a written complaint. */
import { listRoadContacts } from '@lajur/core/network';
import type { Road } from '@lajur/core/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { promptCall } from '@/lib/feedback/callPrompt';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';

/** `reference` is shown in the call confirmation, to be read out. */
export function CallCentreCard({ road, reference }: { road: Road; reference?: string | null }): ReactElement {
  const { t } = useTranslation();
  const contacts = listRoadContacts(useTollNetwork(), road);
  const hint = reference ? t('complaints.call.hint', { reference }) : undefined;
  return (
    <View className="gap-3">
      <GroupLabel label={t('complaints.call.title')} />
      <Card>
        {contacts.map((contact, index) => (
          <ListRow
            key={contact.number}
            leading={<Icon name="phone" tone="accent" size={22} />}
            title={t('complaints.call.contact', { label: contact.label })}
            subtitle={contact.number}
            hasDivider={index > 0}
            onPress={() => promptCall({ ...contact, hint })}
          />
        ))}
        {contacts.length === 0 && (
          <ListRow
            leading={<Icon name="phone-off" tone="muted" size={22} />}
            title={t('complaints.call.noNumber')}
            subtitle={t('complaints.call.showAll')}
            onPress={() => router.push('/call-centre')}
          />
        )}
      </Card>
    </View>
  );
}
