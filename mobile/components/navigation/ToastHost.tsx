/** Shows the current toast above the tab bar. */
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { GUTTER, TAB_BAR_HEIGHT } from '@/constants/theme';
import { hideToast, useToastStore } from '@/lib/feedback/toast';

const DURATIONS_MS = { success: 3000, warning: 6000 };

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      testID="toast"
      className="absolute inset-x-4 flex-row items-center gap-3 rounded-card border border-muted bg-raised p-4 shadow-md"
      style={{ bottom: bottom + TAB_BAR_HEIGHT + GUTTER, pointerEvents: 'none' }}
    >
      {toast.kind === 'success' ? (
        <Icon name="check-circle" tone="success" />
      ) : (
        <Icon name="information" tone="warning" />
      )}
      <Text variant="label" className="flex-1">
        {toast.message}
      </Text>
    </View>
  );
}
