import React, { useDeferredValue } from 'react';
import { View } from 'react-native';

interface DeferredRevealProps {
  isShown: boolean;
  children: React.ReactNode;
}

/** Shows its children after the current paint. While hidden they stay mounted and keep their size. */
export function DeferredReveal({
  isShown,
  children,
}: DeferredRevealProps): React.JSX.Element {
  const isVisible = useDeferredValue(isShown) && isShown;
  return (
    <View
      aria-hidden={!isVisible}
      className={isVisible ? '' : 'native:pointer-events-none invisible'}
    >
      {children}
    </View>
  );
}
