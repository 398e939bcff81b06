import React from 'react';
import { Screen } from '../../components/Screen';

export function DebugDataScreen(): React.JSX.Element {
  return <Screen title="DebugData">{null}</Screen>;
}
