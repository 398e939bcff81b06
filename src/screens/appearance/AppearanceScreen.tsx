import React from 'react';
import { Screen } from '../../components/Screen';

export function AppearanceScreen(): React.JSX.Element {
  return <Screen title="Appearance">{null}</Screen>;
}
