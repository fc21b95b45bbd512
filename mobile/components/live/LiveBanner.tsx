/** Home's banner: the newest unexpired live item. It opens the feed. */
import { findNewestItem } from '@lajur/core/live';
import type { LiveItem } from '@lajur/core/schemas';
import { router } from 'expo-router';
import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { KmPlate } from '@/components/ui/KmPlate';
import { Text } from '@/components/ui/Text';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useLiveFeed } from '@/lib/live/useLiveFeed';
import { useLiveItemLabels } from '@/lib/live/useLiveItemLabels';
import { useNoReportsText } from '@/lib/live/useNoReportsText';
import type { ContentState } from '@/lib/offline/useContentQuery';

interface BannerButtonProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
}

function BannerButton({ leading, title, subtitle }: BannerButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      // The empty road clears an earlier filter, which could hide this item.
      onPress={() => router.navigate({ pathname: '/live', params: { road: '' } })}
      className="min-h-[82px] flex-row items-center gap-3 px-4 py-2.5 active:bg-raised"
    >
      {leading}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      </View>
    </Pressable>
  );
}

function NewestItem({ item }: { item: LiveItem }): ReactElement {
  const labels = useLiveItemLabels(item);
  return (
    <BannerButton
      leading={<KmPlate kmMarker={item.kmFrom} direction={item.direction} />}
      title={`${labels.kind}: ${item.text}`}
      subtitle={`${labels.road} · ${labels.age}`}
    />
  );
}

function NoItem({ state }: { state: ContentState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const noReportsText = useNoReportsText(state.fetchedAtMs);
  const notLoadedText = t(state.isLoading ? 'common.loading' : 'live.notLoaded');
  return (
    <BannerButton
      leading={<TintedIcon name="access-point" tone="muted" />}
      title={t('live.title')}
      subtitle={state.data ? noReportsText : notLoadedText}
    />
  );
}

export function LiveBanner(): ReactElement {
  const state = useLiveFeed();
  const item = useMemo(() => findNewestItem(state.data ?? []), [state.data]);
  return <Card testID="live-banner">{item ? <NewestItem item={item} /> : <NoItem state={state} />}</Card>;
}
