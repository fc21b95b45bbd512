/** Groups and reports the tariffs that an import has staged. */
import { groupBy } from '@lajur/core/network';
import type { Road } from '@lajur/core/schemas';
import type { ContentDraft } from '../draft';
import type { ProblemCode } from '../problemMessages';
import type { ImportContext } from '../staging';
import type { PlannedChange, SourceLocation } from '../types';
import { getPairKey } from './tariffHistory';

export type StagedTariff = Pick<PlannedChange<'tariffs'>, 'after' | 'location'>;

export interface StagedVersion {
  road: Road;
  effectiveFrom: string;
  /** The version's first row. */
  location: SourceLocation;
  staged: StagedTariff[];
}

/** Omits the roads of a fare group, where one row prices every pair. */
export function listStagedVersions(draft: ContentDraft): StagedVersion[] {
  const stagedByVersion = groupBy(
    draft.listStaged('tariffs'),
    ({ after }) => `${after.roadId} ${after.effectiveFrom}`,
  );
  return [...stagedByVersion.values()].flatMap((staged) => {
    const [first] = staged;
    const road = first && draft.getRecord('roads', first.after.roadId);
    if (!road || road.fareGroup) return [];
    return { road, effectiveFrom: first.after.effectiveFrom, location: first.location, staged };
  });
}

/** Logs one warning per road, with its count of gate pairs in `tariffs`. */
export function warnAboutPairs(
  { draft, log }: ImportContext,
  code: ProblemCode,
  tariffs: StagedTariff[],
): void {
  for (const [roadId, roadTariffs] of groupBy(tariffs, ({ after }) => after.roadId)) {
    const count = new Set(roadTariffs.map(({ after }) => getPairKey(after))).size;
    const road = draft.getRecord('roads', roadId)?.name ?? roadId;
    if (roadTariffs[0]) log.addWarning(roadTariffs[0].location, code, { road, count });
  }
}
