export const NO_KEYWORDS: readonly string[] = Object.freeze([]);

export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Keeps the first item with each key. */
export function removeDuplicates<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  return [...groupBy(items, getKey).values()].map(([first]) => first);
}
