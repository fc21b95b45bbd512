/** The entry and exit fields of the fare form, with the button that swaps them. */
import type { Gate } from '@lajur/core/schemas';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { GateSummary, TRIP_ENDS } from './GateSummary';
import type { TripEnd } from './GateSummary';

interface GateFieldsProps {
  gates: Record<TripEnd, Gate | undefined>;
  onOpenPicker: (end: TripEnd) => void;
  onSwap: () => void;
}

export function GateFields({ gates, onOpenPicker, onSwap }: GateFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {TRIP_ENDS.map((end) => (
        <Pressable
          key={end}
          role="button"
          onPress={() => onOpenPicker(end)}
          className={clsx(
            'min-h-[84px] flex-row py-3 pl-4 pr-16 active:bg-raised',
            end === 'exit' && 'border-t border-line',
          )}
        >
          <GateSummary end={end} gate={gates[end]} />
        </Pressable>
      ))}
      <View className="absolute inset-y-0 right-4 justify-center" pointerEvents="box-none">
        <IconButton icon="swap-vertical" variant="raised" label={t('fare.swap')} onPress={onSwap} />
      </View>
    </Card>
  );
}
