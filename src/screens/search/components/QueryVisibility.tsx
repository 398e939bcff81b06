import React, { useContext, useDeferredValue } from 'react';
import { View } from 'react-native';
import { HasQueryContext } from '../query-context';

interface VisibilityProps {
  children: React.ReactNode;
}

/** Shows its children after the first letter's paint. Until then they keep their size. */
export function ShownWithQuery({
  children,
}: VisibilityProps): React.JSX.Element {
  const hasQuery = useContext(HasQueryContext);
  const isVisible = useDeferredValue(hasQuery) && hasQuery;
  return (
    <View
      aria-hidden={!isVisible}
      className={isVisible ? '' : 'native:pointer-events-none invisible'}
    >
      {children}
    </View>
  );
}

/** Covers its parent until the first letter. Its children stay mounted for the next empty query. */
export function ShownWithoutQuery({
  children,
}: VisibilityProps): React.JSX.Element {
  const hasQuery = useContext(HasQueryContext);
  return (
    <View
      aria-hidden={hasQuery}
      className={hasQuery ? 'hidden' : 'absolute inset-0'}
    >
      {children}
    </View>
  );
}
