/** Hands the trip, as text with a link, to the system's share sheet. */
import { findRoute, hasRoadIds } from '@lajur/core/fares';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/lib/feedback/toast';
import { useLanguage } from '@/lib/i18n/LanguageProvider';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';
import { useAdapters } from '@/lib/runtime/context';
import type { PricedTrip } from '@/lib/trips/tripParams';
import { formatShareText } from '@/lib/trips/tripText';

export function ShareTripButton({ trip, fare }: PricedTrip): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const network = useTollNetwork();
  const { externalApps } = useAdapters();

  function shareTrip(): void {
    // The shortest route is the default, so its link needs no list of roads.
    const shortest = findRoute(network, { ...trip, roadIds: [] });
    const roadIds = shortest && hasRoadIds(shortest, fare.route.roadIds) ? [] : fare.route.roadIds;
    externalApps
      .shareText(formatShareText({ ...trip, roadIds }, fare, t, language))
      .catch(() => showToast(t('fare.shareFailed'), 'warning'));
  }

  return <IconButton icon="share-variant" label={t('fare.share')} onPress={shareTrip} />;
}
