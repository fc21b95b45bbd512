/** One end of a trip: its marker, its label, and the gate with its road and city. */
import type { Gate } from '@lajur/core/schemas';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { formatGateLocation } from '@/lib/trips/tripText';

export const TRIP_ENDS = ['entry', 'exit'] as const;
export type TripEnd = (typeof TRIP_ENDS)[number];

const MARKERS = {
  entry: { name: 'circle-slice-8', tone: 'success' },
  exit: { name: 'map-marker', tone: 'accent' },
} as const;

interface GateSummaryProps {
  end: TripEnd;
  /** Undefined shows the prompt to choose one. */
  gate: Gate | undefined;
}

export function GateSummary({ end, gate, children }: PropsWithChildren<GateSummaryProps>): ReactElement {
  const { t } = useTranslation();
  const network = useTollNetwork();
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <Icon {...MARKERS[end]} size={22} />
      <View className="flex-1">
        <Text variant="caption" tone="muted">
          {t(`fare.${end}.label`)}
        </Text>
        <Text variant="heading" tone={gate ? 'foreground' : 'accent'}>
          {gate?.name ?? t(`fare.${end}.choose`)}
        </Text>
        {gate && (
          <Text variant="caption" tone="muted">
            {formatGateLocation(network, gate)}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}
