/** A road's tariff versions. A version is all of its tariffs that share one effective date. */
import { createHash } from 'node:crypto';
import { toZonedDate } from '@lajur/core/formats';
import { groupBy } from '@lajur/core/network';
import type { Content, Road, Tariff } from '@lajur/core/schemas';
import { getRecordVersion } from '../db/records';
import { listFlatTariffs } from '../import/tariffs/flatTariffs';
import { getCellKey } from './matrixCells';

/** `partial` is a version that newer ones have replaced for only some pairs or classes. */
export type VersionStatus = 'future' | 'current' | 'partial' | 'past';

export interface VersionSummary {
  effectiveFrom: string;
  status: VersionStatus;
}

/** The roads of a fare group all show the group's flat tariffs. */
export function listRoadTariffs(content: Pick<Content, 'roads' | 'tariffs'>, road: Road): Tariff[] {
  return road.fareGroup
    ? listFlatTariffs(content, road)
    : content.tariffs.filter(({ roadId }) => roadId === road.id);
}

export function listVersionTariffs(content: Content, road: Road, effectiveFrom: string): Tariff[] {
  return listRoadTariffs(content, road).filter((tariff) => tariff.effectiveFrom === effectiveFrom);
}

/** Changes whenever any of `tariffs` does, for optimistic locking. */
export function getTariffsHash(tariffs: readonly Tariff[]): string {
  const versions = tariffs.map((tariff) => getRecordVersion('tariffs', tariff)).sort();
  return createHash('sha256').update(versions.join()).digest('hex');
}

/** Returns the newest of `tariffs` for each pair and class. A flat fare is one pair, whichever gate holds it. */
export function selectNewestTariffs(road: Road, tariffs: readonly Tariff[]): Tariff[] {
  const oldestFirst = tariffs.toSorted((left, right) =>
    left.effectiveFrom.localeCompare(right.effectiveFrom),
  );
  return [
    ...new Map(
      oldestFirst.map((tariff) => [road.fareGroup ? tariff.class : getCellKey(tariff), tariff]),
    ).values(),
  ];
}

export function selectEffectiveTariffs(road: Road, tariffs: readonly Tariff[], nowMs: number): Tariff[] {
  const today = toZonedDate(nowMs, road.timeZone);
  return selectNewestTariffs(
    road,
    tariffs.filter(({ effectiveFrom }) => effectiveFrom <= today),
  );
}

/** Newest first. */
export function listVersions(road: Road, tariffs: readonly Tariff[], nowMs: number): VersionSummary[] {
  const effective = new Set(selectEffectiveTariffs(road, tariffs, nowMs));

  function getStatus(effectiveFrom: string, versionTariffs: Tariff[]): VersionStatus {
    if (effectiveFrom > toZonedDate(nowMs, road.timeZone)) return 'future';
    if (versionTariffs.every((tariff) => effective.has(tariff))) return 'current';
    return versionTariffs.some((tariff) => effective.has(tariff)) ? 'partial' : 'past';
  }

  return [...groupBy(tariffs, ({ effectiveFrom }) => effectiveFrom)]
    .map(([effectiveFrom, versionTariffs]) => ({
      effectiveFrom,
      status: getStatus(effectiveFrom, versionTariffs),
    }))
    .sort((left, right) => right.effectiveFrom.localeCompare(left.effectiveFrom));
}
