import type { IntegrationItem } from '../model/integration';

/** Everything that an account holds at the time of a sync. */
export interface ItemSnapshot {
  items: IntegrationItem[];
  isTruncated: boolean;
}

/** One item for each id, in the order of first appearance. Later fields win. */
export function mergeItems(
  ...lists: (readonly IntegrationItem[])[]
): IntegrationItem[] {
  const itemsById = new Map<string, IntegrationItem>();
  for (const item of lists.flat()) {
    const earlierItem = itemsById.get(item.id);
    itemsById.set(
      item.id,
      earlierItem
        ? { ...earlierItem, ...item, detail: item.detail ?? earlierItem.detail }
        : item,
    );
  }
  return [...itemsById.values()];
}

/** Compares the stored form, in which an undefined field and a missing one are equal. */
export function areItemListsEqual(
  left: readonly IntegrationItem[],
  right: readonly IntegrationItem[],
): boolean {
  return (
    left.length === right.length &&
    JSON.stringify(left) === JSON.stringify(right)
  );
}
