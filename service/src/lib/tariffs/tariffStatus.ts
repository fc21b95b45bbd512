/** How complete and how recent each road's tariffs are. */
import { setImmediate } from 'node:timers/promises';
import { quoteFare } from '@lajur/core/fares';
import { toZonedDate } from '@lajur/core/formats';
import { groupBy } from '@lajur/core/network';
import type { TollNetwork } from '@lajur/core/network';
import type { Content, Gate, Road } from '@lajur/core/schemas';
import { subYears } from 'date-fns';
import { listGroupRoads } from '../import/tariffs/flatTariffs';
import { getPairKey } from '../import/tariffs/tariffHistory';
import { getTollNetwork, listTripGates } from './tariffMatrix';
import { listRoadTariffs, listVersions, selectEffectiveTariffs } from './tariffVersions';

/** Tariffs are revised every two years. */
const REVIEW_INTERVAL_YEARS = 2;

export interface TariffStatus {
  road: Road;
  /** The newest version in force. */
  currentDate: string | undefined;
  nextDate: string | undefined;
  /** The oldest version still in force for any pair, if it is past its review. */
  outdatedDate: string | undefined;
  approximatePairCount: number;
  unpricedPairCount: number;
}

/** Returns the trips within `road` for which the app shows no fare in any class. */
export function listUnpricedPairs(
  network: TollNetwork,
  road: Road,
  nowMs: number,
): { from: Gate; to: Gate }[] {
  const gates = listTripGates(network, road);
  return gates
    .flatMap((from) => gates.map((to) => ({ from, to })))
    .filter(
      ({ from, to }) =>
        quoteFare(network, { entryGateId: from.id, exitGateId: to.id, nowMs }).status === 'unpriced',
    );
}

export async function listTariffStatuses(
  content: Content,
  roads: readonly Road[],
  nowMs: number,
): Promise<TariffStatus[]> {
  const tariffsByRoadId = groupBy(content.tariffs, ({ roadId }) => roadId);
  const reviewDate = toZonedDate(subYears(nowMs, REVIEW_INTERVAL_YEARS).getTime());
  const statuses: TariffStatus[] = [];
  for (const road of roads) {
    const groupTariffs = listGroupRoads(content.roads, road).flatMap(
      ({ id }) => tariffsByRoadId.get(id) ?? [],
    );
    const tariffs = listRoadTariffs({ roads: content.roads, tariffs: groupTariffs }, road);
    const effective = selectEffectiveTariffs(road, tariffs, nowMs);
    const dates = effective.map(({ effectiveFrom }) => effectiveFrom).sort();
    const approximate = effective.filter((tariff) => tariff.approximate);
    statuses.push({
      road,
      currentDate: dates.at(-1),
      nextDate: listVersions(road, tariffs, nowMs).findLast(({ status }) => status === 'future')
        ?.effectiveFrom,
      outdatedDate: dates.find((date) => date < reviewDate),
      approximatePairCount: groupBy(approximate, getPairKey).size,
      unpricedPairCount: listUnpricedPairs(getTollNetwork(content), road, nowMs).length,
    });
    // Yields to the event loop, so that other requests are not blocked.
    await setImmediate();
  }
  return statuses;
}
