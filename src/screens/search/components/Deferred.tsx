import React, { useDeferredValue } from 'react';

interface DeferredProps {
  children: React.ReactNode;
}

/** Updates its children after the current paint, in a render that typing interrupts. */
export function Deferred({ children }: DeferredProps): React.ReactNode {
  return useDeferredValue(children);
}
