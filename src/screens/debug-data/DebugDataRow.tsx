import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { NavigationRow } from '../../components/ListRow';

export function DebugDataRow(): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <NavigationRow
      title="DebugData"
      onPress={() => navigation.navigate('DebugData')}
    />
  );
}
