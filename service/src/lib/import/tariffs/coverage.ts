/** Warns about a new version that prices only some of its road's pairs, as a truncated file would. */
import { groupBy } from '@lajur/core/network';
import type { ImportContext } from '../staging';
import { listStagedVersions } from './stagedTariffs';
import { getPairKey } from './tariffHistory';

export function checkCoverage({ draft, log }: ImportContext): void {
  const storedByRoadId = groupBy(draft.current.tariffs, ({ roadId }) => roadId);
  for (const { road, effectiveFrom, location, staged } of listStagedVersions(draft)) {
    const stored = storedByRoadId.get(road.id) ?? [];
    const isCorrection = stored.some((tariff) => tariff.effectiveFrom === effectiveFrom);
    const omittedPairs = new Set(
      stored.filter((tariff) => tariff.effectiveFrom < effectiveFrom).map(getPairKey),
    );
    for (const { after } of staged) omittedPairs.delete(getPairKey(after));
    if (!isCorrection && omittedPairs.size > 0) {
      log.addWarning(location, 'pairs_omitted', { road: road.name, count: omittedPairs.size });
    }
  }
}
