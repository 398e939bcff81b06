import React from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Takes the taps that miss its controls, which would close the overlay as taps outside. */
export function TapBarrier(props: PressableProps): React.JSX.Element {
  return <Pressable accessible={false} tabIndex={-1} {...props} />;
}
