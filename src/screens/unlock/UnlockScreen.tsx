import React from 'react';
import { Screen } from '../../components/Screen';

export function UnlockScreen(): React.JSX.Element {
  return <Screen title="Unlock">{null}</Screen>;
}
