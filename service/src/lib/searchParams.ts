/** Reads and writes the query strings of back-office pages. */
export type SearchParams = Promise<Record<string, string | string[] | undefined>>;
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

/** Returns the 1-based `page` parameter, or 1 if it is not a page number. */
export function getPageNumber(query: Query): number {
  return /^[1-9]\d{0,5}$/.test(query.page ?? '') ? Number(query.page) : 1;
}
