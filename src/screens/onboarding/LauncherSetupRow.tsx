import { useNavigation } from '@react-navigation/native';
import Pointer from 'lucide-react-native/icons/pointer';
import React from 'react';
import { IconTile } from '../../components/IconTile';
import { NavigationRow } from '../../components/ListRow';
import { t } from '../../i18n';

export function LauncherSetupRow(): React.JSX.Element {
  const navigation = useNavigation();
  return (
    <NavigationRow
      title={t('onboarding.launcher.title')}
      subtitle={t('onboarding.launcher.summary')}
      leading={<IconTile icon={Pointer} tint="amber" />}
      onPress={() => navigation.navigate('LauncherSetup')}
    />
  );
}
