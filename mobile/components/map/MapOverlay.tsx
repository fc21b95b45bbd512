/** Lays the header, the round buttons (`children`) and the card over a map, in one column so that none overlap. */
import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/lib/i18n/useTranslation';

interface MapOverlayProps {
  header: ReactNode;
  card: ReactNode;
  onCloseCard?: () => void;
}

export function MapOverlay({
  header,
  card,
  onCloseCard,
  children,
}: PropsWithChildren<MapOverlayProps>): ReactElement {
  const { t } = useTranslation();
  return (
    // The bottom padding leaves the map provider's logo and legal link uncovered, as their terms require.
    <View className="absolute inset-0 gap-3 pb-9" pointerEvents="box-none">
      {header}
      <View className="mt-auto flex-row-reverse items-end justify-between px-4" pointerEvents="box-none">
        <View className={clsx('gap-3', Boolean(card) && 'flex-row')} pointerEvents="box-none">
          {children}
        </View>
        {onCloseCard && (
          <IconButton
            variant="floating"
            icon="close"
            tone="foreground"
            label={t('common.close')}
            onPress={onCloseCard}
          />
        )}
      </View>
      {card ? (
        <View
          testID="map-card"
          aria-live="polite"
          className="mx-4 max-h-[45%] shrink rounded-card bg-card shadow-md"
        >
          <Card className="shrink">
            <ScrollView alwaysBounceVertical={false}>{card}</ScrollView>
          </Card>
        </View>
      ) : null}
    </View>
  );
}
