/** Hands the trip, as text with a link, to the system's share sheet. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/lib/feedback/toast';
import { useLanguage } from '@/lib/i18n/LanguageProvider';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { useAdapters } from '@/lib/runtime/context';
import type { PricedTrip } from '@/lib/trips/tripParams';
import { formatShareText } from '@/lib/trips/shareText';

export function ShareTripButton({ trip, fare }: PricedTrip): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const network = useTollNetwork();
  const { externalApps } = useAdapters();

  function shareTrip(): void {
    externalApps
      .shareText(formatShareText(network, { trip, fare }, t, language))
      .catch(() => showToast(t('fare.shareFailed'), 'warning'));
  }

  return <IconButton icon="share-variant" label={t('fare.share')} onPress={shareTrip} />;
}
