/** Selects the stored records that a phone can still use, so that responses do not grow with history. */
import { DAY_MS, HOUR_MS, toZonedDate } from '@lajur/core/formats';
import type { Forecast, LiveItem, NewsItem, Tariff } from '@lajur/core/schemas';
import { forEachInBatches } from '../../lib/batches';

// The grace periods cover a phone whose clock is behind.
const SUPERSEDED_TARIFF_GRACE_MS = 30 * DAY_MS;
const EXPIRED_LIVE_ITEM_GRACE_MS = HOUR_MS;
const PAST_FORECAST_GRACE_MS = 6 * HOUR_MS;
const MAX_NEWS_COUNT = 100;

/** Rounds down to the hour, so that all instances select the same records and serve the same ETags. */
export function getSelectionTimeMs(nowMs: number): number {
  return nowMs - (nowMs % HOUR_MS);
}

function getFareKey({ roadId, fromGateId, toGateId, class: vehicleClass }: Tariff): string {
  return `${roadId} ${fromGateId} ${toGateId} ${vehicleClass}`;
}

/** Keeps current and future versions, and drops those that were superseded before the grace period. */
export async function selectTariffs(tariffs: readonly Tariff[], timeMs: number): Promise<Tariff[]> {
  const cutoffDate = toZonedDate(timeMs - SUPERSEDED_TARIFF_GRACE_MS);
  const oldestUsableDates = new Map<string, string>();
  function isUsable(tariff: Tariff): boolean {
    return tariff.effectiveFrom >= (oldestUsableDates.get(getFareKey(tariff)) ?? '');
  }

  await forEachInBatches(tariffs, (tariff) => {
    if (tariff.effectiveFrom <= cutoffDate && isUsable(tariff)) {
      oldestUsableDates.set(getFareKey(tariff), tariff.effectiveFrom);
    }
  });
  const usableTariffs: Tariff[] = [];
  await forEachInBatches(tariffs, (tariff) => {
    if (isUsable(tariff)) usableTariffs.push(tariff);
  });
  return usableTariffs;
}

export function selectLiveItems(items: readonly LiveItem[], timeMs: number): LiveItem[] {
  return items
    .filter(({ expiresAt }) => !expiresAt || Date.parse(expiresAt) >= timeMs - EXPIRED_LIVE_ITEM_GRACE_MS)
    .sort((left, right) => Date.parse(right.postedAt) - Date.parse(left.postedAt));
}

export function selectNews(items: readonly NewsItem[]): NewsItem[] {
  return items
    .toSorted((left, right) => Date.parse(right.publishedAt) - Date.parse(left.publishedAt))
    .slice(0, MAX_NEWS_COUNT);
}

export function selectForecasts(forecasts: readonly Forecast[], timeMs: number): Forecast[] {
  return forecasts.filter(({ time }) => Date.parse(time) >= timeMs - PAST_FORECAST_GRACE_MS);
}
