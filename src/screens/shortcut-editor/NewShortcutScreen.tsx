import React from 'react';
import { Screen } from '../../components/Screen';

export function NewShortcutScreen(): React.JSX.Element {
  return <Screen title="NewShortcut">{null}</Screen>;
}
