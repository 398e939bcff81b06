import type { Entry } from './entry';
import { listEntryKeys } from './entry-keys';
import type { SlicedTask } from './sliced-task';

/** The bucket count is even, so that odd and even keys never share a bucket. */
const BUCKETS_PER_ENTRY = 48;
const MAX_BUCKET_COUNT = 499_978;
const BUCKETS_PER_STEP = 4096;
const MAX_UINT16_ENTRY_COUNT = 2 ** 16;

/** Ascending entry indexes. */
export type PostingList = Uint16Array | Uint32Array;

/** A posting list for each hash bucket of index keys. */
export interface PostingLists {
  /** Bucket `n` spans `entryIndexes` from `offsets[n]` to `offsets[n + 1]`. */
  offsets: Uint32Array;
  entryIndexes: PostingList;
}

/** A counting sort of every entry's keys by bucket. */
export function* buildPostingLists(
  entries: readonly Entry[],
): SlicedTask<PostingLists> {
  const bucketCount = Math.min(
    entries.length * BUCKETS_PER_ENTRY + 2,
    MAX_BUCKET_COUNT,
  );
  const offsets = new Uint32Array(bucketCount + 1);
  const lastEntryIndexes = new Int32Array(bucketCount).fill(-1);
  const bucketsByEntry: Uint32Array[] = [];
  for (let entryIndex = 0; entryIndex < entries.length; entryIndex++) {
    const keys = listEntryKeys(entries[entryIndex]);
    const buckets: number[] = [];
    for (let index = 0; index < keys.length; index++) {
      const bucket = keys[index] % bucketCount;
      if (lastEntryIndexes[bucket] !== entryIndex) {
        lastEntryIndexes[bucket] = entryIndex;
        offsets[bucket]++;
        buckets.push(bucket);
      }
    }
    bucketsByEntry.push(new Uint32Array(buckets));
    yield;
  }

  // Each count becomes its bucket's end, and filling backwards moves that to the start.
  for (let bucket = 1; bucket <= bucketCount; bucket++) {
    offsets[bucket] += offsets[bucket - 1];
    if (bucket % BUCKETS_PER_STEP === 0) {
      yield;
    }
  }
  const entryIndexes =
    entries.length <= MAX_UINT16_ENTRY_COUNT
      ? new Uint16Array(offsets[bucketCount])
      : new Uint32Array(offsets[bucketCount]);
  for (let entryIndex = entries.length - 1; entryIndex >= 0; entryIndex--) {
    const buckets = bucketsByEntry[entryIndex];
    for (let index = buckets.length - 1; index >= 0; index--) {
      entryIndexes[--offsets[buckets[index]]] = entryIndex;
    }
    yield;
  }
  return { offsets, entryIndexes };
}
