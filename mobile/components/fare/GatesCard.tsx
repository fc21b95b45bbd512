/** The entry and exit gates, each with a button that opens the maps app. */
import { findPlacePosition } from '@lajur/core/fares';
import type { Route } from '@lajur/core/fares';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useMapsNavigation } from '@/lib/hooks/useMapsNavigation';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { GateSummary, TRIP_ENDS } from './GateSummary';

export function GatesCard({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const network = useTollNetwork();
  const openMapsApp = useMapsNavigation();
  return (
    <Card>
      {TRIP_ENDS.map((end) => {
        const gate = route[`${end}Gate`];
        const position = findPlacePosition(network, gate);
        return (
          <View
            key={end}
            className={clsx(
              'flex-row items-center gap-3 px-4 py-3',
              end === 'exit' && 'border-t border-line',
            )}
          >
            <GateSummary end={end} gate={gate}>
              {!position && (
                <Text variant="caption" tone="warning">
                  {t('fare.noPosition')}
                </Text>
              )}
            </GateSummary>
            {position && (
              <IconButton
                icon="navigation-variant"
                variant="raised"
                label={t(`fare.${end}.navigate`)}
                onPress={() => openMapsApp(position, gate.name)}
              />
            )}
          </View>
        );
      })}
    </Card>
  );
}
