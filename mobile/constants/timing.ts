/** Refresh periods and timeouts, in milliseconds. */
import { DAY_MS, MINUTE_MS } from '@lajur/core/formats';

export const REFERENCE_REFRESH_MS = DAY_MS;
export const FEED_REFRESH_MS = 5 * MINUTE_MS;
export const FAILED_READ_RETRY_MS = MINUTE_MS;
export const READ_TIMEOUT_MS = 10_000;
export const CONNECTIVITY_POLL_MS = 15_000;
