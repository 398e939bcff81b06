import React from 'react';
import { Screen } from '../../components/Screen';

export function ShortcutsScreen(): React.JSX.Element {
  return <Screen title="Shortcuts">{null}</Screen>;
}
