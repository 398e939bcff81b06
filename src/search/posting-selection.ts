import type { PostingList, PostingLists } from './posting-lists';

/** Beyond these, an intersection costs more than rejecting the shorter list's entries. */
const MAX_INTERSECTED_LENGTH = 3000;
const MAX_INTERSECTED_LENGTH_RATIO = 16;

/** A condition on an entry's index keys. No list is empty, and `keys` requires all of them. */
export type KeyCondition =
  | { keys: readonly number[] }
  | { anyKey: readonly number[] }
  | { allOf: readonly KeyCondition[] };

const NO_POSTINGS = new Uint16Array(0);

function selectShortestList(
  { offsets, entryIndexes }: PostingLists,
  keys: readonly number[],
): PostingList {
  const bucketCount = offsets.length - 1;
  let start = 0;
  let shortestLength = Infinity;
  for (let index = 0; index < keys.length; index++) {
    const bucket = keys[index] % bucketCount;
    const length = offsets[bucket + 1] - offsets[bucket];
    if (length === 0) {
      return NO_POSTINGS;
    }
    if (length < shortestLength) {
      start = offsets[bucket];
      shortestLength = length;
    }
  }
  return entryIndexes.subarray(start, start + shortestLength);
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
  if (next === undefined || next.length > maxLength) {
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
  condition: KeyCondition,
): PostingList {
  if ('keys' in condition) {
    return selectShortestList(postingLists, condition.keys);
  }
  if ('anyKey' in condition) {
    return uniteLists(
      condition.anyKey
        .map(key => selectShortestList(postingLists, [key]))
        .filter(list => list.length > 0),
    );
  }
  return narrowLists(
    condition.allOf.map(operand => selectPostings(postingLists, operand)),
  );
}
