/** A live item on the map, and the road that it is on. */
import type { ReactElement } from 'react';
import { LiveItemCard } from '@/components/live/LiveItemCard';
import { RoadRow } from '@/components/roads/RoadRow';
import { useLiveItems } from '@/lib/live/useLiveFeed';
import { useTollNetwork } from '@/lib/offline/ReferenceProvider';

export function IncidentSummary({ liveItemId }: { liveItemId: string }): ReactElement | null {
  const { roadsById } = useTollNetwork();
  const item = useLiveItems().find(({ id }) => id === liveItemId);
  if (!item) return null;
  const road = roadsById.get(item.roadId);
  return (
    <>
      <LiveItemCard item={item} showsRoad={!road} opensMap={false} />
      {road && <RoadRow road={road} hasDivider />}
    </>
  );
}
