/** The header action that passes text to the system's share sheet. */
import type { ReactElement } from 'react';
import { showToast } from '@/lib/feedback/toast';
import { useAdapters } from '@/lib/runtime/context';
import { IconButton } from './IconButton';

interface ShareButtonProps {
  label: string;
  errorMessage: string;
  getText: () => string;
}

export function ShareButton({ label, errorMessage, getText }: ShareButtonProps): ReactElement {
  const { externalApps } = useAdapters();

  function shareText(): void {
    externalApps.shareText(getText()).catch(() => showToast(errorMessage, 'warning'));
  }

  return <IconButton icon="share-variant" label={label} onPress={shareText} />;
}
