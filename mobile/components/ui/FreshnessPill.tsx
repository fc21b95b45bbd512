/** The age of the data on screen: a green dot while current, a cloud-off icon for a saved copy. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatAge } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { ContentState } from '@/lib/offline/useContentQuery';
import { Icon } from './Icon';
import { Text } from './Text';

export function FreshnessPill({ state }: { state: ContentState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const age = formatAge(state.fetchedAtMs, useNowMs(), t);
  if (state.fetchedAtMs === 0) return null;
  return (
    <View
      accessible
      role="note"
      aria-label={t('common.updated', { age })}
      className="flex-row items-center gap-1.5 rounded-full bg-raised px-2.5 py-1"
    >
      {state.isOffline ? (
        <Icon name="cloud-off-outline" tone="warning" size={14} />
      ) : (
        <View className="h-1.5 w-1.5 rounded-full bg-success" />
      )}
      <Text variant="tag" tone="muted">
        {age}
      </Text>
    </View>
  );
}
