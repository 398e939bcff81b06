import React from 'react';
import { Screen } from '../../components/Screen';

export function SourcesScreen(): React.JSX.Element {
  return <Screen title="Sources">{null}</Screen>;
}
