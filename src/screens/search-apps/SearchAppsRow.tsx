import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { NavigationRow } from '../../components/ListRow';

export function SearchAppsRow(): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <NavigationRow
      title="SearchApps"
      onPress={() => navigation.navigate('SearchApps')}
    />
  );
}
