import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import React from 'react';
import { IconTile } from '../../components/IconTile';
import { NavigationRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';

export function UnlockRow(): React.JSX.Element {
  const navigation = useNavigation();
  const isUnlocked = useAppSelector(state => state.license.unlocked);
  return (
    <NavigationRow
      leading={<IconTile icon={Heart} tint="pink" />}
      title={t(isUnlocked ? 'unlock.unlockedRowTitle' : 'unlock.rowTitle')}
      subtitle={t(
        isUnlocked ? 'unlock.unlockedRowSubtitle' : 'unlock.rowSubtitle',
      )}
      onPress={() => navigation.navigate('Unlock')}
    />
  );
}
