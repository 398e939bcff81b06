import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { NavigationRow } from '../../components/ListRow';

export function LauncherSetupRow(): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <NavigationRow
      title="LauncherSetup"
      onPress={() => navigation.navigate('LauncherSetup')}
    />
  );
}
