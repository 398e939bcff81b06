/** A computation that yields wherever it may be paused. */
export type SlicedTask<Result> = Generator<void, Result>;

/** On Android a yield lasts until the next frame, so a slice takes most of one. */
const SLICE_DURATION_MS = 12;
/** Merging this many values between pauses takes well under a slice. */
const MERGE_STEP_LENGTH = 512;

/** Runs `task` in short slices. Resolves to undefined once `isCancelled` returns true. */
export async function runInSlices<Result>(
  task: SlicedTask<Result>,
  yieldControl: () => Promise<void>,
  isCancelled: () => boolean,
): Promise<Result | undefined> {
  let sliceStartedAt = Date.now();
  let step = task.next();
  while (!step.done) {
    // The absolute value also ends a slice when the clock is set backwards.
    if (Math.abs(Date.now() - sliceStartedAt) >= SLICE_DURATION_MS) {
      await yieldControl();
      if (isCancelled()) {
        return undefined;
      }
      sliceStartedAt = Date.now();
    }
    step = task.next();
  }
  return step.value;
}

/** A merge sort, because `Array.prototype.sort` blocks for several frames on a large source. */
export function* sortInSlices<Value>(
  values: readonly Value[],
  compare: (a: Value, b: Value) => number,
): SlicedTask<Value[]> {
  if (values.length <= MERGE_STEP_LENGTH) {
    yield;
    return [...values].sort(compare);
  }
  const middle = Math.floor(values.length / 2);
  const left = yield* sortInSlices(values.slice(0, middle), compare);
  const right = yield* sortInSlices(values.slice(middle), compare);
  const merged: Value[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    const takesLeft = compare(left[leftIndex], right[rightIndex]) <= 0;
    merged.push(takesLeft ? left[leftIndex++] : right[rightIndex++]);
    if (merged.length % MERGE_STEP_LENGTH === 0) {
      yield;
    }
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}
