/** The header action that refreshes a screen, for users who cannot pull. */
import type { ReactElement } from 'react';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { ContentState } from '@/lib/offline/useContentQuery';
import { IconButton } from './IconButton';

export function RefreshButton({
  state,
}: {
  state: Pick<ContentState<unknown>, 'isRefreshing' | 'refresh'>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="refresh"
      label={t('common.refresh')}
      isBusy={state.isRefreshing}
      onPress={state.refresh}
    />
  );
}
