/** Lays the round buttons (`children`) and the card over the bottom of a map. */
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';

interface MapOverlayProps {
  card: ReactNode;
  onCloseCard?: () => void;
}

export function MapOverlay({
  card,
  onCloseCard,
  children,
}: PropsWithChildren<MapOverlayProps>): ReactElement {
  const { t } = useTranslation();
  return (
    // The bottom padding leaves the map provider's logo and legal link uncovered, as their terms require.
    <View className="absolute inset-0 justify-end gap-3 px-4 pb-9" pointerEvents="box-none">
      <View className="flex-row-reverse items-end justify-between" pointerEvents="box-none">
        <View className="gap-3" pointerEvents="box-none">
          {children}
        </View>
        {onCloseCard && (
          <IconButton
            variant="floating"
            icon="close"
            tone="ink"
            label={t('common.close')}
            onPress={onCloseCard}
          />
        )}
      </View>
      {card ? (
        <View testID="map-card" aria-live="polite" className="max-h-[45%] rounded-card bg-card shadow-md">
          <Card className="shrink">
            <ScrollView alwaysBounceVertical={false}>{card}</ScrollView>
          </Card>
        </View>
      ) : null}
    </View>
  );
}
