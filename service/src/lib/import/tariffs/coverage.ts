/** Warns about a new version that prices only some of its road's pairs, as a truncated file would. */
import { groupBy } from '@lajur/core/network';
import type { ImportContext } from '../staging';
import { getPairKey } from './tariffHistory';

export function checkCoverage({ draft, log }: ImportContext): void {
  const storedByRoadId = groupBy(draft.current.tariffs, ({ roadId }) => roadId);
  const stagedByVersion = groupBy(
    draft.listStaged('tariffs'),
    ({ after }) => `${after.roadId} ${after.effectiveFrom}`,
  );
  for (const staged of stagedByVersion.values()) {
    const [first] = staged;
    const road = first && draft.getRecord('roads', first.after.roadId);
    if (!road || road.fareGroup) continue;

    const { effectiveFrom } = first.after;
    const stored = storedByRoadId.get(road.id) ?? [];
    const isCorrection = stored.some((tariff) => tariff.effectiveFrom === effectiveFrom);
    const omittedPairs = new Set(
      stored.filter((tariff) => tariff.effectiveFrom < effectiveFrom).map(getPairKey),
    );
    for (const { after } of staged) omittedPairs.delete(getPairKey(after));
    if (!isCorrection && omittedPairs.size > 0) {
      log.addWarning(first.location, 'pairs_omitted', { road: road.name, count: omittedPairs.size });
    }
  }
}
