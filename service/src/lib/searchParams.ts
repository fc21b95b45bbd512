/** Reads and writes the query strings of back-office pages. */
type SearchParams = Promise<Record<string, string | string[] | undefined>>;

export interface QueryPageProps {
  searchParams: SearchParams;
}

export type Query = Record<string, string | undefined>;

/** Keeps the first value of a repeated parameter, without NUL characters, which PostgreSQL rejects. */
export async function readQuery(searchParams: SearchParams): Promise<Query> {
  const entries = Object.entries(await searchParams);
  return Object.fromEntries(entries.map(([name, value]) => [name, [value].flat()[0]?.replaceAll('\0', '')]));
}

/** Omits empty parameters. */
export function buildHref(pathname: string, query: Query): string {
  const params = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) if (value) params.set(name, value);
  return params.size > 0 ? `${pathname}?${params}` : pathname;
}

/** `pageNumber` is the 1-based `page` parameter, clamped to the pages that `itemCount` items fill. */
export function getPagination(
  query: Query,
  itemCount: number,
  pageSize: number,
): { pageNumber: number; pageCount: number; offset: number } {
  const pageCount = Math.max(1, Math.ceil(itemCount / pageSize));
  const pageNumber = /^[1-9]\d*$/.test(query.page ?? '') ? Math.min(Number(query.page), pageCount) : 1;
  return { pageNumber, pageCount, offset: (pageNumber - 1) * pageSize };
}
