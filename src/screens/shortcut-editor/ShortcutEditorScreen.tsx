import React from 'react';
import { Screen } from '../../components/Screen';

export function ShortcutEditorScreen(): React.JSX.Element {
  return <Screen title="ShortcutEditor">{null}</Screen>;
}
