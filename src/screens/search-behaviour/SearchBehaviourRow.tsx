import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import React from 'react';
import { IconTile } from '../../components/IconTile';
import { NavigationRow } from '../../components/ListRow';
import { t } from '../../i18n';

export function SearchBehaviourRow(): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <NavigationRow
      leading={<IconTile icon={SlidersHorizontal} tint="teal" />}
      title={t('settings.behaviour.title')}
      subtitle={t('settings.behaviour.summary')}
      onPress={() => navigation.navigate('SearchBehaviour')}
    />
  );
}
