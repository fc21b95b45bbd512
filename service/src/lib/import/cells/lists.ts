/** Lists in one cell, joined by `|`. A backslash escapes a `|` or a backslash inside an item. */
export function formatList(items: readonly string[]): string {
  return items.map((item) => item.replace(/[\\|]/g, '\\$&')).join('|');
}

export function parseList(text: string): string[] {
  const items = text.match(/(?:\\[\\|]|[^|])+/g) ?? [];
  return items.map((item) => item.replace(/\\([\\|])/g, '$1').trim()).filter(Boolean);
}

/** Returns null if `parseItem` rejects any of `items`. */
export function parseEach<Value>(items: string[], parseItem: (item: string) => Value | null): Value[] | null {
  const values = items.map(parseItem).filter((value) => value !== null);
  return values.length === items.length ? values : null;
}
