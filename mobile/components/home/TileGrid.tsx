/** Home's nine tiles. */
import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ComplaintTileBadge } from '@/components/complaints/ComplaintTileBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SECTIONS } from '@/constants/sections';
import { playHaptic } from '@/lib/feedback/haptics';
import { usePalette } from '@/lib/hooks/usePalette';
import { useTranslation } from '@/lib/i18n/useTranslation';

function Tile({
  section,
  children,
}: PropsWithChildren<{ section: (typeof SECTIONS)[number] }>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    // The minimum width gives three columns. Large text widens a tile, and the row wraps.
    <View className="min-w-[33.3%] grow p-[5px]">
      <Pressable
        role="button"
        onPress={() => {
          playHaptic('selection');
          router.navigate(section.href);
        }}
        className="min-h-24 grow items-center justify-center gap-2 overflow-hidden rounded-tile bg-card px-0.5 py-3 active:bg-raised"
      >
        <View
          className="absolute inset-x-0 top-0 h-[3px]"
          style={{ backgroundColor: palette[section.tone] }}
        />
        <Icon name={section.icon} tone={section.tone} size={30} />
        <Text variant="label" className="text-center">
          {t(`home.sections.${section.key}`)}
        </Text>
        {children}
      </Pressable>
    </View>
  );
}

export function TileGrid(): ReactElement {
  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {SECTIONS.map((section) => (
        <Tile key={section.key} section={section}>
          {section.key === 'complaints' && <ComplaintTileBadge />}
        </Tile>
      ))}
    </View>
  );
}
