import { useNavigation } from '@react-navigation/native';
import Bug from 'lucide-react-native/icons/bug';
import React from 'react';
import { IconTile } from '../../components/IconTile';
import { NavigationRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';

export function DebugDataRow(): React.JSX.Element {
  const navigation = useNavigation();
  const isOn = useAppSelector(state => state.settings.crashReports);
  return (
    <NavigationRow
      leading={<IconTile icon={Bug} tint="gray" />}
      title={t('crash.title')}
      subtitle={t(isOn ? 'crash.rowOn' : 'crash.rowOff')}
      onPress={() => navigation.navigate('DebugData')}
    />
  );
}
