import React from 'react';
import { Screen } from '../../components/Screen';

export function IntegrationScreen(): React.JSX.Element {
  return <Screen title="Integration">{null}</Screen>;
}
