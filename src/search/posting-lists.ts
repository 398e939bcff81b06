import type { Entry } from './entry';
import { listEntryKeys } from './entry-keys';
import type { SlicedTask } from './sliced-task';

/** The bucket count is even, so that odd and even keys never share a bucket. */
const BUCKETS_PER_ENTRY = 48;
const MAX_BUCKET_COUNT = 999_958;
const BUCKETS_PER_STEP = 4096;
const MAX_UINT16_ENTRY_COUNT = 2 ** 16;
const POOL_BUFFER_LENGTH = 16_384;

/** Ascending entry indexes. */
export type PostingList = Uint16Array | Uint32Array;

/** A posting list for each hash bucket of index keys. */
export interface PostingLists {
  /** Bucket `n` spans `entryIndexes` from `offsets[n]` to `offsets[n + 1]`. */
  offsets: Uint32Array;
  entryIndexes: PostingList;
}

/**
 * Returns a function that copies its values into a buffer shared with other calls.
 * With one buffer for each entry, freeing them pauses the app for several frames.
 */
function createArrayPool(): (values: readonly number[]) => Uint32Array {
  let buffer = new Uint32Array(0);
  let end = 0;
  return values => {
    if (end + values.length > buffer.length) {
      buffer = new Uint32Array(Math.max(POOL_BUFFER_LENGTH, values.length));
      end = 0;
    }
    const start = end;
    end += values.length;
    buffer.set(values, start);
    return buffer.subarray(start, end);
  };
}

/** A counting sort of every entry's keys by bucket. */
export function* buildPostingLists(
  entries: readonly Entry[],
): SlicedTask<PostingLists> {
  const bucketCount = Math.min(
    entries.length * BUCKETS_PER_ENTRY + 2,
    MAX_BUCKET_COUNT,
  );
  // A bucket's length, then its last entry index plus 1. Adjacent, they cost one cache miss.
  const counters = new Uint32Array(bucketCount * 2);
  const bucketsByEntry: Uint32Array[] = [];
  const copyToPool = createArrayPool();
  for (const entry of entries) {
    const entryNumber = bucketsByEntry.length + 1;
    const keys = listEntryKeys(entry);
    const { length } = keys;
    // The entry's distinct buckets replace its keys.
    let distinctCount = 0;
    for (let index = 0; index < length; index++) {
      const bucket = keys[index] % bucketCount;
      const counterIndex = bucket * 2;
      if (counters[counterIndex + 1] !== entryNumber) {
        counters[counterIndex + 1] = entryNumber;
        counters[counterIndex]++;
        keys[distinctCount++] = bucket;
      }
    }
    keys.length = distinctCount;
    bucketsByEntry.push(copyToPool(keys));
    yield;
  }

  // Each offset starts as its bucket's end, and filling backwards moves it to the start.
  const offsets = new Uint32Array(bucketCount + 1);
  let postingCount = 0;
  for (let bucket = 0; bucket < bucketCount; bucket++) {
    postingCount += counters[bucket * 2];
    offsets[bucket] = postingCount;
    if (bucket % BUCKETS_PER_STEP === 0) {
      yield;
    }
  }
  offsets[bucketCount] = postingCount;
  const entryIndexes =
    entries.length <= MAX_UINT16_ENTRY_COUNT
      ? new Uint16Array(postingCount)
      : new Uint32Array(postingCount);
  for (let entryIndex = entries.length - 1; entryIndex >= 0; entryIndex--) {
    const buckets = bucketsByEntry[entryIndex];
    for (let index = buckets.length - 1; index >= 0; index--) {
      entryIndexes[--offsets[buckets[index]]] = entryIndex;
    }
    yield;
  }
  return { offsets, entryIndexes };
}
