import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

export type ListGesture = 'touch' | 'scroll';

interface ListGestureState {
  /** Undefined while the user only types. A touch does not replace a scroll. */
  gesture: ListGesture | undefined;
  recordGesture: (gesture: ListGesture) => void;
}

/** Tracks what the user has done to the list since `query` last changed. */
export function useListGesture(query: string): ListGestureState {
  const [record, setRecord] = useState<{
    query: string;
    gesture: ListGesture;
  }>();
  if (record && record.query !== query) {
    setRecord(undefined);
  }
  const recordGesture = useLatestCallback((gesture: ListGesture) => {
    if (record?.gesture !== 'scroll') {
      setRecord({ query, gesture });
    }
  });
  return { gesture: record?.gesture, recordGesture };
}
