/** Selects the stored records that a phone can still use, so that responses do not grow with history. */
import { DAY_MS, HOUR_MS, toZonedDate } from '@lajur/core/formats';
import type { Forecast, LiveItem, NewsItem, Tariff } from '@lajur/core/schemas';

// The grace periods cover a phone whose clock is behind.
const SUPERSEDED_TARIFF_GRACE_MS = 30 * DAY_MS;
const EXPIRED_LIVE_ITEM_GRACE_MS = HOUR_MS;
const PAST_FORECAST_GRACE_MS = 6 * HOUR_MS;
const MAX_NEWS_COUNT = 100;

/** Rounds down to the hour, so that all instances select the same records and serve the same ETags. */
export function getSelectionTimeMs(nowMs: number): number {
  return nowMs - (nowMs % HOUR_MS);
}

function isSameGatePair(left: Tariff, right: Tariff): boolean {
  return (
    left.toGateId === right.toGateId && left.fromGateId === right.fromGateId && left.roadId === right.roadId
  );
}

/**
 * Keeps current and future versions, and drops those that were superseded before the grace period.
 * `sortedTariffs` must be in key order, in which a gate pair's versions are adjacent and oldest first.
 */
export function selectTariffs(sortedTariffs: readonly Tariff[], timeMs: number): Tariff[] {
  const cutoffDate = toZonedDate(timeMs - SUPERSEDED_TARIFF_GRACE_MS);

  function isSuperseded(tariff: Tariff, index: number): boolean {
    for (let laterIndex = index + 1; ; laterIndex++) {
      const later = sortedTariffs[laterIndex];
      if (!later || !isSameGatePair(tariff, later) || later.effectiveFrom > cutoffDate) return false;
      if (later.class === tariff.class) return true;
    }
  }
  return sortedTariffs.filter((tariff, index) => !isSuperseded(tariff, index));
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
