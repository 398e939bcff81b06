import React, { useDeferredValue } from 'react';
import { View } from 'react-native';
import { INVISIBLE_CLASS } from '../../../components/invisible-class';
import { useHasQuery } from '../query-store';

interface VisibilityProps {
  children: React.ReactNode;
}

/** Shows its children after the first letter's paint. Until then they keep their size. */
export function ShownWithQuery({
  children,
}: VisibilityProps): React.JSX.Element {
  const hasQuery = useHasQuery();
  const isVisible = useDeferredValue(hasQuery) && hasQuery;
  return (
    <View aria-hidden={!isVisible} className={isVisible ? '' : INVISIBLE_CLASS}>
      {children}
    </View>
  );
}

/** Covers its parent until the first letter. Its children stay mounted for the next empty query. */
export function ShownWithoutQuery({
  children,
}: VisibilityProps): React.JSX.Element {
  const hasQuery = useHasQuery();
  return (
    <View
      aria-hidden={hasQuery}
      className={hasQuery ? 'hidden' : 'absolute inset-0'}
    >
      {children}
    </View>
  );
}
