/** Shows one live item on the map. */
import type { LiveItem } from '@lajur/core/schemas';
import { router } from 'expo-router';

export function openIncidentMap(item: LiveItem): void {
  router.push({ pathname: '/incident-map', params: { id: item.id } });
}
