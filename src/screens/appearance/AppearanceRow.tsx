import { useNavigation } from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';
import React from 'react';
import { IconTile } from '../../components/IconTile';
import { NavigationRow } from '../../components/ListRow';
import { t } from '../../i18n';

export function AppearanceRow(): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <NavigationRow
      leading={<IconTile icon={Palette} tint="pink" />}
      title={t('appearance.title')}
      subtitle={t('appearance.summary')}
      onPress={() => navigation.navigate('Appearance')}
    />
  );
}
