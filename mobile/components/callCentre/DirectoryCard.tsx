/** A road or an operator. Its row calls the first number, and any other numbers follow as buttons. */
import type { DirectoryEntry } from '@lajur/core/contacts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { promptCall } from '@/lib/feedback/callPrompt';

function PhoneNumber({ number }: { number: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="strong" tone="accent">
        {number}
      </Text>
      <Icon name="phone" tone="accent" size={18} />
    </View>
  );
}

export function DirectoryCard({ entry }: { entry: DirectoryEntry }): ReactElement {
  const { t } = useTranslation();
  const [firstContact, ...otherContacts] = entry.contacts;
  const repeatedLabels = [entry.name, entry.operatorName, firstContact?.label];
  return (
    <Card testID="directory-entry">
      <ListRow
        title={entry.name}
        subtitle={entry.operatorName}
        trailing={firstContact && <PhoneNumber number={firstContact.number} />}
        onPress={firstContact && (() => promptCall(firstContact))}
      >
        {!firstContact && (
          <Text variant="caption" tone="caution">
            {t('roads.noNumber')}
          </Text>
        )}
      </ListRow>
      {otherContacts.map((contact) => (
        <Pressable
          key={contact.number}
          role="button"
          aria-label={t('roads.call', { label: contact.label, number: contact.number })}
          onPress={() => promptCall(contact)}
          className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 border-t border-line px-4 py-2.5 active:bg-raised"
        >
          <Text variant="caption" tone="muted" className="shrink grow basis-1/2">
            {repeatedLabels.includes(contact.label) ? t('callCentre.otherNumber') : contact.label}
          </Text>
          <PhoneNumber number={contact.number} />
        </Pressable>
      ))}
    </Card>
  );
}
