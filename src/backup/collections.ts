/** One entry for each id, in order of first appearance. The first wins unless `merge` is given. */
export function mergeById<Entry extends { id: string }>(
  entries: readonly Entry[],
  merge: (first: Entry, later: Entry) => Entry = first => first,
): Entry[] {
  const entriesById = new Map<string, Entry>();
  for (const entry of entries) {
    const first = entriesById.get(entry.id);
    entriesById.set(entry.id, first ? merge(first, entry) : entry);
  }
  return [...entriesById.values()];
}

/** `first`, with the fields that it lacks taken from `later`. */
export function fillFields<Entry extends object>(
  first: Entry,
  later: Entry,
): Entry {
  const definedFields = Object.entries(first).filter(
    ([, value]) => value !== undefined,
  );
  return { ...later, ...Object.fromEntries(definedFields) };
}

export function uniteLists<Value>(...lists: (readonly Value[])[]): Value[] {
  return [...new Set(lists.flat())];
}
