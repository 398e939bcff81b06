import React from 'react';
import { Screen } from '../../components/Screen';

export function SearchAppEditorScreen(): React.JSX.Element {
  return <Screen title="SearchAppEditor">{null}</Screen>;
}
