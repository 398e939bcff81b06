import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { NavigationRow } from '../../components/ListRow';

export function SourcesRow(): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <NavigationRow
      title="Sources"
      onPress={() => navigation.navigate('Sources')}
    />
  );
}
