import { createEntry, type Entry } from './entry';
import { buildPostingLists, type PostingLists } from './posting-lists';
import { sortInSlices, type SlicedTask } from './sliced-task';
import type { SearchItem } from './types';

export interface SourceIndex<Item extends SearchItem> {
  /** In the order that the source gave them. */
  entriesById: ReadonlyMap<string, Entry<Item>>;
  /** In `compareItems` order, so that a posting list yields its best entries first. */
  entries: readonly Entry<Item>[];
  postingLists: PostingLists;
}

/** The last tie-breakers: the shorter title, then the id. */
export function compareItems(a: SearchItem, b: SearchItem): number {
  return a.title.length - b.title.length || (a.id < b.id ? -1 : 1);
}

/** Of several items with one id, the first is kept. */
export function* buildSourceIndex<Item extends SearchItem>(
  items: readonly Item[],
): SlicedTask<SourceIndex<Item>> {
  const entriesById = new Map<string, Entry<Item>>();
  for (const item of items) {
    if (!entriesById.has(item.id)) {
      entriesById.set(item.id, createEntry(item));
    }
    yield;
  }
  const entries = yield* sortInSlices([...entriesById.values()], (a, b) =>
    compareItems(a.item, b.item),
  );
  return {
    entriesById,
    entries,
    postingLists: yield* buildPostingLists(entries),
  };
}
