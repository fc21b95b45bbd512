/** The target of a link that matches no route. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('home.appName')} testID="not-found-screen">
      <ScrollBody>
        <EmptyState
          icon="sign-direction"
          title={t('common.error.notFound')}
          hint={t('common.error.notFoundHint')}
        >
          <Button
            label={t('common.error.goHome')}
            icon="home-variant"
            onPress={() => router.dismissTo('/')}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
