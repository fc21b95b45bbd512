/** A road or an operator, with a button for each of its numbers. Its title calls the first. */
import type { DirectoryEntry } from '@lajur/core/contacts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { promptCall } from '@/lib/feedback/callPrompt';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function DirectoryCard({ entry }: { entry: DirectoryEntry }): ReactElement {
  const { t } = useTranslation();
  const [firstContact] = entry.contacts;
  // Any other label, such as that of a towing line, says what its number is for.
  const impliedLabels = [entry.name, entry.operatorName, firstContact?.label];
  return (
    <Card testID="directory-entry">
      <ListRow
        title={entry.name}
        subtitle={entry.operatorName}
        trailing={null}
        onPress={firstContact && (() => promptCall(firstContact))}
      />
      <View className="flex-row flex-wrap gap-2 px-4 pb-3">
        {entry.contacts.map(({ label, number }) => (
          <Button
            key={number}
            label={impliedLabels.includes(label) ? number : `${label} · ${number}`}
            accessibleName={t('roads.call', { label, number })}
            icon="phone"
            variant="secondary"
            size="compact"
            onPress={() => promptCall({ label, number })}
            className="max-w-full"
          />
        ))}
        {!firstContact && (
          <Text variant="caption" tone="warning" className="shrink">
            {t('roads.noNumber')}
          </Text>
        )}
      </View>
    </Card>
  );
}
