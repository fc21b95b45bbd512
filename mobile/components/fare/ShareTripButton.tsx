/** Shares the trip as text with a link. */
import type { ReactElement } from 'react';
import { ShareButton } from '@/components/ui/ShareButton';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { formatShareText } from '@/lib/trips/shareText';
import type { PricedTrip } from '@/lib/trips/tripParams';

export function ShareTripButton({ trip, fare }: PricedTrip): ReactElement {
  const { t, language } = useTranslation();
  const network = useTollNetwork();
  return (
    <ShareButton
      label={t('fare.share')}
      errorMessage={t('fare.shareFailed')}
      getText={() => formatShareText(network, { trip, fare }, t, language)}
    />
  );
}
