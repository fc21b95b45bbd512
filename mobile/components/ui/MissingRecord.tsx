/** Shown when a link names a road, rest area, route or report that no longer exists. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollBody } from './ScrollBody';

function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function MissingRecord({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <EmptyState icon="map-marker-off-outline" title={title}>
        <Button label={t('common.back')} variant="secondary" onPress={leaveScreen} />
      </EmptyState>
    </ScrollBody>
  );
}
