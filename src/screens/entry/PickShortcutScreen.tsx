import React from 'react';
import { Screen } from '../../components/Screen';

export function PickShortcutScreen(): React.JSX.Element {
  return <Screen title="PickShortcut">{null}</Screen>;
}
