/** Response headers of the public API. They are constants, so that reads can prepare them with the body. */
import { REVISION_HEADER } from '@lajur/core/schemas';

export const PUBLIC_API_HEADERS = {
  // Any origin may call the API, because it uses no cookies or other ambient credentials.
  'access-control-allow-origin': '*',
  'access-control-expose-headers': `etag, retry-after, ${REVISION_HEADER}`,
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

export const UNCACHED_HEADERS = { ...PUBLIC_API_HEADERS, 'cache-control': 'no-store' };

export const PREFLIGHT_HEADERS = {
  'access-control-allow-methods': 'GET, POST, DELETE',
  'access-control-allow-headers': '*',
  'access-control-max-age': '86400',
};
