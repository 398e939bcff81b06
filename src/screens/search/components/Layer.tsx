import React from 'react';
import { View } from 'react-native';

interface LayerProps {
  isShown: boolean;
  className?: string;
  children: React.ReactNode;
}

/** Fills its parent. While hidden it stays mounted and laid out, so showing it is cheap. */
export function Layer({
  isShown,
  className = '',
  children,
}: LayerProps): React.JSX.Element {
  return (
    <View
      aria-hidden={!isShown}
      className={`absolute inset-0 ${isShown ? '' : 'native:pointer-events-none invisible'} ${className}`}
    >
      {children}
    </View>
  );
}
