/** Home: the newest live item, the nine sections, the current road and the saved trips. */
import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LiveBanner } from '@/components/live/LiveBanner';
import { SavedTripsCard } from '@/components/trip/SavedTripsCard';
import { HomeHero } from './HomeHero';
import { HomeOfflineNotice } from './HomeOfflineNotice';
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
    <View testID="home-screen" className="flex-1 bg-background">
      <Stack.Screen options={{ headerShown: false }} />
      <ScrollView>
        <HomeHero />
        <View className="-mt-8 gap-3 px-4 pb-4">
          {/* The first child overlaps the scene, so it must be opaque. */}
          <LiveBanner />
          <HomeOfflineNotice />
          <TileGrid />
          <OnRoadCard />
          <SavedTripsCard showsEmptyHint />
        </View>
      </ScrollView>
      <StatusBarScrim />
    </View>
  );
}
