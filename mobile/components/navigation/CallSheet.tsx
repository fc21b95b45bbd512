/** Confirms a call and opens the dialler. Without a dialler it offers to copy the number. */
import { toDialUrl } from '@lajur/core/formats';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { dismissCallPrompt } from '@/lib/feedback/callPrompt';
import type { CallRequest } from '@/lib/feedback/callPrompt';
import { playHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toast';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useAdapters } from '@/lib/runtime/context';

export function CallSheet({ request }: { request: CallRequest }): ReactElement {
  const { t } = useTranslation();
  const { externalApps } = useAdapters();
  const [hasDialler, setHasDialler] = useState(true);

  function openDialler(): void {
    playHaptic('selection');
    externalApps.openUrl(toDialUrl(request.number)).then(dismissCallPrompt, () => setHasDialler(false));
  }

  async function copyNumber(): Promise<void> {
    await setStringAsync(request.number);
    dismissCallPrompt();
    showToast(t('common.call.copied'), 'success');
  }

  return (
    <ConfirmSheet
      title={t('common.call.title', { label: request.label })}
      message={hasDialler ? request.hint : t('common.call.noDialler')}
      confirmLabel={t(hasDialler ? 'common.call.confirm' : 'common.call.copy')}
      confirmIcon={hasDialler ? 'phone' : 'content-copy'}
      onConfirm={hasDialler ? openDialler : copyNumber}
      onClose={dismissCallPrompt}
    >
      <Text variant="amount" tabular selectable>
        {request.number}
      </Text>
    </ConfirmSheet>
  );
}
