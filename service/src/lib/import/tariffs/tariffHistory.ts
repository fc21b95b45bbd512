/** Looks up the tariff of a gate pair and class on any date. */
import { groupBy } from '@lajur/core/network';
import type { Tariff } from '@lajur/core/schemas';

export type TariffQuery = Pick<Tariff, 'fromGateId' | 'toGateId' | 'class' | 'effectiveFrom'>;

export interface TariffHistory {
  /** The version that applies on `query.effectiveFrom`. */
  findEffective(query: TariffQuery): Tariff | undefined;
  /** The version that applies on the day before `query.effectiveFrom`. */
  findPrevious(query: TariffQuery): Tariff | undefined;
}

export function getPairKey({ fromGateId, toGateId }: TariffQuery): string {
  return `${fromGateId} ${toGateId}`;
}

export function reverseTariff(tariff: Tariff): Tariff {
  return { ...tariff, fromGateId: tariff.toGateId, toGateId: tariff.fromGateId };
}

function getSeriesKey(query: TariffQuery): string {
  return `${getPairKey(query)} ${query.class}`;
}

export function buildTariffHistory(tariffs: readonly Tariff[]): TariffHistory {
  const versionsByKey = groupBy(tariffs, getSeriesKey);
  for (const versions of versionsByKey.values()) {
    versions.sort((left, right) => right.effectiveFrom.localeCompare(left.effectiveFrom));
  }
  const listVersions = (query: TariffQuery): Tariff[] => versionsByKey.get(getSeriesKey(query)) ?? [];
  return {
    findEffective: (query) =>
      listVersions(query).find(({ effectiveFrom }) => effectiveFrom <= query.effectiveFrom),
    findPrevious: (query) =>
      listVersions(query).find(({ effectiveFrom }) => effectiveFrom < query.effectiveFrom),
  };
}
