/** Names the site that an article comes from. */
import { isHttpsUrl } from '@lajur/core/formats';

/** Returns undefined unless `url` is https. */
export function getPublisherHost(url: string): string | undefined {
  return isHttpsUrl(url) ? new URL(url).hostname.replace(/^www\./, '') : undefined;
}
