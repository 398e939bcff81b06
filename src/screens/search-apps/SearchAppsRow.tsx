import { useNavigation } from '@react-navigation/native';
import AppWindow from 'lucide-react-native/icons/app-window';
import React from 'react';
import { IconTile } from '../../components/IconTile';
import { NavigationRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { selectEnabledProviders } from '../../store/app-search/provider-selectors';
import { useAppSelector } from '../../store/hooks';

export function SearchAppsRow(): React.JSX.Element {
  const navigation = useNavigation();
  const count = useAppSelector(selectEnabledProviders).length;
  return (
    <NavigationRow
      leading={<IconTile icon={AppWindow} tint="violet" />}
      title={t('appSearch.list.title')}
      subtitle={t('appSearch.list.summary', { count })}
      onPress={() => navigation.navigate('SearchApps')}
    />
  );
}
