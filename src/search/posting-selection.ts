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

/** Narrows the two shortest lists of `keys`. */
function selectByKeys(
  postingLists: PostingLists,
  keys: readonly number[],
): PostingList {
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
      return NO_POSTINGS;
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
    ? shortest
    : narrowLists(shortest, getPostingList(postingLists, nextKey));
}

function sumLengths(lists: readonly PostingList[]): number {
  return lists.reduce((sum, list) => sum + list.length, 0);
}

function uniteLists(lists: readonly PostingList[]): PostingList {
  if (lists.length <= 1) {
    return lists[0] ?? NO_POSTINGS;
  }
  const totalLength = sumLengths(lists);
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

/** Intersects two lists where that is cheap, and otherwise takes the shorter. */
function narrowLists(first: PostingList, second: PostingList): PostingList {
  const [shorter, longer] =
    first.length < second.length ? [first, second] : [second, first];
  const maxLength = Math.min(
    shorter.length * MAX_INTERSECTED_LENGTH_RATIO,
    MAX_INTERSECTED_LENGTH,
  );
  if (longer.length > maxLength) {
    return shorter;
  }
  const { length } = shorter;
  const intersection = new Uint32Array(length);
  let count = 0;
  let longerIndex = 0;
  for (let index = 0; index < length; index++) {
    const entryIndex = shorter[index];
    while (longer[longerIndex] < entryIndex) {
      longerIndex++;
    }
    if (longer[longerIndex] === entryIndex) {
      intersection[count++] = entryIndex;
    }
  }
  return intersection.subarray(0, count);
}

/** Returns every entry that meets `condition`, and some that do not. */
export function selectPostings(
  postingLists: PostingLists,
  { keys, alternativeKeys }: KeyCondition,
): PostingList {
  if (alternativeKeys === undefined) {
    return selectByKeys(postingLists, keys);
  }
  const postings =
    keys.length > 0 ? selectByKeys(postingLists, keys) : undefined;
  if (postings?.length === 0) {
    return postings;
  }
  const lists = alternativeKeys
    .map(key => getPostingList(postingLists, key))
    .filter(list => list.length > 0);
  if (postings === undefined) {
    return uniteLists(lists);
  }
  const unionLength = sumLengths(lists);
  return unionLength > postings.length * MAX_INTERSECTED_LENGTH_RATIO
    ? postings
    : narrowLists(postings, uniteLists(lists));
}
