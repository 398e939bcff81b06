import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { NavigationRow } from '../../components/ListRow';

export function UnlockRow(): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <NavigationRow
      title="Unlock"
      onPress={() => navigation.navigate('Unlock')}
    />
  );
}
