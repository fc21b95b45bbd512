/** Reads a message aloud when it appears. Neither platform does that for `role="alert"`. */
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Call it inside a route. A screen that is covered announces nothing. */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (message && navigation.isFocused()) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
