/** Explains why two gates have no route, and links to the fare form. */
import type { RouteFailure } from '@lajur/core/fares';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useReference } from '@/lib/offline/ReferenceProvider';

export function RouteFailureState({ failure }: { failure: RouteFailure }): ReactElement {
  const { t } = useTranslation();
  const { refresh, isRefreshing } = useReference();
  const explanations = {
    unknown_gate: {
      icon: 'map-marker-question-outline',
      title: t('fare.unknownGate'),
      hint: t('fare.unknownGateHint'),
    },
    same_gate: { icon: 'boom-gate-alert-outline', title: t('fare.sameGate') },
    no_route: { icon: 'road-variant', title: t('fare.noFare'), hint: t('fare.noRouteHint') },
  } as const;
  return (
    <ScrollBody>
      <EmptyState {...explanations[failure]}>
        <Button label={t('fare.chooseGates')} onPress={() => router.dismissTo('/fare')} />
        {failure === 'unknown_gate' && (
          <Button
            label={t('common.refresh')}
            icon="refresh"
            variant="secondary"
            isBusy={isRefreshing}
            onPress={refresh}
          />
        )}
      </EmptyState>
    </ScrollBody>
  );
}
