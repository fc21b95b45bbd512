/** Extends a decree that lists one trip per fare zone to the road's other trips of that zone. */
import { groupBy } from '@lajur/core/network';
import { VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { Tariff } from '@lajur/core/schemas';
import type { ContentDraft } from '../draft';
import type { ImportContext } from '../staging';
import { listStagedVersions, warnAboutPairs } from './stagedTariffs';
import type { StagedTariff, StagedVersion } from './stagedTariffs';
import { buildTariffHistory, reverseTariff } from './tariffHistory';
import type { TariffHistory } from './tariffHistory';

/** Equal for one class of the pairs whose previous amounts agree in every class. */
function getZoneKey(history: TariffHistory, tariff: Tariff): string {
  const previousAmounts = VEHICLE_CLASSES.map(
    (vehicleClass) => history.findPrevious({ ...tariff, class: vehicleClass })?.amountIdr,
  );
  return `${tariff.class} ${tariff.fromGateId === tariff.toGateId} ${previousAmounts.join()}`;
}

/** `stored` holds every stored tariff of the version's road. */
function deriveTariffs(
  draft: ContentDraft,
  { effectiveFrom, staged }: StagedVersion,
  stored: Tariff[],
): StagedTariff[] {
  if (!stored.length) return [];
  const history = buildTariffHistory(stored);
  const listedByZone = groupBy(staged, ({ after }) => getZoneKey(history, after));

  return stored.flatMap((previous) => {
    const omitted = { ...previous, effectiveFrom };
    if (history.findPrevious(omitted) !== previous || draft.findStaged('tariffs', omitted)) return [];
    const current = history.findEffective(omitted);
    const isPublished = current !== previous && !current?.approximate;
    const listed = listedByZone.get(getZoneKey(history, omitted)) ?? [];
    const [first] = listed;
    if (!first || isPublished) return [];
    const { amountIdr } = first.after;
    if (amountIdr === current?.amountIdr || listed.some(({ after }) => after.amountIdr !== amountIdr))
      return [];
    return { after: { ...omitted, amountIdr, approximate: true }, location: first.location };
  });
}

/** Stages the derived tariffs if `fillOmitted` is true, and warns about them if it is unset. */
export function handleOmittedPairs(context: ImportContext): void {
  const { draft, options } = context;
  if (options.fillOmitted === false) return;
  const storedByRoadId = groupBy(draft.current.tariffs, ({ roadId }) => roadId);
  const derived = listStagedVersions(draft).flatMap((version) =>
    deriveTariffs(draft, version, storedByRoadId.get(version.road.id) ?? []),
  );
  if (options.fillOmitted) {
    for (const { after, location } of derived) draft.stageRecord('tariffs', after, location);
    return;
  }
  // The opposite direction of a listed pair has its own warning.
  const unlisted = derived.filter(({ after }) => !draft.findStaged('tariffs', reverseTariff(after)));
  warnAboutPairs(context, 'equal_pairs_omitted', unlisted);
}
