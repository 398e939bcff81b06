import type { PostingList, PostingLists } from './posting-lists';

/** Beyond these, an intersection costs more than rejecting the shorter list's entries. */
const MAX_INTERSECTED_LENGTH = 6000;
const MAX_INTERSECTED_LENGTH_RATIO = 16;

/** A condition on an entry's index keys. It names at least one key. */
export interface KeyCondition {
  /** An entry has all of these. */
  keys: readonly number[];
  /** If given, an entry also has at least one of these. */
  alternativeKeys?: readonly number[];
}

const NO_POSTINGS = new Uint16Array(0);

export function getPostingList(
  { offsets, entryIndexes }: PostingLists,
  key: number,
): PostingList {
  const bucket = key % (offsets.length - 1);
  return entryIndexes.subarray(offsets[bucket], offsets[bucket + 1]);
}

/** The two shortest lists of `keys`, or the only one. */
function selectShortestLists(
  postingLists: PostingLists,
  keys: readonly number[],
): PostingList[] {
  const { offsets } = postingLists;
  const bucketCount = offsets.length - 1;
  let shortestKey = 0;
  let shortestLength = Infinity;
  let nextKey = 0;
  let nextLength = Infinity;
  for (let index = 0; index < keys.length; index++) {
    const key = keys[index];
    const bucket = key % bucketCount;
    const length = offsets[bucket + 1] - offsets[bucket];
    if (length === 0) {
      return [NO_POSTINGS];
    }
    if (length < shortestLength) {
      nextKey = shortestKey;
      nextLength = shortestLength;
      shortestKey = key;
      shortestLength = length;
    } else if (length < nextLength && key !== shortestKey) {
      nextKey = key;
      nextLength = length;
    }
  }
  const shortest = getPostingList(postingLists, shortestKey);
  return nextLength === Infinity
    ? [shortest]
    : [shortest, getPostingList(postingLists, nextKey)];
}

function uniteLists(lists: readonly PostingList[]): PostingList {
  if (lists.length <= 1) {
    return lists[0] ?? NO_POSTINGS;
  }
  const totalLength = lists.reduce((sum, list) => sum + list.length, 0);
  const union = new Uint32Array(totalLength);
  let offset = 0;
  for (const list of lists) {
    union.set(list, offset);
    offset += list.length;
  }
  union.sort();
  let length = 0;
  let previous = -1;
  for (let index = 0; index < totalLength; index++) {
    const entryIndex = union[index];
    if (entryIndex !== previous) {
      union[length++] = entryIndex;
      previous = entryIndex;
    }
  }
  return union.subarray(0, length);
}

/** Intersects the two shortest lists where that is cheap, and otherwise takes the shortest. */
function narrowLists(lists: PostingList[]): PostingList {
  const [shortest, next] = lists.sort((a, b) => a.length - b.length);
  const maxLength = Math.min(
    shortest.length * MAX_INTERSECTED_LENGTH_RATIO,
    MAX_INTERSECTED_LENGTH,
  );
  if (next.length > maxLength) {
    return shortest;
  }
  let nextIndex = 0;
  return shortest.filter(entryIndex => {
    while (next[nextIndex] < entryIndex) {
      nextIndex++;
    }
    return next[nextIndex] === entryIndex;
  });
}

/** Returns every entry that meets `condition`, and some that do not. */
export function selectPostings(
  postingLists: PostingLists,
  { keys, alternativeKeys }: KeyCondition,
): PostingList {
  const lists = keys.length > 0 ? selectShortestLists(postingLists, keys) : [];
  if (alternativeKeys !== undefined && lists[0]?.length !== 0) {
    lists.push(
      uniteLists(
        alternativeKeys
          .map(key => getPostingList(postingLists, key))
          .filter(list => list.length > 0),
      ),
    );
  }
  return lists.length === 1 ? lists[0] : narrowLists(lists);
}
