import React from 'react';
import { Screen } from '../../components/Screen';

export function LauncherSetupScreen(): React.JSX.Element {
  return <Screen title="LauncherSetup">{null}</Screen>;
}
