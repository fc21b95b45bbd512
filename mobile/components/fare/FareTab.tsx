/** The Fare tab: the fare form, the newest saved trips and the age of the tariffs. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SavedTripsCard } from '@/components/trip/SavedTripsCard';
import { ContentBoundary } from '@/components/ui/ContentBoundary';
import { IconButton } from '@/components/ui/IconButton';
import { SavedDataCard } from '@/components/ui/SavedDataCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useReference } from '@/lib/offline/ReferenceProvider';
import { FareForm } from './FareForm';

export function FareTab(): ReactElement {
  const { t } = useTranslation();
  const reference = useReference();
  const savedTripsButton = (
    <IconButton
      icon="bookmark-multiple-outline"
      label={t('trip.savedTrips')}
      onPress={() => router.navigate('/saved-trips')}
    />
  );
  return (
    <Screen title={t('fare.title')} testID="fare-screen" actions={savedTripsButton}>
      <ContentBoundary state={reference}>
        {(network) => (
          <ScrollBody onRefresh={reference.refresh}>
            <FareForm network={network} />
            <View className="mt-3 gap-3">
              <SavedTripsCard />
              <SavedDataCard />
            </View>
          </ScrollBody>
        )}
      </ContentBoundary>
    </Screen>
  );
}
