/** Opens a destination in the device's maps app. */
import type { Position } from '@lajur/core/schemas';
import { Platform } from 'react-native';
import { showToast } from '@/lib/feedback/toast';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useAdapters } from '@/lib/runtime/context';

function toMapsUrl({ lat, lng }: Position, label: string): string {
  if (Platform.OS === 'ios') return `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`;
  // Parentheses delimit the label, and encodeURIComponent leaves them unescaped.
  return `geo:${lat},${lng}?q=${lat},${lng}(${encodeURIComponent(label.replace(/[()]/g, ''))})`;
}

export function useMapsNavigation(): (destination: Position, label: string) => void {
  const { t } = useTranslation();
  const { externalApps } = useAdapters();
  return (destination, label) => {
    externalApps
      .openUrl(toMapsUrl(destination, label))
      .catch(() => showToast(t('common.noMapsApp'), 'warning'));
  };
}
