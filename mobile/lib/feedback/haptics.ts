/** Haptic feedback: `selection` for a choice, `success` for saved or sent, `warning` for blocked or deleted. */
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const PLAYERS = {
  selection: selectionAsync,
  success: (): Promise<void> => notificationAsync(NotificationFeedbackType.Success),
  warning: (): Promise<void> => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(kind: keyof typeof PLAYERS): void {
  // Devices without a vibrator reject.
  PLAYERS[kind]().catch(() => undefined);
}
