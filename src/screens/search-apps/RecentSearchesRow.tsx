import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { RETENTION_DAY_COUNT } from '../../app-search/recent-searches';
import { IconTile } from '../../components/IconTile';
import { NavigationRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { useRecentSearches } from './hooks/useRecentSearches';

export function RecentSearchesRow(): React.JSX.Element {
  const navigation = useNavigation();
  const count = useRecentSearches().length;
  return (
    <NavigationRow
      leading={<IconTile icon="history" tint="orange" />}
      title={t('appSearch.recent.title')}
      subtitle={t('appSearch.recent.summary', {
        count,
        dayCount: RETENTION_DAY_COUNT,
      })}
      onPress={() => navigation.navigate('RecentSearches')}
    />
  );
}
