/** Shows, while offline, when the data on this screen was saved. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatTimestamp } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { ContentState } from '@/lib/offline/useContentQuery';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineStrip({ state }: { state: ContentState<unknown> }): ReactElement | null {
  const { t, language } = useTranslation();
  const nowMs = useNowMs();
  if (!state.isOffline || state.data === undefined) return null;
  return (
    <View role="status" aria-live="polite" className="flex-row items-center gap-2 bg-raised px-4 py-2">
      <Icon name="cloud-off-outline" tone="warning" size={16} />
      <Text variant="tag" tone="warning" className="flex-1">
        {state.fetchedAtMs === 0
          ? t('common.offlineWithoutTime')
          : t('common.offline', { time: formatTimestamp(state.fetchedAtMs, nowMs, language) })}
      </Text>
    </View>
  );
}
