/** The app's name over the road scene. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { GUTTER } from '@/constants/theme';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { RoadScene, SCENE_HEIGHT } from './RoadScene';

const MAX_HERO_FONT_SCALE = 1.2;

export function HomeHero(): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="px-4" style={{ height: top + SCENE_HEIGHT, paddingTop: top + GUTTER }}>
      <RoadScene hour={new Date(useNowMs()).getHours()} />
      <Text variant="amount" tone="on-plate" role="heading" maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}>
        {t('home.appName')}
      </Text>
      <Text variant="caption" tone="on-plate" maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}>
        {t('home.tagline')}
      </Text>
    </View>
  );
}
