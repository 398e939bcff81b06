import React from 'react';
import { Screen } from '../../components/Screen';

export function LaunchShortcutScreen(): React.JSX.Element {
  return <Screen title="LaunchShortcut">{null}</Screen>;
}
