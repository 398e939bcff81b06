import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { NavigationRow } from '../../components/ListRow';

export function BackupRow(): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <NavigationRow
      title="Backup"
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
