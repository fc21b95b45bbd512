/** Shares the trip as text with a link. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareButton } from '@/components/ui/ShareButton';
import { useLanguage } from '@/lib/i18n/LanguageProvider';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { formatShareText } from '@/lib/trips/shareText';
import type { PricedTrip } from '@/lib/trips/tripParams';

export function ShareTripButton({ trip, fare }: PricedTrip): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const network = useTollNetwork();
  return (
    <ShareButton
      label={t('fare.share')}
      errorMessage={t('fare.shareFailed')}
      getText={() => formatShareText(network, { trip, fare }, t, language)}
    />
  );
}
