/** Handles gate pairs that the files give in one direction only. */
import { groupBy } from '@lajur/core/network';
import type { Tariff } from '@lajur/core/schemas';
import type { ImportContext } from '../staging';
import { getPairKey } from './tariffHistory';

function reverseTariff(tariff: Tariff): Tariff {
  return { ...tariff, fromGateId: tariff.toGateId, toGateId: tariff.fromGateId };
}

/** Copies them to the opposite direction if `sameBothWays` is true, and warns about them if it is unset. */
export function handleReverseDirections({ draft, log, options }: ImportContext): void {
  if (options.sameBothWays === false) return;
  const staged = options.sameBothWays ? draft.listStaged('tariffs') : draft.listChanges('tariffs');
  const oneWay = staged.filter(({ after }) => !draft.findStaged('tariffs', reverseTariff(after)));
  if (options.sameBothWays) {
    for (const { after, location } of oneWay) draft.stageRecord('tariffs', reverseTariff(after), location);
    return;
  }
  for (const [roadId, changes] of groupBy(oneWay, ({ after }) => after.roadId)) {
    const count = new Set(changes.map(({ after }) => getPairKey(after))).size;
    const road = draft.getRecord('roads', roadId)?.name ?? roadId;
    if (changes[0]) log.addWarning(changes[0].location, 'one_direction', { road, count });
  }
}
