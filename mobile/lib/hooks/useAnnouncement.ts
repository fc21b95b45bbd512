/** Reads a message aloud when it appears. Neither platform does that for `role="alert"`. */
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Call it inside a route. A screen that is covered announces nothing. */
export function useAnnouncement(message: string | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (message && isFocused) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isFocused]);
}
