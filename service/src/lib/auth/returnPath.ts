/** The page that staff return to after signing in, as a path below the base path. */

/** A query parameter of the sign-in page, and a field of its form. */
export const RETURN_PATH_PARAMETER = 'next';

/** Holds the requested path, because a server component cannot read the request's URL. */
export const RETURN_PATH_HEADER = 'x-return-path';

/** Returns the normalized path and query of the untrusted `path`, or `/` if it could lead to another site. */
export function toReturnPath(path: string | null | undefined): string {
  if (!path || !/^[/?]/.test(path)) return '/';
  const url = new URL(`http://localhost${path}`);
  // Next adds this parameter to a client-side navigation.
  url.searchParams.delete('_rsc');
  return url.pathname.startsWith('//') ? '/' : url.pathname + url.search;
}
