/** Handles gate pairs that the files give in one direction only. */
import type { ContentDraft } from '../draft';
import type { ImportContext } from '../staging';
import { warnAboutPairs } from './stagedTariffs';
import type { StagedTariff } from './stagedTariffs';
import { reverseTariff } from './tariffHistory';

function filterOneWay(draft: ContentDraft, tariffs: StagedTariff[]): StagedTariff[] {
  return tariffs.filter(({ after }) => !draft.findStaged('tariffs', reverseTariff(after)));
}

export function copyReverseDirections({ draft, options }: ImportContext): void {
  if (!options.sameBothWays) return;
  for (const { after, location } of filterOneWay(draft, draft.listStaged('tariffs'))) {
    draft.stageRecord('tariffs', reverseTariff(after), location);
  }
}

/** Warns only while `sameBothWays` is unset. */
export function checkReverseDirections(context: ImportContext): void {
  const { draft, options } = context;
  if (options.sameBothWays !== undefined) return;
  warnAboutPairs(context, 'one_direction', filterOneWay(draft, draft.listChanges('tariffs')));
}
