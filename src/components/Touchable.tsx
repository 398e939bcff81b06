import React from 'react';
import { Pressable, type PressableProps } from 'react-native';

const RIPPLE = { color: 'rgba(128, 128, 128, 0.24)', foreground: true };

/** A button by default, with a ripple that its rounded corners clip. */
export function Touchable({
  className = '',
  ...pressableProps
}: PressableProps): React.JSX.Element {
  return (
    <Pressable
      role="button"
      android_ripple={RIPPLE}
      className={`native:overflow-hidden active:opacity-80 ${className}`}
      {...pressableProps}
    />
  );
}
