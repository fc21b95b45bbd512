/** The transient message that confirms an action or reports its failure. */
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { playHaptic } from './haptics';

interface Toast {
  message: string;
  kind: 'success' | 'warning';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Also plays the matching haptic and announces `message` to screen readers. */
export function showToast(message: string, kind: Toast['kind']): void {
  playHaptic(kind);
  AccessibilityInfo.announceForAccessibility(message);
  useToastStore.setState({ toast: { message, kind } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
