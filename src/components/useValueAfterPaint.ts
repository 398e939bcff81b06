import { useDeferredValue, useEffect, useState } from 'react';

/**
 * Like `useDeferredValue`, but the result never changes in a render that React may discard.
 * FlashList's `data` needs that: the list resizes its layouts while it renders, and throws
 * "index out of bounds" later if that render was not committed.
 */
export function useValueAfterPaint<Value extends string | number>(
  value: Value,
  initialValue: Value = value,
): Value {
  const deferredValue = useDeferredValue(value);
  const [committedValue, setCommittedValue] = useState(initialValue);
  useEffect(() => setCommittedValue(deferredValue), [deferredValue]);
  return committedValue;
}
