/** Stars a road or removes its star. The icon changes only once the write has finished. */
import type { Road } from '@lajur/core/schemas';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { playHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toast';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useStarredRoads } from '@/lib/weather/useStarredRoads';

export function StarButton({ road }: { road: Road }): ReactElement {
  const { t } = useTranslation();
  const { starredRoads, store } = useStarredRoads();
  const isStarred = starredRoads.some(({ id }) => id === road.id);

  async function toggleStar(): Promise<void> {
    try {
      if (isStarred) {
        await store.remove(road.id);
        playHaptic('selection');
      } else {
        await store.save({ roadId: road.id });
        showToast(t('weather.starred'), 'success');
      }
    } catch {
      showToast(t('common.saveFailed'), 'warning');
    }
  }

  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      label={t(isStarred ? 'weather.unstar' : 'weather.star', { road: road.name })}
      variant="raised"
      onPress={toggleStar}
    />
  );
}
