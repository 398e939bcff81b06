import type { Entry } from './entry';
import { listEntryKeys } from './index-keys';
import type { SlicedTask } from './sliced-task';

const BUCKETS_PER_ENTRY = 16;
/** A prime, so that keys spread evenly. */
const MAX_BUCKET_COUNT = 65_521;
const BUCKETS_PER_STEP = 512;
const MAX_UINT16_ENTRY_COUNT = 2 ** 16;

export type PostingList = Uint16Array | Uint32Array;

/** For each hash bucket of index keys, the ascending indexes of its entries. */
export interface PostingLists {
  /** Bucket `n` spans `entryIndexes` from `offsets[n]` to `offsets[n + 1]`. */
  offsets: Uint32Array;
  entryIndexes: PostingList;
}

/** Returns the number of buckets that did not list `entryIndex` yet. */
function addPostings(
  buckets: (number[] | undefined)[],
  keys: readonly number[],
  entryIndex: number,
): number {
  let addedCount = 0;
  for (let index = 0; index < keys.length; index++) {
    const bucket = (buckets[keys[index] % buckets.length] ??= []);
    if (bucket[bucket.length - 1] !== entryIndex) {
      bucket.push(entryIndex);
      addedCount++;
    }
  }
  return addedCount;
}

export function* buildPostingLists(
  entries: readonly Entry[],
): SlicedTask<PostingLists> {
  const bucketCount = Math.min(
    entries.length * BUCKETS_PER_ENTRY + 1,
    MAX_BUCKET_COUNT,
  );
  const buckets = new Array<number[] | undefined>(bucketCount).fill(undefined);
  let postingCount = 0;
  for (let index = 0; index < entries.length; index++) {
    postingCount += addPostings(buckets, listEntryKeys(entries[index]), index);
    yield;
  }

  const offsets = new Uint32Array(bucketCount + 1);
  const entryIndexes =
    entries.length <= MAX_UINT16_ENTRY_COUNT
      ? new Uint16Array(postingCount)
      : new Uint32Array(postingCount);
  for (let index = 0; index < bucketCount; index++) {
    const bucket = buckets[index] ?? [];
    entryIndexes.set(bucket, offsets[index]);
    offsets[index + 1] = offsets[index] + bucket.length;
    if (index % BUCKETS_PER_STEP === 0) {
      yield;
    }
  }
  return { offsets, entryIndexes };
}

/** The shortest list of each key set, without empty and repeated lists. */
export function selectPostingLists(
  { offsets, entryIndexes }: PostingLists,
  keySets: readonly (readonly number[])[],
): PostingList[] {
  const bucketCount = offsets.length - 1;
  const selectedBuckets: number[] = [];
  for (const keys of keySets) {
    let shortestBucket = 0;
    let shortestLength = Infinity;
    for (let index = 0; index < keys.length && shortestLength > 0; index++) {
      const bucket = keys[index] % bucketCount;
      const length = offsets[bucket + 1] - offsets[bucket];
      if (length < shortestLength) {
        shortestBucket = bucket;
        shortestLength = length;
      }
    }
    if (shortestLength > 0 && !selectedBuckets.includes(shortestBucket)) {
      selectedBuckets.push(shortestBucket);
    }
  }
  return selectedBuckets.map(bucket =>
    entryIndexes.subarray(offsets[bucket], offsets[bucket + 1]),
  );
}
