/** Reports that the form could not be saved, and asks before the user leaves it. */
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function UnsavedInputGuard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  return (
    <View className="px-4 py-2">
      <Notice tone="danger" message={t('common.saveFailed')} />
      {blockedAction && (
        <ConfirmSheet
          title={t('complaintForm.unsaved.title')}
          message={t('common.saveFailed')}
          confirmLabel={t('complaintForm.unsaved.confirm')}
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </View>
  );
}
