import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { NavigationRow } from '../../components/ListRow';

export function RecentSearchesRow(): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <NavigationRow
      title="RecentSearches"
      onPress={() => navigation.navigate('RecentSearches')}
    />
  );
}
