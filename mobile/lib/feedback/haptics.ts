/** Haptic feedback: `selection` for a choice, `success` for saved or sent, `warning` for blocked or deleted. */
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const HAPTIC_FUNCTIONS = {
  selection: selectionAsync,
  success: (): Promise<void> => notificationAsync(NotificationFeedbackType.Success),
  warning: (): Promise<void> => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(kind: keyof typeof HAPTIC_FUNCTIONS): void {
  // Devices without a vibrator reject.
  HAPTIC_FUNCTIONS[kind]().catch(() => undefined);
}
