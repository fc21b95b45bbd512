/** Home: the newest live item, the nine sections, the current road and the saved trips. */
import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SavedTripsCard } from '@/components/trip/SavedTripsCard';
import { LiveBanner } from '@/components/live/LiveBanner';
import { ConnectionStatus } from './ConnectionStatus';
import { Hero } from './Hero';
import { OnRoadCard } from './OnRoadCard';
import { TileGrid } from './TileGrid';

/** Keeps the light status bar legible over the scene and over whatever scrolls under it. */
function StatusBarScrim(): ReactElement {
  return (
    <View
      className="absolute inset-x-0 top-0 bg-scrim opacity-50"
      style={{ height: useSafeAreaInsets().top }}
    >
      {useIsFocused() && <StatusBar style="light" />}
    </View>
  );
}

export function HomeTab(): ReactElement {
  return (
    <View testID="home-screen" className="flex-1 bg-ground">
      <Stack.Screen options={{ headerShown: false }} />
      <ScrollView>
        <Hero />
        <View className="-mt-8 gap-3 px-4 pb-4">
          <ConnectionStatus />
          <LiveBanner />
          <TileGrid />
          <OnRoadCard />
          <SavedTripsCard showsEmptyHint />
        </View>
      </ScrollView>
      <StatusBarScrim />
    </View>
  );
}
