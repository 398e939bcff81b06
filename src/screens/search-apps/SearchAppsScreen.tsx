import React from 'react';
import { Screen } from '../../components/Screen';

export function SearchAppsScreen(): React.JSX.Element {
  return <Screen title="SearchApps">{null}</Screen>;
}
