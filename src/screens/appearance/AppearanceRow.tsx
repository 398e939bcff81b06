import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { NavigationRow } from '../../components/ListRow';

export function AppearanceRow(): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <NavigationRow
      title="Appearance"
      onPress={() => navigation.navigate('Appearance')}
    />
  );
}
