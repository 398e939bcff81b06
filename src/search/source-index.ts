import { createCharacterMask } from './character-mask';
import {
  createEntry,
  createEntryCharacterMask,
  joinEntryInitials,
  type Entry,
} from './entry';
import { buildPostingLists, type PostingLists } from './posting-lists';
import { sortInSlices, type SlicedTask } from './sliced-task';
import { createTemplateIdGenerator } from './title-templates';
import type { SearchItem } from './types';

export interface SourceIndex<Item extends SearchItem> {
  /** In `compareItems` order, so that a posting list yields its best entries first. */
  entries: readonly Entry<Item>[];
  /** In the order that the source gave the items. */
  entryIndexesById: ReadonlyMap<string, number>;
  /** Each entry's code units, by entry index. A scan rejects most entries without loading them. */
  characterMasks: Int32Array;
  /** Each entry's initials, by entry index. */
  initialsMasks: Int32Array;
  /** By entry index. Titles that differ only in their digits have the same id. */
  templateIds: Uint32Array;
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
  const entryIndexesById = new Map<string, number>();
  const uniqueItems: Item[] = [];
  for (const item of items) {
    if (!entryIndexesById.has(item.id)) {
      // Replaced below. This fixes the id's position in the map.
      entryIndexesById.set(item.id, -1);
      uniqueItems.push(item);
    }
    yield;
  }

  // Entries that are allocated in scan order cause fewer cache misses.
  const sortedItems = yield* sortInSlices(uniqueItems, compareItems);
  const entries: Entry<Item>[] = [];
  const characterMasks = new Int32Array(sortedItems.length);
  const initialsMasks = new Int32Array(sortedItems.length);
  const templateIds = new Uint32Array(sortedItems.length);
  const generateTemplateId = createTemplateIdGenerator();
  for (const item of sortedItems) {
    const entry = createEntry(item);
    const entryIndex = entries.length;
    entries.push(entry);
    entryIndexesById.set(item.id, entryIndex);
    characterMasks[entryIndex] = createEntryCharacterMask(entry);
    initialsMasks[entryIndex] = createCharacterMask(joinEntryInitials(entry));
    templateIds[entryIndex] = generateTemplateId(item);
    yield;
  }
  return {
    entries,
    entryIndexesById,
    characterMasks,
    initialsMasks,
    templateIds,
    postingLists: yield* buildPostingLists(entries),
  };
}
