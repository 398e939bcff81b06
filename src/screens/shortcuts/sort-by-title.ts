import { normalizeText } from '../../search';

/** Compares folded titles, because `Intl.Collator` is a native call per comparison on Hermes. */
export function sortByTitle<Item extends { title: string }>(
  items: readonly Item[],
): Item[] {
  return items
    .map(item => ({ item, key: normalizeText(item.title) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}
