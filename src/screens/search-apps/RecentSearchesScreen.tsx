import React from 'react';
import { Screen } from '../../components/Screen';

export function RecentSearchesScreen(): React.JSX.Element {
  return <Screen title="RecentSearches">{null}</Screen>;
}
