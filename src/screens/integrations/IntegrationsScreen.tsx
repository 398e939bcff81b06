import React from 'react';
import { Screen } from '../../components/Screen';

export function IntegrationsScreen(): React.JSX.Element {
  return <Screen title="Integrations">{null}</Screen>;
}
